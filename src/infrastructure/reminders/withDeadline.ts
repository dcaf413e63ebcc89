const DEADLINE = 15_000;

/** Save and every later sync wait on these calls, so one that is never answered has to fail. */
export function withDeadline<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer came')), DEADLINE);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
