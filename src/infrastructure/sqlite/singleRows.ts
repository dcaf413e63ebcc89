import type { SingleRow } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import { RETENTIONS } from '@/domain/retention';
import type { Settings } from '@/domain/settings';
import type { StoredPlace } from '@/domain/stepping';

import { upsert, type Sql } from './sql';
import { CHANGE_TIMES, MANUAL_ESTIMATE, parseStored } from './stored';

/** Eight bits, so that no single damaged one turns the lock off. */
const LOCK_ON = 255;

type Flag = 'onboardingDone' | 'historyEnabled' | 'appLock';
type Json = 'manualEstimate';
type Row = Omit<Settings, Flag | Json> & Record<Flag, number> & Record<Json, string | null>;

/** Every file is made with this row, so a missing one is in doubt too. */
function settingsIn(row: Partial<Row>): Settings {
  const { retention, appLock, lastConfessionMarkedAt: day } = row;
  const knowsRetention = !!retention && Object.hasOwn(RETENTIONS, retention);
  return {
    onboardingDone: row.onboardingDone !== 0,
    historyEnabled: !!row.historyEnabled,
    manualEstimate: parseStored(row.manualEstimate ?? null, MANUAL_ESTIMATE),
    retention: knowsRetention ? retention : 'untilDeleted',
    appLock: appLock === LOCK_ON,
    lastConfessionMarkedAt: day && isDay(day) ? day : null,
    inDoubt: !knowsRetention || (appLock !== 0 && appLock !== LOCK_ON),
  };
}

export function settingsRow(sql: Sql): SingleRow<Settings> {
  return {
    get: async () => settingsIn((await sql.first<Row>('SELECT * FROM settings')) ?? {}),

    save: ({ manualEstimate, appLock, inDoubt: _, ...rest }) =>
      upsert(sql, 'settings', {
        id: 1,
        ...rest,
        appLock: appLock ? LOCK_ON : 0,
        manualEstimate: manualEstimate && JSON.stringify(manualEstimate),
      }),
  };
}

export function modePlaceRow(sql: Sql): SingleRow<StoredPlace | null> {
  return {
    async get() {
      const row = await sql.first<Omit<StoredPlace, 'readRows'> & { readRows: string }>(
        'SELECT placeId AS rowId, readRows, at FROM modePlace',
      );
      return row && { ...row, readRows: parseStored(row.readRows, CHANGE_TIMES) ?? {} };
    },
    save: (place) =>
      place
        ? upsert(sql, 'modePlace', {
            id: 1,
            placeId: place.rowId,
            at: place.at,
            readRows: JSON.stringify(place.readRows),
          })
        : sql.script('DELETE FROM modePlace'),
  };
}
