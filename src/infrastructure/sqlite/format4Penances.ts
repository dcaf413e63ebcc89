// Format 4 gives a penance a count of days in place of their dates.
import { dayOf, isDay, latestCredibleDay } from '@/domain/day';

import type { Sql } from './sql';

const LAST_FIRST =
  'psalm51 psalm23 saintMichael memorare hailHolyQueen decade gloryBe hailMary ourFather';

/** Less than any one screen of a prayer. */
const A_LITTLE = 0.01;

interface OldPenance {
  id: string;
  days: number;
  day: string;
  doneAt: number | null;
  hasWords: number;
  marks: (string | null)[];
  finishedOn: string[];
  prayers: Record<string, number>;
  prayed: Record<string, number>;
}

const asJson = (column: string, kind: 'array' | 'object'): string =>
  `'${column}', iif(iif(json_valid(${column}), json_type(${column}), '') = '${kind}', json(${column}), json_${kind}())`;

/** One whose marks are not JSON is left without a count, and still reads as damaged. */
async function countDays(sql: Sql): Promise<void> {
  const rows = await sql.all<{ json: string }>(
    `SELECT json_object('id', id, 'days', days, 'day', coalesce(prayedOn, assignedOn),
       'doneAt', doneAt, 'hasWords', text != '', ${asJson('marks', 'array')},
       ${asJson('finishedOn', 'array')}, ${asJson('prayers', 'object')}, ${asJson('prayed', 'object')}) AS json
     FROM penances WHERE json_valid(marks)`,
  );
  for (const { json } of rows) {
    const old = JSON.parse(json) as OldPenance;
    const { days, day, marks, prayers, prayed: said } = old;
    const dates = marks.filter((mark) => mark && isDay(mark));
    const saidAmen = days > 1 ? old.finishedOn.includes(day) : old.finishedOn.length > 0;
    // Only an Amen that leaves words to see to is stored now. Otherwise the place is the last prayer.
    const last = LAST_FIRST.split(' ').find((id) => prayers[id]);
    const saidAll = Object.entries(prayers).every(([id, count]) => (said[id] ?? 0) >= count);
    if (last && saidAll && !(saidAmen && old.hasWords))
      said[last] = (prayers[last] ?? 0) - A_LITTLE;
    const before = { days, daysDone: days - 1, markedOn: null };
    await sql.run(
      'UPDATE penances SET daysDone = ?, markedOn = ?, place = ?, finish = ? WHERE id = ?',
      marks.length,
      latestCredibleDay(dates, dayOf(Date.now())),
      JSON.stringify({ day, said, needsAnswer: saidAmen && !marks.includes(day) }),
      JSON.stringify(old.doneAt === null ? null : { at: old.doneAt, before }),
      old.id,
    );
  }
}

export const COUNT_PENANCE_DAYS = [
  ...['daysDone INTEGER', 'markedOn TEXT', 'place TEXT', 'finish TEXT'].map(
    (column) => `ALTER TABLE penances ADD COLUMN ${column}`,
  ),
  countDays,
  ...['marks', 'doneAt', 'prayed', 'prayedOn', 'finishedOn'].map(
    (column) => `ALTER TABLE penances DROP COLUMN ${column}`,
  ),
];
