import type { Entitlement } from '@/domain/entitlement';

import { connect, deleteFile, withConnection, type Connection } from './connection';
import { readEntitlementCopy, updateEntitlementCopy } from './entitlementCopy';
import { migrate, MIGRATIONS } from './migrations';
import { entitlementRow } from './singleRows';
import type { Sql } from './sql';

export const MAIN_FILE = 'quiet-prep.db';

/** Null, and not the free tier, where none was saved: the copy may hold one. */
async function savedEntitlement(sql: Sql): Promise<Entitlement | null> {
  return (await sql.first('SELECT 1 FROM entitlement')) ? entitlementRow(sql).get() : null;
}

async function bringUpToDate(sql: Sql): Promise<void> {
  const format = (await sql.first<{ user_version: number }>('PRAGMA user_version'))?.user_version;
  if (format !== MIGRATIONS.length) {
    await migrate(sql);
    const entitlement = await savedEntitlement(sql);
    if (entitlement) await updateEntitlementCopy(entitlement);
  }
  if (await sql.first('SELECT 1 FROM settings UNION ALL SELECT 1 FROM entitlement')) return;
  // The file is new, so it may be taking the place of an erased one.
  const copy = await readEntitlementCopy();
  if (copy) await entitlementRow(sql).save(copy);
}

export async function openMainFile(): Promise<Connection> {
  const connection = await connect(MAIN_FILE);
  try {
    await bringUpToDate(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The file must be closed. The next opening makes a new one. */
export async function eraseMainFile(): Promise<void> {
  // Opening it also plays back a journal that is needed, before that is deleted.
  const entitlement = await withConnection(MAIN_FILE, savedEntitlement).catch(() => null);
  if (entitlement) await updateEntitlementCopy(entitlement);
  await deleteFile(MAIN_FILE);
  // If the copy was behind and the disk was full, there is room now.
  if (entitlement) await updateEntitlementCopy(entitlement);
}
