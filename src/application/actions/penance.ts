import type { Day, Instant } from '@/domain/day';
import { isOfKind, type DraftSlot } from '@/domain/draft';
import {
  blankPenance,
  isOpen,
  requireRoomForPenance,
  withAmen,
  withMark,
  withMarkUndone,
  withoutFinishedDay,
  type Penance,
} from '@/domain/penance';
import { dayOfPenance } from '@/domain/penanceDay';
import { applyPenanceForm, penanceForm, type PenanceForm } from '@/domain/penanceForm';
import type { PrayerCounts } from '@/domain/prayers';
import { Refusal } from '@/domain/refusal';
import type { ReminderMeans } from '@/domain/reminderForm';
import type { Moment } from '@/domain/reminderTime';

import type { Context, Transaction } from '../context';
import { selectToday } from '../selectors';
import type { ReminderActions } from './reminders';

export async function erasePenances(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.tables.penances.remove(ids);
  await transaction.eraseDraftsOf(ids);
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

/** Writes a form over a stored penance, or over a blank one. */
export async function writePenanceForm(
  transaction: Transaction,
  before: Penance,
  form: PenanceForm,
  means: ReminderMeans,
): Promise<void> {
  await putPenance(transaction, applyPenanceForm(before, form, transaction.state().now, means));
  transaction.set({ justSavedPenanceId: before.id });
}

/** Follows the correction of a confession's date. */
export async function redatePenances(transaction: Transaction, from: Day, to: Day): Promise<void> {
  const { penances, drafts } = transaction.state();
  for (const penance of penances) {
    // Saving a damaged one would write a blank over whatever is left of it.
    if (penance.assignedOn !== from || penance.damaged) continue;
    await putPenance(transaction, { ...penance, assignedOn: to });
  }
  for (const { id, form } of Object.values(drafts).filter(isOfKind('penance'))) {
    if (form.givenOn !== from) continue;
    await transaction.changeDraft(id, (draft) => ({
      ...draft,
      form: { ...draft.form, givenOn: to },
    }));
  }
}

export interface PenanceActions {
  save(slot: DraftSlot<'penance'>, form: PenanceForm): Promise<void>;
  remindAgain(penance: Penance, newTime: Moment): Promise<void>;
  /** Marks the present penance day, unless another is given. */
  mark(id: string, day?: Day): Promise<void>;
  undoMark(id: string, day?: Day): Promise<void>;
  notePrayed(id: string, prayed: PrayerCounts, day: Day): Promise<void>;
  sayAmen(id: string, day: Day): Promise<void>;
  /** Takes back an "Amen", or answers that a day whose prayers were said is not done. */
  forgetAmen(id: string, day: Day): Promise<void>;
  remove(id: string): Promise<void>;
  /** The Penance screen has scrolled to the one just saved. */
  clearJustSaved(): void;
}

export function penanceActions(context: Context, reminders: ReminderActions): PenanceActions {
  const { memory, transact, device, clock } = context;

  const update = (id: string, change: (penance: Penance) => Penance): Promise<void> =>
    transact((transaction) => putPenance(transaction, change(storedPenance(transaction, id))));

  async function changeMarks(
    id: string,
    change: (penance: Penance, now: Instant) => Penance,
  ): Promise<void> {
    const now = clock.now();
    await update(id, (penance) => change(penance, now));
    reminders.followChange();
  }

  const save: PenanceActions['save'] = async (slot, form) => {
    const mayNotify = await reminders.checkPermissionFor(form);
    await transact(async (transaction) => {
      const before = slot.recordId
        ? storedPenance(transaction, slot.recordId)
        : blankPenance(slot.id, form.givenOn ?? selectToday(transaction.state()));
      await writePenanceForm(transaction, before, form, { mayNotify, newId: device.newId });
      await transaction.eraseDraft(slot.id);
    });
    reminders.followChange(form);
  };

  return {
    save,

    remindAgain: (penance, newTime) =>
      save(
        { id: device.newId(), kind: 'penance', recordId: penance.id },
        { ...penanceForm(penance), newTime },
      ),

    mark: (id, day) =>
      changeMarks(id, (penance, now) =>
        withMark(penance, day ?? dayOfPenance(penance, now), now),
      ).then(device.lightHaptic),

    undoMark: (id, day) =>
      changeMarks(id, (penance, now) => withMarkUndone(penance, day ?? dayOfPenance(penance, now))),

    sayAmen: (id, day) =>
      changeMarks(id, (penance, now) => withAmen(penance, day, now)).then(device.lightHaptic),

    forgetAmen: (id, day) => update(id, (penance) => withoutFinishedDay(penance, day)),

    notePrayed: (id, prayed, prayedOn) =>
      update(id, (penance) => ({ ...penance, prayed, prayedOn })),

    async remove(id) {
      await transact((transaction) => erasePenances(transaction, [id]));
      reminders.followChange();
    },

    clearJustSaved: () => memory.setState({ justSavedPenanceId: null }),
  };
}
