import { isPastUndo } from '@/domain/penance';
import { expiredItems } from '@/domain/retention';

import type { Context, Transaction } from '../context';
import { selectDraftOf, selectRetention } from '../selectors';
import type { State } from '../state';
import { eraseItems } from './list';
import { erasePenances } from './penance';

function expiredItemIds(state: State): string[] {
  return expiredItems(state.confessed, selectRetention(state), state.now).map(({ id }) => id);
}

/** An unsaved edit may hold something more to do. */
function donePenanceIds(state: State): string[] {
  const ids = state.penances
    .filter((penance) => isPastUndo(penance, state.now))
    .map(({ id }) => id);
  return ids.filter((id) => !selectDraftOf(state, id));
}

export function eraseExpiredItems(transaction: Transaction): Promise<void> {
  return eraseItems(transaction, expiredItemIds(transaction.state()));
}

/** Erases confessed items that are past their keeping time, and done penances past their Undo. */
export async function sweep({ memory, transact }: Context): Promise<void> {
  const state = memory.getState();
  const due = expiredItemIds(state).length + donePenanceIds(state).length;
  if (due === 0 || state.settings.inDoubt) return;
  await transact(async (transaction) => {
    await eraseExpiredItems(transaction);
    await erasePenances(transaction, donePenanceIds(transaction.state()));
  });
}
