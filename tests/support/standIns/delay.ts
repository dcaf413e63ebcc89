/** Holds a service's answers back until the test lets them through, if it ever does. */
export function createDelay(): { wait(): Promise<void>; release(): void } {
  const held: (() => void)[] = [];
  return {
    wait: () => new Promise((resolve) => held.push(resolve)),
    release: () => held.splice(0).forEach((resolve) => resolve()),
  };
}
