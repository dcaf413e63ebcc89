import { is } from 'superstruct';

import type { PenanceTable } from '@/application/ports/storage';
import { isDay, type ClockTime, type Day, type Instant } from '@/domain/day';
import { blankPenance, type Penance, type Reminder } from '@/domain/penance';
import { isClockTime } from '@/domain/reminderTime';

import { columnsFor } from './columns';
import { removeRows, upsert, type Sql } from './sql';
import { DAY_COUNT, FINISH, holdsNul, parseStored, PLACE, PRAYER_COUNTS } from './stored';

/** A single reminder has an instant, and a daily one a clock time. */
interface ReminderColumns {
  notificationId: string | null;
  reminderAt: Instant | null;
  reminderTime: ClockTime | null;
  reminderNotBefore: Day | null;
}

type Json = 'prayers' | 'place' | 'finish';

interface Row
  extends Omit<Penance, Json | 'reminder' | 'damaged'>, Record<Json, string>, ReminderColumns {
  damaged: number;
}

const PENANCE = columnsFor<Omit<Penance, 'reminder' | 'damaged'>>({
  id: 'id',
  text: 'text',
  prayers: 'prayers',
  assignedOn: 'assignedOn',
  days: 'days',
  daysDone: 'daysDone',
  markedOn: 'markedOn',
  place: 'place',
  finish: 'finish',
});

function reminderIn(columns: ReminderColumns): Reminder | null {
  const { notificationId, reminderAt: at, reminderTime: time, reminderNotBefore } = columns;
  if (notificationId === null) return null;
  if (at !== null) return { notificationId, at };
  return time === null ? null : { notificationId, time, notBefore: reminderNotBefore };
}

function columnsOf(reminder: Reminder | null): ReminderColumns {
  const daily = reminder && 'time' in reminder ? reminder : null;
  return {
    notificationId: reminder?.notificationId ?? null,
    reminderAt: reminder && 'at' in reminder ? reminder.at : null,
    reminderTime: daily?.time ?? null,
    reminderNotBefore: daily?.notBefore ?? null,
  };
}

/** The reminder plan counts through days, and would never finish on some damaged values. */
function isPlausible(row: Row): boolean {
  const { reminderTime, reminderNotBefore } = row;
  return (
    is(row, DAY_COUNT) &&
    (reminderTime === null || isClockTime(reminderTime)) &&
    (reminderNotBefore === null || isDay(reminderNotBefore))
  );
}

function fromRow(row: Row): Penance {
  const { id, text, assignedOn, days, daysDone, markedOn } = row;
  const prayers = parseStored(row.prayers, PRAYER_COUNTS);
  if (row.damaged || !prayers || !isPlausible(row))
    return { ...blankPenance(id, assignedOn), damaged: true };
  // Neither is worth calling the rest damaged for.
  const [place, finish] = [parseStored(row.place, PLACE), parseStored(row.finish, FINISH)];
  const progress = { days, daysDone, markedOn, place, finish };
  return { id, text, prayers, assignedOn, ...progress, reminder: reminderIn(row) };
}

export function penanceTable(sql: Sql): PenanceTable {
  return {
    async all() {
      const rows = await sql.all<Row>(
        `SELECT ${PENANCE.select}, notificationId, reminderAt, reminderTime, reminderNotBefore,
                ${holdsNul('text')} AS damaged FROM penances ORDER BY rowid DESC`,
      );
      return rows.map(fromRow);
    },

    save: (penance) =>
      upsert(sql, 'penances', { ...PENANCE.row(penance), ...columnsOf(penance.reminder) }),
    remove: (ids) => removeRows(sql, 'penances', ids),
  };
}
