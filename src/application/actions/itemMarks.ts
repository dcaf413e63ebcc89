import type { ItemMarks } from '@/domain/list';

import type { Transaction } from '../context';
import { without } from '../without';

export async function eraseMarks(
  { tables, state, set }: Transaction,
  ids: string[],
): Promise<void> {
  const itemMarks = without(state().itemMarks, ids);
  if (itemMarks === state().itemMarks) return;
  await tables.itemMarks.remove(ids);
  set({ itemMarks });
}

export async function markItem(
  transaction: Transaction,
  id: string,
  change: ItemMarks,
): Promise<void> {
  const { itemMarks } = transaction.state();
  const marks = { ...itemMarks[id], ...change };
  if (!Object.values(marks).some(Boolean)) return eraseMarks(transaction, [id]);
  await transaction.tables.itemMarks.save(id, marks);
  transaction.set({ itemMarks: { ...itemMarks, [id]: marks } });
}
