import type { Tables } from '@/application/ports/storage';

import { draftTable } from './draftTable';
import { historyTable } from './historyTable';
import { itemTable } from './itemTable';
import { journalTable } from './journalTable';
import { penanceTable } from './penanceTable';
import { entitlementRow, modePlaceRow, settingsRow } from './singleRows';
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
    modePlace: modePlaceRow(sql),
  };
}
