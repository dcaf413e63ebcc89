import type { Day, Instant } from '@/domain/day';
import { isOfKind, type DraftSlot } from '@/domain/draft';
import {
  blankPenance,
  isOpen,
  requireRoomForPenance,
  withAmen,
  withDaysDone,
  withMark,
  withPlace,
  withQuestionAnswered,
  withUndo,
  type Penance,
  type Place,
} from '@/domain/penance';
import { penanceDay } from '@/domain/penanceDay';
import { applyPenanceForm, penanceForm, type PenanceForm } from '@/domain/penanceForm';
import { Refusal } from '@/domain/refusal';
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
  newReminderId: string | null,
): Promise<void> {
  const { now } = transaction.state();
  await putPenance(transaction, applyPenanceForm(before, form, now, newReminderId));
  transaction.set({ lastSavedPenance: { id: before.id } });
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
  setDaysDone(id: string, daysDone: number): Promise<void>;
  undo(id: string): Promise<void>;
  /** Answers that the day which the card asks about is not done. */
  leaveUnmarked(id: string): Promise<void>;
  /** Never fails: a full disk or a damaged file stops nobody praying, and Amen reports it. */
  notePlace(id: string, place: Place): Promise<unknown>;
  sayAmen(id: string, day: Day): Promise<void>;
  remove(id: string): Promise<void>;
}

type Change = (penance: Penance, now: Instant) => Penance;

export function penanceActions(context: Context, reminders: ReminderActions): PenanceActions {
  const { transact, device, clock } = context;

  const update = (id: string, change: Change): Promise<void> =>
    transact((transaction) =>
      putPenance(transaction, change(storedPenance(transaction, id), transaction.state().now)),
    );

  const changeCount = (id: string, change: Change): Promise<void> =>
    update(id, change).then(() => reminders.followChange());

  const save: PenanceActions['save'] = async (slot, form) => {
    const reminderId = await reminders.newIdIfPermitted(form);
    await transact(async (transaction) => {
      const before = slot.recordId
        ? storedPenance(transaction, slot.recordId)
        : blankPenance(slot.id, form.givenOn ?? selectToday(transaction.state()));
      await writePenanceForm(transaction, before, form, reminderId);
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

    mark: (id, day = penanceDay(clock.now())) =>
      changeCount(id, (penance, now) => withMark(penance, day, now)).then(device.lightHaptic),

    setDaysDone: (id, daysDone) =>
      changeCount(id, (penance, now) => withDaysDone(penance, daysDone, now)),

    undo: (id) => changeCount(id, withUndo),
    leaveUnmarked: (id) => update(id, withQuestionAnswered),
    notePlace: (id, place) =>
      Promise.allSettled([update(id, (penance) => withPlace(penance, place))]),

    sayAmen: (id, day) =>
      changeCount(id, (penance, now) => withAmen(penance, day, now)).then(device.lightHaptic),

    async remove(id) {
      await transact((transaction) => erasePenances(transaction, [id]));
      reminders.followChange();
    },
  };
}
