import { countWithNoun } from './wording';

export type Prayer = 'ourFather' | 'hailMary' | 'gloryBe';

export const PRAYER_CHOICES = ['ourFather', 'hailMary', 'gloryBe', 'decade'] as const;
export type PrayerChoice = (typeof PRAYER_CHOICES)[number];
export type PrayerCounts = Record<PrayerChoice, number>;

export const NO_PRAYERS: PrayerCounts = { ourFather: 0, hailMary: 0, gloryBe: 0, decade: 0 };
export const MAX_PRAYER_COUNT = 20;

export const PRAYER_NAMES: Record<PrayerChoice, string> = {
  ourFather: 'Our Father',
  hailMary: 'Hail Mary',
  gloryBe: 'Glory Be',
  decade: 'Decade of the Rosary',
};

const DECADE: Prayer[] = ['ourFather', ...Array<Prayer>(10).fill('hailMary'), 'gloryBe'];

export function prayerSequence(counts: PrayerCounts): Prayer[] {
  return PRAYER_CHOICES.flatMap((choice) =>
    Array<Prayer[]>(counts[choice])
      .fill(choice === 'decade' ? DECADE : [choice])
      .flat(),
  );
}

export function hasPrayers(counts: PrayerCounts): boolean {
  return PRAYER_CHOICES.some((choice) => counts[choice] > 0);
}

export function prayersInWords(counts: PrayerCounts): string {
  return PRAYER_CHOICES.filter((choice) => counts[choice] > 0)
    .map((choice) =>
      choice === 'decade'
        ? `${countWithNoun(counts.decade, 'decade')} of the Rosary`
        : countWithNoun(counts[choice], PRAYER_NAMES[choice]),
    )
    .join(', ');
}
