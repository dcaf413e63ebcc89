// The entitlement is also kept in a small file of its own. So erasing is one deletion of the main
// file, which needs no free space, reads none of its pages, and cannot be half done.
import { is } from 'superstruct';

import type { SingleRow } from '@/application/ports/storage';
import { FREE_TIER, type Entitlement } from '@/domain/entitlement';

import { columnsFor } from './columns';
import { deleteFile, withConnection } from './connection';
import { inTransaction, upsert, type Sql } from './sql';
import { ENTITLEMENT, parseStored } from './stored';

const COPY_FILE = 'unlock.db';
const COLUMNS = columnsFor<Entitlement>({
  unlocked: 'unlocked',
  productId: 'productId',
  purchaseToken: 'purchaseToken',
  verifiedAt: 'verifiedAt',
  unfinishedSince: 'unfinishedSince',
});

/** Null if there is no copy, or if it cannot be read for any reason. */
function readCopy(): Promise<Entitlement | null> {
  return withConnection(COPY_FILE, async (sql) => {
    const row = await sql.first<{ json: string }>('SELECT json FROM entitlement WHERE id = 1');
    return parseStored(row?.json, ENTITLEMENT);
  }).catch(() => null);
}

async function writeCopy(entitlement: Entitlement): Promise<void> {
  const json = JSON.stringify({ ...FREE_TIER, ...entitlement });
  const copy = await readCopy();
  if (JSON.stringify(copy) === json) return;
  // Only an unlock is worth guarding from a kill. Any other copy is made anew, in case it is damaged.
  if (!copy?.unlocked) await deleteFile(COPY_FILE);
  await withConnection(COPY_FILE, (sql) =>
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
  await Promise.allSettled([writeCopy(entitlement)]);
}

/** An unlock in either file counts, since losing it would shorten how long items are kept. */
export async function storedEntitlement(sql: Sql): Promise<Entitlement | null> {
  const reading = sql
    .first<Entitlement>(`SELECT ${COLUMNS.select} FROM entitlement`)
    .then((row) => row && { ...row, unlocked: !!row.unlocked })
    // In a damaged file it may be another table's row, whose words would then outlast erasing.
    .then((row) => (is(row, ENTITLEMENT) ? row : null));
  const own = await reading.catch(() => null);
  if (own?.unlocked) return own;
  const copy = await readCopy();
  return copy?.unlocked ? copy : ((await reading) ?? copy);
}

export function entitlementRow(sql: Sql): SingleRow<Entitlement> {
  return {
    get: async () => (await storedEntitlement(sql)) ?? FREE_TIER,
    save: (entitlement) => upsert(sql, 'entitlement', { id: 1, ...COLUMNS.row(entitlement) }),
  };
}
