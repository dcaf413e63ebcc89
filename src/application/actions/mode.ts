import {
  CLOSING_ID,
  mayResume,
  nextText,
  passedAbove,
  placeToStore,
  resumedProgress,
  UNBEGUN,
  type ModeProgress,
} from '@/domain/stepping';

import type { Context, Transaction } from '../context';
import { selectDatedRows, selectListRows } from '../selectors';
import type { DarkStage, State } from '../state';
import type { RevealActions } from './reveal';

export function modeIsOpen({ darkStage }: Pick<State, 'darkStage'>): boolean {
  return darkStage === 'mode' || darkStage === 'afterConfession';
}

/** The id of the text that the mode is showing alone. */
export function selectOpenText({ revealed }: State): string | undefined {
  return revealed?.screen === 'mode' ? revealed.id : undefined;
}

export function selectNextText(state: State): string | undefined {
  return nextText(selectListRows(state), state.modeProgress, selectOpenText(state));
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
  /** Opens the next item, or the closing words. */
  openNext(): Promise<void>;
  /** A tap on a row. */
  openRow(id: string): Promise<void>;
  /** The screen says that every word of a text has been in view. An interruption does not count. */
  noteReadWhole(id: string): void;
  /** Starts the hour afresh in which the place outlasts a kill, or tries again to erase it. */
  renewPlace(): void;
  /** At launch: returns to a stored place, or erases it if its hour is over. */
  resume(): Promise<void>;
}

export function modeActions(context: Context, reveal: RevealActions): ModeActions {
  const { memory, storage, clock } = context;
  const progress = (): ModeProgress => memory.getState().modeProgress;
  const update = (change: Partial<ModeProgress>): void =>
    memory.setState({ modeProgress: { ...progress(), ...change } });
  let mayBeStored = false;

  /** It holds no words, and a failure to write it is not worth a toast in a confessional. */
  function storePlace(): void {
    mayBeStored = true;
    const writing = storage.write(
      async ({ modePlace }) => {
        const state = memory.getState();
        const isOpen = modeIsOpen(state);
        await modePlace.save(
          isOpen ? placeToStore(selectDatedRows(state), progress(), clock.now()) : null,
        );
        return isOpen;
      },
      (isStored) => (mayBeStored = isStored),
    );
    void Promise.allSettled([writing]);
  }

  /** One that cannot be read is passed, or the large button would never get beyond it. */
  async function openItem(id: string, passed: Set<string>): Promise<void> {
    passed.delete(CLOSING_ID);
    try {
      const modeProgress = { ...progress(), place: id, passed };
      await reveal.show({ screen: 'mode', id }, { modeProgress });
    } catch (error) {
      update({ place: id, passed: passed.add(id) });
      throw error;
    }
  }

  return {
    setStage(darkStage) {
      const changes = modeIsOpen({ darkStage }) !== modeIsOpen(memory.getState());
      memory.setState({ darkStage, ...(changes && { modeProgress: UNBEGUN, toast: null }) });
      if (changes) storePlace();
    },

    async openNext() {
      const id = selectNextText(memory.getState());
      if (id === CLOSING_ID) memory.setState({ revealed: { screen: 'mode', id, text: '' } });
      else if (id) await openItem(id, new Set(progress().passed));
    },

    async openRow(id) {
      await openItem(id, passedAbove(selectListRows(memory.getState()), progress(), id));
      storePlace();
    },

    noteReadWhole(id) {
      const { passed, readWhole } = progress();
      if (memory.getState().phase !== 'active' || (passed.has(id) && readWhole.has(id))) return;
      update({ passed: new Set(passed).add(id), readWhole: new Set(readWhole).add(id) });
      storePlace();
    },

    renewPlace() {
      if (mayBeStored || modeIsOpen(memory.getState())) storePlace();
    },

    async resume() {
      // Unread, it costs only the place.
      const place = await storage.read(({ modePlace }) => modePlace.get()).catch(() => null);
      if (!place || modeIsOpen(memory.getState())) return;
      if (!mayResume(place, clock.now())) return storePlace();
      const modeProgress = resumedProgress(selectDatedRows(memory.getState()), place);
      memory.setState({ darkStage: 'mode', modeProgress });
    },
  };
}
