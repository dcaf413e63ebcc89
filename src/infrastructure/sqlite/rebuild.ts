// SQLite cannot change or delete a row whose pages are broken. So a damaged file is copied into
// memory, table by table, and the copy is written over it. The schema is taken from the file.
import { StorageFailure } from '@/application/ports/storage';

import { overwriteFile, withConnection } from './connection';
import { PAGE_BYTES } from './migrations';
import { copyTable, surveyTable } from './salvage';
import type { Sql } from './sql';

async function pragma(sql: Sql, name: string): Promise<number> {
  const row = await sql.first<Record<string, number>>(`PRAGMA ${name}`);
  return Object.values(row ?? {})[0] ?? 0;
}

async function copyIntoMemory(sql: Sql): Promise<void> {
  const schema = await sql.all<{ type: string; name: string; source: string }>(
    'SELECT type, name, sql AS source FROM sqlite_schema WHERE sql IS NOT NULL',
  );
  const tables = [];
  for (const { type, name } of schema) {
    if (type === 'table') tables.push(await surveyTable(sql, name));
  }

  await sql.script(`
    ATTACH ':memory:' AS rebuilt;
    PRAGMA rebuilt.page_size = ${PAGE_BYTES};
    PRAGMA rebuilt.user_version = ${await pragma(sql, 'user_version')};
  `);
  for (const { source } of schema) {
    await sql.script(source.replace(/^CREATE (UNIQUE )?\w+ /, '$&rebuilt.'));
  }
  for (const table of tables) await copyTable(sql, table);

  // A file is cut short only after its commit, and a kill between would leave old words at its
  // end. Padded with empty pages, the copy overwrites them all.
  const missing = (await pragma(sql, 'page_count')) - (await pragma(sql, 'rebuilt.page_count'));
  await sql.script(`
    CREATE TABLE rebuilt.padding AS SELECT zeroblob(${Math.max(missing, 0) * PAGE_BYTES});
    DROP TABLE rebuilt.padding;
  `);
}

/** Leaves the file as it was if it fails. No other connection may have the file open. */
export async function rebuild(fileName: string): Promise<void> {
  try {
    await withConnection(fileName, async (connection) => {
      await copyIntoMemory(connection);
      await overwriteFile(fileName, connection, 'rebuilt');
    });
  } catch (error) {
    // Besides corruption, a garbled row can fail one of its table's own checks.
    const full = error instanceof StorageFailure && error.fault === 'full';
    throw new StorageFailure(full ? 'full' : 'damaged');
  }
}
