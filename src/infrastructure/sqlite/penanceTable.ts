import type { PenanceTable } from '@/application/ports/storage';
import { isDay, type ClockTime, type Day, type Instant } from '@/domain/day';
import { blankPenance, type Penance, type Reminder } from '@/domain/penance';
import { DAILY_RANGE } from '@/domain/penanceForm';
import { isClockTime } from '@/domain/reminderTime';

import { removeRows, upsert, type Sql } from './sql';
import { DAYS, holdsNul, MARKS, parseStored, PRAYER_COUNTS } from './stored';

/** A single reminder has an instant, and a daily one a clock time. */
interface ReminderColumns {
  notificationId: string | null;
  reminderAt: Instant | null;
  reminderTime: ClockTime | null;
  reminderNotBefore: Day | null;
}

type Json = 'prayers' | 'marks' | 'prayed' | 'finishedOn';

interface Row
  extends Omit<Penance, Json | 'reminder' | 'damaged'>, Record<Json, string>, ReminderColumns {
  damaged: number;
}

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
function isPlausible({ days, reminderTime, reminderNotBefore }: Row): boolean {
  return (
    days <= DAILY_RANGE.max &&
    (reminderTime === null || isClockTime(reminderTime)) &&
    (reminderNotBefore === null || isDay(reminderNotBefore))
  );
}

function fromRow(row: Row): Penance {
  const { id, text, assignedOn, days, doneAt, prayedOn } = row;
  const prayers = parseStored(row.prayers, PRAYER_COUNTS);
  const marks = parseStored(row.marks, MARKS);
  if (row.damaged || !prayers || !marks || !isPlausible(row))
    return { ...blankPenance(id, assignedOn), damaged: true };
  // The place in the prayers is not worth calling the rest damaged for.
  const prayed = parseStored(row.prayed, PRAYER_COUNTS) ?? {};
  const finishedOn = parseStored(row.finishedOn, DAYS) ?? [];
  const progress = { days, marks, doneAt, prayed, prayedOn, finishedOn };
  return { id, text, prayers, assignedOn, ...progress, reminder: reminderIn(row) };
}

export function penanceTable(sql: Sql): PenanceTable {
  return {
    async all() {
      const rows = await sql.all<Row>(
        `SELECT id, text, prayers, assignedOn, days, marks, doneAt, prayed, prayedOn, finishedOn,
                notificationId, reminderAt, reminderTime, reminderNotBefore,
                ${holdsNul('text')} AS damaged
         FROM penances ORDER BY rowid DESC`,
      );
      return rows.map(fromRow);
    },

    save: ({ prayers, marks, prayed, finishedOn, reminder, damaged: _, ...rest }) =>
      upsert(sql, 'penances', {
        ...rest,
        ...columnsOf(reminder),
        prayers: JSON.stringify(prayers),
        marks: JSON.stringify(marks),
        prayed: JSON.stringify(prayed),
        finishedOn: JSON.stringify(finishedOn),
      }),

    remove: (ids) => removeRows(sql, 'penances', ids),
  };
}
