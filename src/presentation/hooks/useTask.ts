import { useEffect, useRef, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { failureMessage } from '@/application/failure';

import { useApp } from './useApp';

export interface Progress {
  busy: boolean;
  problem: string | null;
}

export interface Runner {
  progress: StoreApi<Progress>;
  /** Ignored while an earlier run is going, so that a double tap acts once. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** Does not redraw its caller. A small part of the screen can follow `progress` in its place. */
export function useRunner(): Runner {
  const { showNotice } = useApp();
  const [progress] = useState(() => createStore<Progress>(() => ({ busy: false, problem: null })));
  const onScreen = useRef(true);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (progress.getState().busy) return;
    progress.setState({ busy: true, problem: null });
    try {
      await work();
      progress.setState({ busy: false });
    } catch (error) {
      const problem = failureMessage(error);
      progress.setState({ busy: false, problem });
      if (!onScreen.current) showNotice(problem);
    }
  }

  return { progress, run };
}

/** Work that a screen waits for, whose failure it shows in place. */
export function useTask(): Progress & Pick<Runner, 'run'> {
  const { progress, run } = useRunner();
  return { ...useStore(progress), run };
}
