import { useEffect, useState } from 'react';

import { failureMessage } from '@/application/failure';

import { useApp } from '../../hooks/useApp';

interface Answer {
  price: string | null;
  problem: string | null;
}

const AWAITED: Answer = { price: null, problem: null };

/** Asks the store, and after a failure asks again each time the person comes back to the app. */
export function usePrice(): Answer & { askAgain(): void } {
  const { purchase, memory } = useApp();
  const [answer, setAnswer] = useState(AWAITED);

  useEffect(() => {
    if (answer.problem) {
      return memory.subscribe((state, before) => {
        if (state.phase === 'active' && before.phase !== 'active') setAnswer(AWAITED);
      });
    }
    if (answer.price) return;
    purchase.product().then(
      ({ price }) => setAnswer({ price, problem: null }),
      (error: unknown) => setAnswer({ price: null, problem: failureMessage(error) }),
    );
  }, [answer, purchase, memory]);

  return { ...answer, askAgain: () => setAnswer(AWAITED) };
}
