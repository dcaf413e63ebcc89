import type { Clock } from '@/application/ports/device';

import { writesDayFirst } from './writesDayFirst';

let hour12: boolean | undefined;

export const systemClock: Clock = {
  now: () => Date.now(),
  writesDayFirst,
  // expo-localization asks without an hour field, and a browser then leaves the answer out.
  uses24Hours: () =>
    !(hour12 ??= new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12),
};
