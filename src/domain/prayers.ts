import type { Prayer } from './prayerBook';
import { countWithNoun } from './wording';

/** How many times each prayer is to be said, by its id. One that is not listed counts as none. */
export type PrayerCounts = Record<string, number>;

export const MAX_PRAYER_COUNT = 20;

/** One screen of Pray now. */
export interface PrayerStep {
  name: string;
  text: string;
  /** Which of a run of the same prayer this is, from 1, and how long the run is. */
  bead: number;
  beads: number;
  /** The set that it is part of, such as a decade. */
  within?: string;
}

export function hasPrayers(counts: PrayerCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export function areSamePrayers(a: PrayerCounts, b: PrayerCounts): boolean {
  return Object.keys({ ...a, ...b }).every((id) => (a[id] ?? 0) === (b[id] ?? 0));
}

export function withPrayerCount(counts: PrayerCounts, id: string, count: number): PrayerCounts {
  return Object.fromEntries(Object.entries({ ...counts, [id]: count }).filter(([, n]) => n > 0));
}

/** "Hail Mary, 3 of 10", or the bare name of what is said once. */
export function nameWithCount(name: string, ordinal: number, total: number): string {
  return total > 1 ? `${name}, ${ordinal} of ${total}` : name;
}

function stepsOf(book: Prayer[], id: string, times: number, within?: string): PrayerStep[] {
  const prayer = book.find((candidate) => candidate.id === id);
  if (!prayer) return [];
  const { name } = prayer;
  return Array.from({ length: times }, (_, index) =>
    'text' in prayer
      ? [{ name, text: prayer.text, bead: index + 1, beads: times, within }]
      : prayer.parts.flatMap(([part, count]) =>
          stepsOf(book, part, count, nameWithCount(name, index + 1, times)),
        ),
  ).flat();
}

export function prayerSteps(book: Prayer[], counts: PrayerCounts): PrayerStep[] {
  return book.flatMap(({ id }) => stepsOf(book, id, counts[id] ?? 0));
}

export function prayersInWords(book: Prayer[], counts: PrayerCounts): string {
  return book
    .flatMap(({ id, noun }) => {
      const count = counts[id];
      return count ? [countWithNoun(count, ...noun)] : [];
    })
    .join(', ');
}
