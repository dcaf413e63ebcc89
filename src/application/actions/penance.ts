import type { Day } from '@/domain/day';
import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { isOpen, marked, requireRoomForPenance, unmarked, type Penance } from '@/domain/penance';
import { blankPenance, edited, penanceForm, type PenanceForm } from '@/domain/penanceForm';
import { Refusal } from '@/domain/refusal';
import type { Moment } from '@/domain/reminderTime';

import type { Context, Transaction } from '../context';
import { selectToday } from '../selectors';
import type { ReminderActions } from './reminders';

export async function erasePenances(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.tables.penances.remove(ids);
  await transaction.eraseOrphanDrafts();
  transaction.set({ penances: transaction.state().penances.filter(({ id }) => !ids.includes(id)) });
}

function storedPenance({ state }: Transaction, id: string): Penance {
  const penance = state().penances.find((candidate) => candidate.id === id);
  if (!penance) throw new Refusal('This penance has been erased.');
  return penance;
}

async function putPenance({ tables, state, set }: Transaction, penance: Penance): Promise<void> {
  const { penances } = state();
  const before = penances.find(({ id }) => id === penance.id);
  if (isOpen(penance)) requireRoomForPenance(penances.filter((other) => other !== before));
  await tables.penances.save(penance);
  set({
    penances: before
      ? penances.map((other) => (other === before ? penance : other))
      : [penance, ...penances],
  });
}

/** Writes a form to the penance with this id, or as a new penance given on this day. */
export type WritePenance = (target: { id: string } | { assignedOn: Day }) => Promise<void>;

export interface PenanceActions {
  /** Runs a transaction that may save this form, with the reminder's work on either side of it. */
  saving(
    form: PenanceForm,
    work: (transaction: Transaction, write: WritePenance) => Promise<void>,
  ): Promise<void>;
  save(slot: DraftSlot<'penance'>, form: PenanceForm): Promise<void>;
  remindAgain(penance: Penance, newTime: Moment): Promise<void>;
  mark(id: string): Promise<void>;
  undoMark(id: string): Promise<void>;
  keepPlace(id: string, place: number): Promise<void>;
  remove(id: string): Promise<void>;
}

export function penanceActions(context: Context, reminders: ReminderActions): PenanceActions {
  const { memory, transact, device, showNotice } = context;

  async function change(
    work: (transaction: Transaction) => Promise<void>,
    ifUnsynced: string,
  ): Promise<void> {
    await transact(work);
    void reminders.sync().then((matched) => matched || showNotice(ifUnsynced));
  }

  const changeOne = (
    id: string,
    update: (penance: Penance, today: Day) => Penance,
  ): Promise<void> =>
    change((transaction) => {
      const today = selectToday(transaction.state());
      return putPenance(transaction, update(storedPenance(transaction, id), today));
    }, 'Saved, but reminders could not be updated.');

  const saving: PenanceActions['saving'] = async (form, work) => {
    const setsTime = form.remind && form.newTime !== null;
    if (setsTime) {
      requireAccess(memory.getState().entitlement);
      await context.attempt(reminders.refreshPermission());
    }
    const mayNotify = memory.getState().permission === 'granted';
    await change(
      (transaction) =>
        work(transaction, (target) => {
          const before =
            'id' in target
              ? storedPenance(transaction, target.id)
              : blankPenance(device.newId(), target.assignedOn);
          const { now } = transaction.state();
          const after = edited(before, form, { now, mayNotify, newId: device.newId });
          return putPenance(transaction, after);
        }),
      setsTime
        ? 'The penance is saved, but its reminder could not be set.'
        : 'Saved, but reminders could not be updated.',
    );
    if (setsTime && !mayNotify) showNotice('Notifications are off. Saved without a new reminder.');
  };

  return {
    saving,

    save: (slot, form) =>
      saving(form, async (transaction, write) => {
        const assignedOn = selectToday(transaction.state());
        await write(slot.recordId ? { id: slot.recordId } : { assignedOn });
        await transaction.eraseDraft(slot);
      }),

    remindAgain: (penance, newTime) =>
      saving({ ...penanceForm(penance), newTime }, (_, write) => write({ id: penance.id })),

    async mark(id) {
      await changeOne(id, marked);
      device.lightHaptic();
    },

    undoMark: (id) => changeOne(id, unmarked),

    keepPlace: (id, place) =>
      transact((transaction) =>
        putPenance(transaction, { ...storedPenance(transaction, id), place }),
      ),

    remove: (id) =>
      change(
        (transaction) => erasePenances(transaction, [id]),
        'Deleted, but reminders could not be updated.',
      ),
  };
}
