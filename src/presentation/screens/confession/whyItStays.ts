import type { ReasonToStay } from '@/domain/cleanup';

/** Each is a caption for one row, and also follows a count: "2 items stay: …". */
export const WHY_IT_STAYS: Record<ReasonToStay, string> = {
  leftForNextTime: 'Left for next time',
  unreadable: 'Could not be read',
  notNoted: 'Written or changed since you began this form',
  alreadyCleanedUp: 'A confession is already recorded for this day or a later one',
  addedInMode: 'Added in Confession Mode, perhaps after you confessed',
  changedAfterTheDay: 'Written or changed after the date that you gave',
};
