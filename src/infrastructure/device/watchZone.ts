import { getCalendars } from 'expo-localization';

const phoneZone = (): string | null => getCalendars()[0].timeZone;

/** Call as the engine starts. The answer tells whether the phone has left that zone since. */
export function watchZone(): () => boolean {
  const startedIn = phoneZone();
  return () => phoneZone() !== startedIn;
}
