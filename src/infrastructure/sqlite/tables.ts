import type { Tables } from '@/application/ports/storage';

import { draftTable } from './draftTable';
import { historyTable } from './historyTable';
import { itemTable } from './itemTable';
import { journalTable } from './journalTable';
import { penanceTable } from './penanceTable';
import { entitlementRow, settingsRow } from './singleRows';
import type { Sql } from './sql';

export function createTables(sql: Sql): Tables {
  return {
    items: itemTable(sql),
    penances: penanceTable(sql),
    journal: journalTable(sql),
    history: historyTable(sql),
    drafts: draftTable(sql),
    settings: settingsRow(sql),
    entitlement: entitlementRow(sql),

    /** Asks the schema, so that a table added later cannot be forgotten here. */
    async clearAllButEntitlement() {
      const tables = await sql.all<{ name: string }>(
        `SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'entitlement'`,
      );
      for (const { name } of tables) await sql.script(`DELETE FROM ${name}`);
    },
  };
}
