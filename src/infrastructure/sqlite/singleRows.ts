import type { SingleRow } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import { RETENTIONS } from '@/domain/retention';
import type { Settings } from '@/domain/settings';
import type { StoredPlace } from '@/domain/stepping';

import { upsert, type Sql } from './sql';
import { DAYS_BY_ID, MANUAL_ESTIMATE, parseStored } from './stored';

/** Eight bits, so that no single damaged one turns the lock off. */
const LOCK_ON = 255;

type Flag = 'onboardingDone' | 'historyEnabled' | 'appLock';
type Json = 'manualEstimate' | 'leftOn';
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
    leftOn: parseStored(row.leftOn ?? null, DAYS_BY_ID) ?? {},
    inDoubt: !knowsRetention || (appLock !== 0 && appLock !== LOCK_ON),
  };
}

export function settingsRow(sql: Sql): SingleRow<Settings> {
  return {
    get: async () => settingsIn((await sql.first<Row>('SELECT * FROM settings')) ?? {}),

    save: ({ manualEstimate, leftOn, appLock, inDoubt: _, ...rest }) =>
      upsert(sql, 'settings', {
        id: 1,
        ...rest,
        appLock: appLock ? LOCK_ON : 0,
        manualEstimate: manualEstimate && JSON.stringify(manualEstimate),
        leftOn: JSON.stringify(leftOn),
      }),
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
