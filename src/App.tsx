import type { ReactElement } from 'react';

import { createApp } from '@/application/createApp';
import type { Ports } from '@/application/ports';
import { createDeviceBilling } from '@/infrastructure/billing/deviceBilling';
import { deviceLock } from '@/infrastructure/device/deviceLock';
import { createExpoDevice } from '@/infrastructure/device/expoDevice';
import { systemClock } from '@/infrastructure/device/systemClock';
import { createDeviceReminders } from '@/infrastructure/reminders/deviceReminders';
import { createSqliteStorage } from '@/infrastructure/sqlite/sqliteStorage';
import { Shell } from '@/presentation/shell/Shell';

/** Where a module has a `.web` twin, Metro takes that one for the browser. */
export function devicePorts(): Ports {
  return {
    storage: createSqliteStorage(),
    notifier: createDeviceReminders(),
    billing: createDeviceBilling(),
    lock: deviceLock,
    device: createExpoDevice(),
    clock: systemClock,
  };
}

/** Begins opening the database before anything is drawn. */
export function startApp(): { Root(): ReactElement; stop(): void } {
  const app = createApp(devicePorts());
  return { stop: app.lifecycle.start(), Root: () => <Shell app={app} /> };
}
