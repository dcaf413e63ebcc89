// Format 4 gives an item its marks, After Confession one draft, and the mode's place its read rows.
// A row that is not JSON is left as it is, and reads as damaged.
import { COUNT_PENANCE_DAYS } from './format4Penances';

const json = (column: string): string => `iif(json_valid(${column}), ${column}, '{}')`;

const ROWS = `
  WITH listRows (id, position) AS (
    SELECT id, position FROM listItems WHERE status = 'active'
    UNION ALL SELECT id, position FROM drafts WHERE kind = 'item' AND recordId IS NULL)`;

/** A tick in a draft has had no Save yet, so it sorts last and wins. */
const MARK_WHAT_WAS_LEFT = `${ROWS}, ticks (id, through) AS (
    SELECT key, value FROM settings, json_each(${json('leftOn')})
    UNION ALL SELECT value, 'nextSave' FROM drafts, json_each(${json('form')}, '$.chosenToStay'))
  INSERT OR REPLACE INTO itemMarks (id, leftThrough)
  SELECT id, through FROM ticks WHERE id IN (SELECT id FROM listRows) ORDER BY through`;

/** Format 3 counted every row down to the place as read. */
const LIST_THE_READ_ROWS = `${ROWS}
  UPDATE modePlace SET readRows = (
    SELECT json_group_object(id, (
      SELECT max(at) FROM (SELECT updatedAt AS at FROM listItems WHERE id = listRows.id
        UNION ALL SELECT changedAt FROM drafts WHERE coalesce(recordId, id) = listRows.id)))
    FROM listRows WHERE position <= (SELECT position FROM listRows WHERE id = placeId))`;

const IS_CONFESSION = `kind = 'confession' AND json_valid(form)`;
const IS_OLDER = `${IS_CONFESSION} AND recordId IS NULL`;

/** The older drafts keep their penance, if they name one. */
const KEEP_ONE_CONFESSION_DRAFT = `
  UPDATE drafts SET recordId = 'confession' WHERE id =
    (SELECT id FROM drafts WHERE ${IS_CONFESSION} ORDER BY changedAt DESC, rowid DESC);
  DELETE FROM drafts WHERE ${IS_OLDER} AND ${json('form')} ->> 'text' = ''
    AND NOT EXISTS (SELECT 1 FROM json_each(${json('form')}, '$.prayers') WHERE value > 0);
  UPDATE drafts SET kind = 'penance', form = json_patch(
    json_remove(form, '$.day', '$.cleanup', '$.noted', '$.unreadable', '$.coversAllOn',
                '$.chosenToStay', '$.chosenToCover'),
    json_object('givenOn', iif(form ->> 'day' >= '1900', date(form ->> 'day'), NULL)))
  WHERE ${IS_OLDER}`;

/**
 * It goes by its note and its date alone. Format 3 did not record which items the mode had shown,
 * and took an undone tick for a choice to cover.
 */
const NARROW_THAT_DRAFT = `
  UPDATE drafts SET form = json_set(
    json_remove(form, '$.unreadable', '$.coversAllOn', '$.chosenToStay'),
    '$.knownConfessed', NULL, '$.chosenToCover', json_object(),
    '$.noted', json((SELECT json_group_object(key, value) FROM json_each(form, '$.noted')
                     WHERE key NOT IN (SELECT value FROM json_each(form, '$.unreadable')))))
  WHERE ${IS_CONFESSION}`;

export const FORMAT_4 = [
  'CREATE TABLE itemMarks (id TEXT PRIMARY KEY, leftThrough TEXT, addedInModeOn TEXT)',
  MARK_WHAT_WAS_LEFT,
  'ALTER TABLE settings DROP COLUMN leftOn',
  `ALTER TABLE modePlace ADD COLUMN readRows TEXT NOT NULL DEFAULT '{}'`,
  LIST_THE_READ_ROWS,
  KEEP_ONE_CONFESSION_DRAFT,
  NARROW_THAT_DRAFT,
  ...COUNT_PENANCE_DAYS,
];
