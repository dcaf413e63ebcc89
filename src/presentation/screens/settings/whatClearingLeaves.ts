import type { State } from '@/application/state';

/** The kept date goes with history's dates only if it is one of them. */
export function whatClearingLeaves({ settings, recentDates }: State): string {
  const keptDate = settings.lastConfessionMarkedAt;
  if (keptDate === null) return 'Clearing the dates cannot be undone.';
  return recentDates.includes(keptDate)
    ? 'Clearing the dates cannot be undone, and also clears the one that Home counts from.'
    : 'Clearing the dates cannot be undone. The kept date of your last confession stays, and Settings can clear that too.';
}
