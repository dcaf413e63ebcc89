import { noonOf, type Day } from './day';
import type { Prayer } from './prayerBook';
import { countWithNoun } from './wording';

/** How many times each prayer is to be said, by its id. One that is not listed counts as none. */
export type PrayerCounts = Record<string, number>;

/** How much of each prayer has been said, by its id. 1.5 is a decade and a half. */
export type PrayersSaid = Record<string, number>;

export const MAX_PRAYER_COUNT = 20;

const UNKNOWN = {
  name: 'Unknown prayer',
  text: 'The app cannot read which prayer this was. Pray it if you remember it, or ask a priest.',
};

/** One screen of Pray now. */
interface Passage {
  name: string;
  text: string;
  note?: string;
  /** Which of a run of the same prayer, or of a long one's parts, this is, and how many there are. */
  bead: number;
  beads: number;
  /** The set that it is part of, such as a decade. */
  within?: string;
}

export interface PrayerStep extends Passage {
  /** How much of its prayer has been said before it, and with it. */
  prayerId: string;
  from: number;
  to: number;
}

export function hasPrayers(counts: PrayerCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export function isAllPrayed(counts: PrayerCounts, said: PrayersSaid): boolean {
  return Object.entries(counts).every(([id, count]) => (said[id] ?? 0) >= count);
}

export function withPrayerCount(counts: PrayerCounts, id: string, count: number): PrayerCounts {
  return Object.fromEntries(Object.entries({ ...counts, [id]: count }).filter(([, n]) => n > 0));
}

/** "Hail Mary, 3 of 10", or the bare name of what is said once. */
export function nameWithCount(name: string, ordinal: number, total: number): string {
  return total > 1 ? `${name}, ${ordinal} of ${total}` : name;
}

/** The book, and a stand-in for each counted prayer that it lacks, so that none is dropped unsaid. */
export function bookCovering(book: Prayer[], counts: PrayerCounts): Prayer[] {
  const unknown = Object.keys(counts).filter((id) => !book.some((prayer) => prayer.id === id));
  return [...book, ...unknown.map((id) => ({ ...UNKNOWN, id }))];
}

/** The screens of each saying of a prayer that is said so many `times`. */
function sayingsOf(book: Prayer[], id: string, times: number, weekday: number): Passage[][] {
  const prayer = book.find((candidate) => candidate.id === id);
  if (!prayer) return [];
  const { name, note } = prayer;

  const passagesOf = (ordinal: number): Passage[] => {
    if ('text' in prayer) return [{ name, text: prayer.text, bead: ordinal, beads: times }];
    if ('parts' in prayer) {
      const within = times > 1 ? `Reading ${ordinal} of ${times}` : undefined;
      return prayer.parts.map((text, n, all) => ({
        name,
        text,
        bead: n + 1,
        beads: all.length,
        within,
      }));
    }
    return prayer.set.flatMap(([member, count, headings]) => {
      const within = headings?.[weekday] ?? nameWithCount(name, ordinal, times);
      return sayingsOf(book, member, count, weekday)
        .flat()
        .map((passage) => ({ ...passage, within }));
    });
  };
  return upTo(times).map((time) =>
    passagesOf(time + 1).map((passage, n) => (time + n === 0 ? { ...passage, note } : passage)),
  );
}

function upTo(length: number): number[] {
  return Array.from({ length }, (_, n) => n);
}

export function prayerSteps(known: Prayer[], counts: PrayerCounts, day: Day): PrayerStep[] {
  const book = bookCovering(known, counts);
  const weekday = new Date(noonOf(day)).getDay();
  return book.flatMap(({ id }) =>
    sayingsOf(book, id, counts[id] ?? 0, weekday).flatMap((passages, said) =>
      passages.map((passage, n, { length }) => ({
        ...passage,
        prayerId: id,
        from: said + n / length,
        to: said + (n + 1) / length,
      })),
    ),
  );
}

/** The first step that is still to be prayed, or the last if none is. */
export function placeAmong(steps: PrayerStep[], said: PrayersSaid): number {
  const index = steps.findIndex(({ prayerId, to }) => (said[prayerId] ?? 0) < to);
  return index < 0 ? steps.length - 1 : index;
}

export function prayersInWords(book: Prayer[], counts: PrayerCounts): string {
  return bookCovering(book, counts)
    .flatMap(({ id, name, noun }) => {
      const count = counts[id];
      if (!count) return [];
      if (noun) return countWithNoun(count, ...noun);
      return count > 1 ? `${name} (${count} times)` : name;
    })
    .join(', ');
}
