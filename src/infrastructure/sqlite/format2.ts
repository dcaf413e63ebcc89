// Format 2 gives items, entries and drafts their local days, and a penance the day of each mark.
// Tables are made anew, since an added column would land after the spacer, among the words.
import { dayOf, shiftDay } from '@/domain/day';
import { penanceDay } from '@/domain/penanceDay';

import type { Sql } from './sql';

const SPACER = 'spacer BLOB NOT NULL DEFAULT (zeroblob(1024))';
const TABLES = ['listItems', 'journalEntries', 'penances', 'drafts'];

/** Format 1 did not record the zone, so a day is worked out in the one that the phone is in now. */
async function localDays(sql: Sql, table: string, instant: string): Promise<string> {
  const rows = await sql.all<{ rowid: number; at: number }>(
    `SELECT rowid, ${instant} AS at FROM ${table}`,
  );
  return JSON.stringify(Object.fromEntries(rows.map(({ rowid, at }) => [rowid, dayOf(at)])));
}

async function copyItems(sql: Sql): Promise<void> {
  await sql.run(
    `INSERT INTO listItems
       (id, position, status, createdAt, updatedAt, updatedOn, confessedAt, promptId, text)
     SELECT old.id, position, status, createdAt, updatedAt, days.value, confessedAt, promptId, text
     FROM json_each(?) AS days CROSS JOIN old_listItems AS old ON old.rowid = days.key`,
    await localDays(sql, 'old_listItems', 'updatedAt'),
  );
}

async function copyEntries(sql: Sql): Promise<void> {
  await sql.run(
    `INSERT INTO journalEntries (rowid, id, createdAt, updatedAt, writtenOn, title, body)
     SELECT old.rowid, old.id, createdAt, updatedAt, days.value, title, body
     FROM json_each(?) AS days CROSS JOIN old_journalEntries AS old ON old.rowid = days.key`,
    await localDays(sql, 'old_journalEntries', 'createdAt'),
  );
}

interface OldProgress {
  id: string;
  status: string;
  days: number;
  marks: number;
  lastMarkedOn: string | null;
}

async function copyPenances(sql: Sql): Promise<void> {
  const now = Date.now();
  const rows = await sql.all<OldProgress>(
    'SELECT id, status, days, marks, lastMarkedOn FROM old_penances ORDER BY rowid',
  );
  for (const { id, status, days, marks, lastMarkedOn } of rows) {
    // An edit could leave a done penance with no mark. Only the last mark's day was recorded.
    const length = status === 'done' ? Math.max(1, marks) : Math.min(marks, days - 1);
    // Format 1 turned its day at midnight, so a mark made since then belongs to the day now running.
    const lastDay = lastMarkedOn === dayOf(now) ? penanceDay(now) : lastMarkedOn;
    const markDays = Array.from({ length }, (_, n) => (n === length - 1 ? lastDay : null));
    // A daily reminder could be set to begin up to a week ahead. Any later is a wrong clock's.
    await sql.run(
      `INSERT INTO penances
         (id, assignedOn, days, marks, lastMarkedAt, prayerIndex, prayedOn,
          notificationId, reminderAt, reminderTime, reminderNotBefore, prayers, text)
       SELECT id, assignedOn, days, ?2, ?3, place, ?4,
              notificationId, iif(days = 1, reminderAt, NULL), iif(days > 1, reminderTime, NULL),
              iif(days > 1 AND reminderDay BETWEEN ?5 AND ?6, reminderDay, NULL), prayers, text
       FROM old_penances WHERE id = ?1`,
      id,
      JSON.stringify(markDays),
      length > 0 ? now : null,
      penanceDay(now),
      shiftDay(dayOf(now), 1),
      shiftDay(dayOf(now), 8),
    );
  }
}

/** Drafts had no dates, and take the upgrade's. One that is not JSON comes across as damaged. */
async function copyDrafts(sql: Sql): Promise<void> {
  const now = Date.now();
  await sql.run(
    `INSERT INTO drafts (id, kind, recordId, begunAt, changedAt, changedOn, form)
     SELECT lower(hex(randomblob(16))), kind, recordId, ?1, ?1, ?2,
            CASE kind
              WHEN '' THEN draft
              WHEN 'confession' THEN json_insert(draft -> 'form', '$.coversAllOn', NULL,
                '$.chosenToStay', json_array(), '$.chosenToCover', json_object())
              ELSE draft -> 'form'
            END
     FROM (SELECT rowid, recordId, draft,
                  iif(json_valid(draft) AND draft -> 'form' IS NOT NULL,
                      coalesce(draft ->> '$.slot.kind', ''), '') AS kind
           FROM old_drafts)
     WHERE recordId IS NULL OR recordId IN
       (SELECT id FROM listItems UNION SELECT id FROM penances UNION SELECT id FROM journalEntries)
     ORDER BY rowid`,
    now,
    dayOf(now),
  );
}

export const FORMAT_2 = [
  'DROP INDEX listItemsInOrder',
  ...TABLES.map((table) => `ALTER TABLE ${table} RENAME TO old_${table}`),
  `CREATE TABLE listItems (
     id TEXT PRIMARY KEY,
     position INTEGER NOT NULL,
     status TEXT NOT NULL CHECK (status IN ('active', 'confessed')),
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     updatedOn TEXT NOT NULL,
     confessedAt INTEGER CHECK ((confessedAt IS NULL) = (status = 'active')),
     ${SPACER},
     promptId TEXT,
     text TEXT NOT NULL
   )`,
  `CREATE INDEX listItemsInOrder
     ON listItems (status, position, updatedAt, updatedOn, confessedAt, id)`,
  `CREATE TABLE journalEntries (
     id TEXT PRIMARY KEY,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     writtenOn TEXT NOT NULL,
     ${SPACER},
     title TEXT NOT NULL,
     body TEXT NOT NULL
   )`,
  `CREATE TABLE penances (
     id TEXT PRIMARY KEY,
     assignedOn TEXT NOT NULL,
     days INTEGER NOT NULL,
     lastMarkedAt INTEGER,
     prayerIndex INTEGER NOT NULL,
     prayedOn TEXT,
     notificationId TEXT,
     reminderAt INTEGER,
     reminderTime TEXT,
     reminderNotBefore TEXT,
     ${SPACER},
     marks TEXT NOT NULL,
     prayers TEXT NOT NULL,
     text TEXT NOT NULL
   )`,
  `CREATE TABLE drafts (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL,
     recordId TEXT,
     begunAt INTEGER NOT NULL,
     changedAt INTEGER NOT NULL,
     changedOn TEXT NOT NULL,
     ${SPACER},
     form TEXT NOT NULL
   )`,
  copyItems,
  copyEntries,
  copyPenances,
  copyDrafts,
  ...TABLES.map((table) => `DROP TABLE old_${table}`),
];
