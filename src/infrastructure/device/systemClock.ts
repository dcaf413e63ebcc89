import { getCalendars } from 'expo-localization';

import type { Clock } from '@/application/ports/device';

import { writesDayFirst } from './writesDayFirst';

export const systemClock: Clock = {
  now: () => Date.now(),
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? false,
  writesDayFirst,
};
