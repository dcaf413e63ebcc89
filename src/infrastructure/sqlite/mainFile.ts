import { connect, deleteFile, withConnection, type Connection } from './connection';
import { entitlementRow, storedEntitlement, updateEntitlementCopy } from './entitlement';
import { migrate } from './migrations';

export const MAIN_FILE = 'quiet-prep.db';

export async function openMainFile(): Promise<Connection> {
  const connection = await connect(MAIN_FILE);
  try {
    // A new file may be taking the place of an erased one, and an old one may have no copy.
    const entitlement = (await migrate(connection)) && (await storedEntitlement(connection));
    if (entitlement) {
      await entitlementRow(connection).save(entitlement);
      await updateEntitlementCopy(entitlement);
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The file must be closed. The next opening makes a new one. */
export async function eraseMainFile(): Promise<void> {
  // Opening it also plays back a journal that is needed, before that is deleted.
  const entitlement = await withConnection(MAIN_FILE, storedEntitlement).catch(() => null);
  if (entitlement) await updateEntitlementCopy(entitlement);
  await deleteFile(MAIN_FILE);
  // If the copy was behind and the disk was full, there is room now.
  if (entitlement) await updateEntitlementCopy(entitlement);
}
