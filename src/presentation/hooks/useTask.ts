import { useEffect, useRef, useState } from 'react';

import { failureMessage } from '@/application/failure';

import { useApp } from './useApp';

interface Progress {
  busy: boolean;
  problem: string | null;
}

export interface Task extends Progress {
  /** Ignored while an earlier run is going. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** Work that a screen waits for. Its failure shows in place, or as a toast if the screen has gone. */
export function useTask(): Task {
  const { showToast } = useApp();
  const [progress, setProgress] = useState<Progress>({ busy: false, problem: null });
  const running = useRef(false);
  const onScreen = useRef(true);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setProgress({ busy: true, problem: null });
    let problem: string | null = null;
    try {
      await work();
    } catch (error) {
      problem = failureMessage(error);
    }
    running.current = false;
    setProgress({ busy: false, problem });
    if (problem && !onScreen.current) showToast(problem);
  }

  return { ...progress, run };
}
