import type { SingleRow } from '@/application/ports/storage';
import { FREE_TIER, type Entitlement } from '@/domain/entitlement';
import { RETENTIONS } from '@/domain/retention';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { StoredPlace } from '@/domain/stepping';

import { upsert, type Sql } from './sql';
import { DAYS_BY_ID, MANUAL_ESTIMATE, parseStored } from './stored';

/** SQLite gives booleans back as 0 and 1. */
type Stored<T> = { [K in keyof T]: T[K] extends boolean ? number : T[K] };

export function settingsRow(sql: Sql): SingleRow<Settings> {
  type Json = 'manualEstimate' | 'leftOn';
  type Row = Stored<Omit<Settings, Json>> & Record<Json, string | null>;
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
        leftOn: parseStored(row.leftOn, DAYS_BY_ID) ?? {},
      };
    },

    save: ({ manualEstimate, leftOn, ...rest }) =>
      upsert(sql, 'settings', {
        id: 1,
        ...rest,
        manualEstimate: manualEstimate && JSON.stringify(manualEstimate),
        leftOn: JSON.stringify(leftOn),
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

export function modePlaceRow(sql: Sql): SingleRow<StoredPlace | null> {
  return {
    get: () => sql.first('SELECT placeId AS rowId, at FROM modePlace'),
    save: (place) =>
      place
        ? upsert(sql, 'modePlace', { id: 1, placeId: place.rowId, at: place.at })
        : sql.script('DELETE FROM modePlace'),
  };
}
