import {
  mayResume,
  nextStep,
  resumedProgress,
  rowToStore,
  shownAbove,
  UNBEGUN,
  type ModeProgress,
  type Step,
} from '@/domain/stepping';

import type { Context, Transaction } from '../context';
import { selectListRows } from '../selectors';
import type { DarkStage, State } from '../state';
import { rowKey, type RevealActions } from './reveal';

export function modeIsOpen({ darkStage }: Pick<State, 'darkStage'>): boolean {
  return darkStage === 'mode' || darkStage === 'afterConfession';
}

export function selectNextStep(state: State): Step {
  const cutShort = state.revealed?.key === state.cutShortKey;
  return nextStep(selectListRows(state), state.modeProgress, cutShort);
}

/** In the transaction that records a confession, so that no kill leads back into the mode. */
export async function endMode({ tables, state, set }: Transaction): Promise<void> {
  if (!modeIsOpen(state())) return;
  await tables.modePlace.save(null);
  set({ darkStage: 'closing', modeProgress: UNBEGUN });
}

export interface ModeActions {
  /** The screens say where the person is. */
  setStage(stage: DarkStage | null): void;
  /** Reveals the next row, or moves on to the closing words. The screen does the other steps. */
  step(): Promise<void>;
  /** A tap on a row. */
  toggle(id: string): Promise<void>;
  /** The screen says whether all of a revealed row has now been in view. */
  noteSeen(id: string, whole: boolean): void;
  /** Starts the hour afresh in which the place outlasts a kill. */
  renewPlace(): void;
  /** At launch: returns to a stored place, or erases it if its hour is over. */
  resume(): Promise<void>;
}

export function modeActions(context: Context, reveal: RevealActions): ModeActions {
  const { memory, storage, clock } = context;
  const progress = (): ModeProgress => memory.getState().modeProgress;
  const update = (change: Partial<ModeProgress>): void =>
    memory.setState({ modeProgress: { ...progress(), ...change } });

  /** It holds no words, and a failure to write it is not worth a toast in a confessional. */
  function storePlace(): void {
    const writing = storage.write(
      ({ modePlace }) => {
        const state = memory.getState();
        const rowId = rowToStore(selectListRows(state), state.modeProgress);
        return modePlace.save(modeIsOpen(state) ? { rowId, at: clock.now() } : null);
      },
      () => {},
    );
    void Promise.allSettled([writing]);
  }

  async function show(id: string, shown: ModeProgress['shown']): Promise<void> {
    const others = progress().unreadable.filter((other) => other !== id);
    const moved = { place: id, shown, closed: false };
    try {
      const also = { modeProgress: { ...moved, unreadable: others }, cutShortKey: null };
      await reveal.show({ screen: 'mode', id }, also);
    } catch (error) {
      update({ ...moved, unreadable: [...others, id] });
      throw error;
    }
  }

  return {
    setStage(darkStage) {
      const changes = modeIsOpen({ darkStage }) !== modeIsOpen(memory.getState());
      memory.setState({ darkStage, ...(changes && { modeProgress: UNBEGUN }) });
      if (changes) storePlace();
    },

    async step() {
      const step = selectNextStep(memory.getState());
      if (step.to === 'row') return show(step.id, progress().shown);
      if (step.to !== 'closingWords') return;
      reveal.mask();
      update({ closed: true });
    },

    async toggle(id) {
      const state = memory.getState();
      if (state.revealed?.key === rowKey({ screen: 'mode', id })) return reveal.mask();
      await show(id, shownAbove(selectListRows(state), progress(), id));
    },

    noteSeen(id, whole) {
      if (progress().shown.has(id)) return;
      if (whole) update({ shown: new Set(progress().shown).add(id) });
      else memory.setState({ cutShortKey: rowKey({ screen: 'mode', id }) });
      storePlace();
    },

    renewPlace() {
      if (modeIsOpen(memory.getState())) storePlace();
    },

    async resume() {
      // Unread, it costs only the place.
      const place = await storage.read(({ modePlace }) => modePlace.get()).catch(() => null);
      if (!place || modeIsOpen(memory.getState())) return;
      if (!mayResume(place, clock.now())) return storePlace();
      const modeProgress = resumedProgress(selectListRows(memory.getState()), place);
      memory.setState({ darkStage: 'mode', modeProgress });
    },
  };
}
