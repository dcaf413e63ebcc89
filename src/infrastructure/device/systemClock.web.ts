import type { Clock } from '@/application/ports/device';

let hour12: boolean | undefined;

export const systemClock: Clock = {
  now: () => Date.now(),
  region: () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
  // expo-localization asks without an hour field, and a browser then leaves the answer out.
  uses24Hours: () =>
    !(hour12 ??= new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12),
};
