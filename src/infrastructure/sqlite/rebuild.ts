// SQLite cannot change or delete a row whose pages are broken. So a damaged file is copied into
// memory, table by table, and the copy is written over it.
import { StorageFailure } from '@/application/ports/storage';

import { overwriteFile, TOLERANT, withConnection, type Connection } from './connection';
import { migrate, MIGRATIONS, PAGE_BYTES } from './migrations';
import { copyTable } from './salvage';
import { pragma, type Sql } from './sql';

/** An intact draft of a record that was lost becomes the draft of a new one. */
const DETACH_ORPHANS = `
  UPDATE rebuilt.drafts SET recordId = NULL WHERE recordId NOT IN (
    SELECT 'estimate' UNION SELECT 'confession' UNION SELECT id FROM rebuilt.listItems
    UNION SELECT id FROM rebuilt.penances UNION SELECT id FROM rebuilt.journalEntries)`;

/** Taken from a new database, since the file's own may be garbled. */
function schemaOf(format: number): Promise<Record<'type' | 'name' | 'source', string>[]> {
  return withConnection(':memory:', async (sql) => {
    await migrate(sql, format);
    return sql.all('SELECT type, name, sql AS source FROM sqlite_schema WHERE sql IS NOT NULL');
  });
}

/** Resolves to keys for the rows that could not be copied. */
async function copyIntoMemory(sql: Sql): Promise<string[]> {
  const format = (await pragma(sql, 'user_version')) ?? 0;
  // With no format there is no schema, and an empty copy would pass for a whole one.
  if (!MIGRATIONS[format - 1]) throw new StorageFailure('damaged');
  await sql.script(`
    ATTACH ':memory:' AS rebuilt;
    PRAGMA rebuilt.page_size = ${PAGE_BYTES};
    PRAGMA rebuilt.user_version = ${format};
  `);
  const lost = [];
  for (const { type, name, source } of await schemaOf(format)) {
    await sql.script(source.replace(/^CREATE (UNIQUE )?\w+ /, '$&rebuilt.'));
    // The place in Confession Mode holds no words, and is not worth a question.
    if (type === 'table' && name !== 'modePlace') lost.push(...(await copyTable(sql, name)));
  }
  await sql.script(DETACH_ORPHANS);
  return lost;
}

/**
 * A file is cut short only after its commit, and a kill between would leave old words at its end.
 * Padded with empty pages, the copy overwrites them all.
 */
async function padCopy(sql: Sql): Promise<void> {
  const pagesIn = async (name: string): Promise<number> =>
    (await pragma(sql, `${name}.page_count`)) ?? 0;
  const missing = Math.max(0, (await pagesIn('main')) - (await pagesIn('rebuilt')));
  await sql.script(`
    CREATE TABLE rebuilt.padding AS SELECT zeroblob(${missing * PAGE_BYTES});
    DROP TABLE rebuilt.padding;
  `);
}

/** See `Storage.repair`. No other connection may have the file open. */
export function rebuild(fileName: string, mayLose: string[]): Promise<string[] | null> {
  async function repair(connection: Connection): Promise<string[] | null> {
    const lost = await copyIntoMemory(connection);
    if (!lost.every((key) => mayLose.includes(key))) return lost;
    await padCopy(connection);
    await overwriteFile(fileName, connection, 'rebuilt');
    return null;
  }
  return withConnection(fileName, repair, TOLERANT);
}
