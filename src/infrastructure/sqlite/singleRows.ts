import type { SingleRow } from '@/application/ports/storage';
import { FREE_TIER, type Entitlement } from '@/domain/entitlement';
import { RETENTIONS } from '@/domain/retention';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { upsert, type Sql } from './sql';
import { MANUAL_ESTIMATE, parseStored } from './stored';

/** SQLite gives booleans back as 0 and 1. */
type Stored<T> = { [K in keyof T]: T[K] extends boolean ? number : T[K] };

export function settingsRow(sql: Sql): SingleRow<Settings> {
  type Row = Stored<Omit<Settings, 'manualEstimate'>> & { manualEstimate: string | null };
  return {
    async get() {
      const row = await sql.first<Row>('SELECT * FROM settings');
      if (!row) return DEFAULT_SETTINGS;
      return {
        onboardingDone: !!row.onboardingDone,
        historyEnabled: !!row.historyEnabled,
        manualEstimate: parseStored(row.manualEstimate, MANUAL_ESTIMATE),
        // A damaged setting must not be read as one that deletes sooner.
        retention: Object.hasOwn(RETENTIONS, row.retention) ? row.retention : 'untilDeleted',
        appLock: !!row.appLock,
        lastConfessionMarkedAt: row.lastConfessionMarkedAt,
      };
    },

    save: ({ manualEstimate, ...rest }) =>
      upsert(sql, 'settings', {
        id: 1,
        ...rest,
        manualEstimate: manualEstimate && JSON.stringify(manualEstimate),
      }),
  };
}

export function entitlementRow(sql: Sql): SingleRow<Entitlement> {
  return {
    async get() {
      const row = await sql.first<Stored<Entitlement>>(
        'SELECT unlocked, productId, purchaseToken, verifiedAt, unfinishedSince FROM entitlement',
      );
      return row ? { ...row, unlocked: !!row.unlocked } : FREE_TIER;
    },

    save: (entitlement) => upsert(sql, 'entitlement', { id: 1, ...entitlement }),
  };
}
