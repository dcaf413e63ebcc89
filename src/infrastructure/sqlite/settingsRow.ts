import type { SettingsRow } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import { RETENTIONS } from '@/domain/retention';
import type { Choices, Settings } from '@/domain/settings';

import { columnsFor } from './columns';
import { upsert, type Sql } from './sql';
import { MANUAL_ESTIMATE, parseStored } from './stored';

/** Eight bits, so that no single damaged one turns the lock off. */
const LOCK_ON = 255;
/** Every file is made with this row. One that takes the place of a lost one is still in doubt. */
const UNKNOWN = { onboardingDone: 1, historyEnabled: 0, retention: '', appLock: 1 };

const COLUMNS = columnsFor<Choices>({
  onboardingDone: 'onboardingDone',
  historyEnabled: 'historyEnabled',
  manualEstimate: 'manualEstimate',
  retention: 'retention',
  appLock: 'appLock',
  lastConfessionMarkedAt: 'lastConfessionMarkedAt',
});

type Row = Pick<Choices, 'retention' | 'lastConfessionMarkedAt'> &
  Record<'onboardingDone' | 'historyEnabled' | 'appLock', number> & { manualEstimate: string };

function settingsIn(row: Partial<Row>): Settings {
  const { retention, appLock, lastConfessionMarkedAt: day } = row;
  const knowsRetention = !!retention && Object.hasOwn(RETENTIONS, retention);
  return {
    onboardingDone: row.onboardingDone !== 0,
    historyEnabled: !!row.historyEnabled,
    manualEstimate: parseStored(row.manualEstimate, MANUAL_ESTIMATE),
    retention: knowsRetention ? retention : 'untilDeleted',
    appLock: appLock === LOCK_ON,
    lastConfessionMarkedAt: day && isDay(day) ? day : null,
    inDoubt: !knowsRetention || (appLock !== 0 && appLock !== LOCK_ON),
  };
}

export function settingsRow(sql: Sql): SettingsRow {
  return {
    get: async () => settingsIn((await sql.first<Row>('SELECT * FROM settings')) ?? {}),

    change(choices) {
      const lock = 'appLock' in choices && { appLock: choices.appLock ? LOCK_ON : 0 };
      return upsert(sql, 'settings', { id: 1, ...COLUMNS.row(choices), ...lock }, UNKNOWN);
    },
  };
}
