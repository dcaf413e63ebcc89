import type { Prayer } from './prayerBook';
import { countWithNoun } from './wording';

/** How many times each prayer is to be said, by its id. One that is not listed counts as none. */
export type PrayerCounts = Record<string, number>;

export const MAX_PRAYER_COUNT = 20;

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
  /** How much of its prayer has been said before it, and with it. 1.5 is a decade and a half. */
  prayerId: string;
  from: number;
  to: number;
}

export function hasPrayers(counts: PrayerCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export function isAllPrayed(counts: PrayerCounts, prayed: PrayerCounts): boolean {
  return Object.entries(counts).every(([id, count]) => (prayed[id] ?? 0) >= count);
}

export function withPrayerCount(counts: PrayerCounts, id: string, count: number): PrayerCounts {
  return Object.fromEntries(Object.entries({ ...counts, [id]: count }).filter(([, n]) => n > 0));
}

/** "Hail Mary, 3 of 10", or the bare name of what is said once. */
export function nameWithCount(name: string, ordinal: number, total: number): string {
  return total > 1 ? `${name}, ${ordinal} of ${total}` : name;
}

/** One saying of a prayer, which is the `ordinal` of so many `times`. */
function passagesOf(book: Prayer[], id: string, ordinal: number, times: number): Passage[] {
  const prayer = book.find((candidate) => candidate.id === id);
  if (!prayer) return [];
  const { name, note } = prayer;
  if ('text' in prayer) return [{ name, note, text: prayer.text, bead: ordinal, beads: times }];
  if ('parts' in prayer) {
    const within = times > 1 ? `Reading ${ordinal} of ${times}` : undefined;
    const beads = prayer.parts.length;
    return prayer.parts.map((text, n) => ({
      name,
      text,
      bead: n + 1,
      beads,
      within,
      ...(n === 0 && { note }),
    }));
  }
  const within = nameWithCount(name, ordinal, times);
  return prayer.set
    .flatMap(([member, count]) =>
      upTo(count).flatMap((n) => passagesOf(book, member, n + 1, count)),
    )
    .map((passage) => ({ ...passage, within }));
}

function upTo(length: number): number[] {
  return Array.from({ length }, (_, n) => n);
}

export function prayerSteps(book: Prayer[], counts: PrayerCounts): PrayerStep[] {
  return book.flatMap(({ id }) => {
    const times = counts[id] ?? 0;
    return upTo(times).flatMap((said) =>
      passagesOf(book, id, said + 1, times).map((passage, n, { length }) => ({
        ...passage,
        prayerId: id,
        from: said + n / length,
        to: said + (n + 1) / length,
      })),
    );
  });
}

/** The first step that is still to be prayed, or the last if none is. */
export function placeAmong(steps: PrayerStep[], prayed: PrayerCounts): number {
  const index = steps.findIndex(({ prayerId, to }) => (prayed[prayerId] ?? 0) < to);
  return index < 0 ? steps.length - 1 : index;
}

export function prayersInWords(book: Prayer[], counts: PrayerCounts): string {
  return book
    .flatMap(({ id, name, noun }) => {
      const count = counts[id];
      if (!count) return [];
      if (noun) return countWithNoun(count, ...noun);
      return count > 1 ? `${name} (${count} times)` : name;
    })
    .join(', ');
}
