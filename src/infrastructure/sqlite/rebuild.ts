// SQLite cannot change or delete a row whose pages are broken. So a damaged file is copied into
// memory, table by table, and the copy is written over it. The schema is taken from the file.
import { overwriteFile, withConnection } from './connection';
import { PAGE_BYTES } from './migrations';
import { copyTable } from './salvage';
import { pragma, type Sql } from './sql';

/** An intact draft of a record that was lost becomes the draft of a new one. */
const DETACH_ORPHANS = `
  UPDATE rebuilt.drafts SET recordId = NULL WHERE recordId NOT IN (
    SELECT 'estimate' UNION SELECT 'confession' UNION SELECT id FROM rebuilt.listItems
    UNION SELECT id FROM rebuilt.penances UNION SELECT id FROM rebuilt.journalEntries)`;

/** Resolves to keys for the rows that could not be copied. */
async function copyIntoMemory(sql: Sql): Promise<string[]> {
  const schema = await sql.all<{ type: string; name: string; source: string }>(
    'SELECT type, name, sql AS source FROM sqlite_schema WHERE sql IS NOT NULL',
  );
  await sql.script(`
    ATTACH ':memory:' AS rebuilt;
    PRAGMA rebuilt.page_size = ${PAGE_BYTES};
    PRAGMA rebuilt.user_version = ${await pragma(sql, 'user_version')};
  `);
  const lost = [];
  for (const { type, name, source } of schema) {
    await sql.script(source.replace(/^CREATE (UNIQUE )?\w+ /, '$&rebuilt.'));
    if (type === 'table') lost.push(...(await copyTable(sql, name)));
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
  return withConnection(fileName, async (connection) => {
    const lost = await copyIntoMemory(connection);
    if (!lost.every((key) => mayLose.includes(key))) return lost;
    await padCopy(connection);
    await overwriteFile(fileName, connection, 'rebuilt');
    return null;
  });
}
