import { useEffect, useEffectEvent, useState } from 'react';

import { failureMessage } from '@/application/failure';

type Answer<T> = { value?: T; problem?: string };

/** Loads something as the screen opens. There is neither a value nor a problem while it waits. */
export function useLoad<T>(load: () => Promise<T>): Answer<T> & { reload(): void } {
  const [answer, setAnswer] = useState<Answer<T> | null>(null);
  const begin = useEffectEvent(load);
  useEffect(() => {
    if (answer) return;
    begin().then(
      (value) => setAnswer({ value }),
      (error: unknown) => setAnswer({ problem: failureMessage(error) }),
    );
  }, [answer]);
  return { ...answer, reload: () => setAnswer(null) };
}
