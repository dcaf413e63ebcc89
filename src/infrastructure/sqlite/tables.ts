import type { Tables } from '@/application/ports/storage';

import { draftTable } from './draftTable';
import { entitlementRow } from './entitlement';
import { historyTable } from './historyTable';
import { itemMarkTable } from './itemMarkTable';
import { itemTable } from './itemTable';
import { journalTable } from './journalTable';
import { modePlaceRow } from './modePlaceRow';
import { penanceTable } from './penanceTable';
import { settingsRow } from './settingsRow';
import type { Sql } from './sql';

export function createTables(sql: Sql): Tables {
  return {
    items: itemTable(sql),
    itemMarks: itemMarkTable(sql),
    penances: penanceTable(sql),
    journal: journalTable(sql),
    history: historyTable(sql),
    drafts: draftTable(sql),
    settings: settingsRow(sql),
    entitlement: entitlementRow(sql),
    modePlace: modePlaceRow(sql),
  };
}
