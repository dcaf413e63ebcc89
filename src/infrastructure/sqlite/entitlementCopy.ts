// The entitlement is also kept in a small file of its own. So erasing is one deletion of the main
// file, which needs no free space, reads none of its pages, and cannot be half done.
import { FREE_TIER, type Entitlement } from '@/domain/entitlement';

import { deleteFile, withConnection } from './connection';
import { inTransaction, unlessCorrupt, upsert, type Sql } from './sql';

const FILE_NAME = 'unlock.db';

async function storedJson(sql: Sql): Promise<string | null> {
  if (!(await sql.first('SELECT 1 FROM sqlite_schema'))) return null;
  const row = await sql.first<{ json: string }>(
    `SELECT json FROM entitlement WHERE json_valid(json)`,
  );
  return row?.json ?? null;
}

/** Null if there is no copy, or only a damaged one. */
export async function readEntitlementCopy(): Promise<Entitlement | null> {
  const json = await unlessCorrupt(withConnection(FILE_NAME, storedJson));
  return json === null ? null : { ...FREE_TIER, ...(JSON.parse(json) as Entitlement) };
}

async function write(entitlement: Entitlement): Promise<void> {
  const json = JSON.stringify({ ...FREE_TIER, ...entitlement });
  const copy = await readEntitlementCopy();
  if (JSON.stringify(copy) === json) return;
  if (!copy) await deleteFile(FILE_NAME);
  await withConnection(FILE_NAME, (sql) =>
    inTransaction(sql, async () => {
      await sql.script(
        'CREATE TABLE IF NOT EXISTS entitlement (id INTEGER PRIMARY KEY, json TEXT)',
      );
      await upsert(sql, 'entitlement', { id: 1, json });
    }),
  );
}

/** Never fails: the main file has the entitlement too, and erasing tries this again. */
export async function updateEntitlementCopy(entitlement: Entitlement): Promise<void> {
  await Promise.allSettled([write(entitlement)]);
}
