// Format 3 gives a record one draft, an unfinished item a position, After Confession its note of the
// list, Confession Mode a place, and a penance a count for each prayer in place of one index.
// A row that is not JSON is left as it is, and reads as damaged.
import { cleanText } from '@/domain/text';

import type { Sql } from './sql';

const field = (name: string): string => `iif(json_valid(form), form ->> '$.${name}', NULL)`;

/** A file with records and no settings has lost them, and defaults would unlock and sweep it. */
const GIVE_A_NEW_FILE_ITS_SETTINGS = `
  INSERT INTO settings (id, onboardingDone, historyEnabled, retention, appLock)
  SELECT 1, 0, 0, 'deleteAfterConfession', 0 WHERE NOT EXISTS (
    SELECT 1 FROM settings UNION ALL SELECT 1 FROM listItems UNION ALL SELECT 1 FROM penances
    UNION ALL SELECT 1 FROM journalEntries UNION ALL SELECT 1 FROM drafts)`;

/** Format 2 covered only what had not changed since the draft was begun. */
const NOTE_THE_LIST = `
  WITH changes (id, at) AS (
    SELECT id, updatedAt FROM listItems WHERE status = 'active'
    UNION ALL SELECT coalesce(recordId, id), changedAt FROM drafts WHERE kind = 'item'
  ), latest AS (SELECT id, max(at) AS at FROM changes GROUP BY id)
  UPDATE drafts SET form = json_set(form, '$.unreadable', json_array(), '$.noted',
    json((SELECT json_group_object(id, at) FROM latest WHERE at <= drafts.begunAt)))
  WHERE kind = 'confession' AND json_valid(form)`;

/** Such a draft would replace newer words, so it becomes that of a new record. */
const DETACH_OVERTAKEN_DRAFTS = `
  UPDATE drafts SET recordId = NULL WHERE id IN (
    SELECT id FROM drafts AS draft WHERE
      EXISTS (SELECT 1 FROM drafts AS other WHERE other.recordId = draft.recordId
              AND (other.changedAt, other.rowid) > (draft.changedAt, draft.rowid))
      OR changedAt < (SELECT updatedAt FROM listItems WHERE id = draft.recordId)
      OR changedAt < (SELECT updatedAt FROM journalEntries WHERE id = draft.recordId))`;

async function dropBlankItems(sql: Sql): Promise<void> {
  const rows = await sql.all<{ id: string; form: string }>(
    `SELECT id, form FROM drafts WHERE kind = 'item' AND recordId IS NULL
     AND typeof(${field('text')}) = 'text'`,
  );
  for (const { id, form } of rows) {
    const { text } = JSON.parse(form) as { text: string };
    if (!cleanText(text)) await sql.run('DELETE FROM drafts WHERE id = ?', id);
  }
}

/** The prayers of format 2 in their order, each with the number of screens that it then took. */
const SCREENS = Object.entries({
  ourFather: 1,
  hailMary: 1,
  gloryBe: 1,
  decade: 12,
  hailHolyQueen: 1,
  memorare: 1,
  saintMichael: 1,
  psalm23: 1,
  psalm51: 1,
});

async function countWhatWasPrayed(sql: Sql): Promise<void> {
  const rows = await sql.all<{ id: string; prayers: string; passed: number; day: string }>(
    `SELECT id, prayers, prayerIndex AS passed, coalesce(prayedOn, assignedOn) AS day
     FROM penances WHERE prayerIndex > 0 AND json_valid(prayers)`,
  );
  for (const { id, prayers, passed, day } of rows) {
    const counts = { ...(JSON.parse(prayers) as Record<string, number>) };
    const prayed: Record<string, number> = {};
    let before = 0;
    for (const [prayer, each] of SCREENS) {
      const screens = (counts[prayer] ?? 0) * each;
      const said = Math.min(screens, passed - before);
      if (said > 0) prayed[prayer] = Math.floor(said / each) + (said % each) / each;
      before += screens;
    }
    const values = [prayed, passed >= before ? [day] : []].map((value) => JSON.stringify(value));
    await sql.run('UPDATE penances SET prayed = ?, finishedOn = ? WHERE id = ?', ...values, id);
  }
}

export const FORMAT_3 = [
  'CREATE TABLE modePlace (id INTEGER PRIMARY KEY, placeId TEXT, at INTEGER NOT NULL)',
  `ALTER TABLE settings ADD COLUMN leftOn TEXT NOT NULL DEFAULT '{}'`,
  'UPDATE settings SET appLock = 255 WHERE appLock',
  GIVE_A_NEW_FILE_ITS_SETTINGS,
  NOTE_THE_LIST,
  `UPDATE drafts SET recordId = 'estimate' WHERE kind = 'estimate'`,
  DETACH_OVERTAKEN_DRAFTS,
  dropBlankItems,
  // Renamed and not added, so that it stands before the spacer. Unfinished items came last.
  'ALTER TABLE drafts RENAME COLUMN begunAt TO position',
  'UPDATE drafts SET position = rowid + (SELECT coalesce(max(position), 0) FROM listItems)',
  `ALTER TABLE penances ADD COLUMN prayed TEXT NOT NULL DEFAULT '{}'`,
  `ALTER TABLE penances ADD COLUMN finishedOn TEXT NOT NULL DEFAULT '[]'`,
  countWhatWasPrayed,
  'ALTER TABLE penances DROP COLUMN prayerIndex',
  'ALTER TABLE penances RENAME COLUMN lastMarkedAt TO doneAt',
  'UPDATE penances SET doneAt = NULL WHERE json_valid(marks) AND json_array_length(marks) < days',
];
