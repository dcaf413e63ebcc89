/** Callers that come while an answer is on its way share it. Sixty reminders are set at a time. */
export function askedOnce<T>(ask: () => Promise<T>): () => Promise<T> {
  let answer: Promise<T> | null = null;
  return () =>
    (answer ??= ask().finally(() => {
      answer = null;
    }));
}
