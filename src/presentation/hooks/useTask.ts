import { useCallback, useEffect, useRef, useState } from 'react';

import { failureMessage } from '@/application/failure';

import { useApp } from './useApp';

export interface Task {
  busy: boolean;
  problem: string | null;
  /** Ignored while an earlier run is going, so that a double tap acts once. */
  run(work: () => Promise<unknown>): Promise<void>;
  clearProblem(): void;
}

/** Work that a screen waits for, whose failure it shows in place. */
export function useTask(): Task {
  const { tell } = useApp();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const running = useRef(false);
  const onScreen = useRef(true);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  const run = useCallback(
    async (work: () => Promise<unknown>) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      setProblem(null);
      try {
        await work();
      } catch (error) {
        (onScreen.current ? setProblem : tell)(failureMessage(error));
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [tell],
  );

  return { busy, problem, run, clearProblem: () => setProblem(null) };
}
