import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '@/application/ports/device';

export const systemClock: Clock = {
  now: () => Date.now(),
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? false,
  region: () => getLocales()[0].regionCode,
};
