import type { Context } from '../context';
import { BATCH_SIZE } from '../paging';
import { faultOf, type StorageFault, type Tables } from '../ports/storage';
import type { State } from '../state';

async function readStored(tables: Tables, state: State): Promise<Partial<State>> {
  const [settings, entitlement, active, confessed, itemMarks, penances, drafts, recentDates] =
    await Promise.all([
      tables.settings.get(),
      tables.entitlement.get(),
      tables.items.active(),
      tables.items.confessed(),
      tables.itemMarks.all(),
      tables.penances.all(),
      tables.drafts.all(),
      tables.history.newest(BATCH_SIZE, 0),
    ]);
  const unstored = Object.values(state.drafts).filter(({ id }) => id in state.draftProblems);
  return {
    settings,
    entitlement,
    active,
    confessed,
    itemMarks,
    penances,
    recentDates,
    drafts: Object.fromEntries([...drafts.readable, ...unstored].map((draft) => [draft.id, draft])),
    hasDamagedDraft: drafts.anyDamaged,
  };
}

/** Opens the file and reads it into memory. Resolves to the fault, if that fails. */
export async function loadStored({ memory, storage }: Context): Promise<StorageFault | null> {
  try {
    await storage.open();
    memory.setState({ metDamage: false });
    memory.setState(await storage.read((tables) => readStored(tables, memory.getState())));
    return null;
  } catch (error) {
    memory.setState(({ settings }) => ({ settings: { ...settings, inDoubt: true } }));
    return faultOf(error);
  }
}
