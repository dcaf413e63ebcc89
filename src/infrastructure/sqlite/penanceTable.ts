import type { PenanceTable } from '@/application/ports/storage';
import type { Penance } from '@/domain/penance';
import type { PrayerCounts } from '@/domain/prayers';

import { EACH_ID, upsert, type Sql } from './sql';

/** The four reminder columns are null together. */
interface Row extends Omit<Penance, 'prayers' | 'reminder'> {
  prayers: string;
  reminderAt: number;
  reminderDay: string;
  reminderTime: string;
  notificationId: string | null;
}

function fromRow(row: Row): Penance {
  const { reminderAt: at, reminderDay: day, reminderTime: time, notificationId, ...rest } = row;
  return {
    ...rest,
    prayers: JSON.parse(row.prayers) as PrayerCounts,
    reminder: notificationId === null ? null : { at, day, time, notificationId },
  };
}

export function penanceTable(sql: Sql): PenanceTable {
  return {
    async all() {
      const rows = await sql.all<Row>(
        `SELECT id, text, prayers, assignedOn, status, days, marks, lastMarkedOn, place,
                reminderAt, reminderDay, reminderTime, notificationId
         FROM penances ORDER BY rowid DESC`,
      );
      return rows.map(fromRow);
    },

    save: ({ prayers, reminder, ...rest }) =>
      upsert(sql, 'penances', {
        ...rest,
        prayers: JSON.stringify(prayers),
        reminderAt: reminder?.at ?? null,
        reminderDay: reminder?.day ?? null,
        reminderTime: reminder?.time ?? null,
        notificationId: reminder?.notificationId ?? null,
      }),

    async remove(ids) {
      await sql.run(`DELETE FROM penances WHERE id IN ${EACH_ID}`, JSON.stringify(ids));
    },
  };
}
