import type { ReasonToStay } from '@/domain/cleanup';

/** Each is a caption for one row, and also follows a count: "2 items stay: …". */
export const WHY_IT_STAYS: Record<ReasonToStay, string> = {
  chosen: 'Your choice',
  unreadable: 'Could not be shown in Confession Mode',
  notNoted: 'Written or changed since this form was opened',
  alreadyCleanedUp: 'A confession is already recorded for that day or later',
  leftForNextTime: 'Left for next time on that day or later',
  changedAfterTheDay: 'Written or changed after that day',
};
