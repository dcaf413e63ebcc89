import { useEffect, useState, type ReactElement } from 'react';

import { createApp, type Application } from '@/application/createApp';
import { createDeviceBilling } from '@/infrastructure/billing/deviceBilling';
import { deviceLock } from '@/infrastructure/device/deviceLock';
import { createExpoDevice } from '@/infrastructure/device/expoDevice';
import { systemClock } from '@/infrastructure/device/systemClock';
import { createDeviceReminders } from '@/infrastructure/reminders/deviceReminders';
import { createSqliteStorage } from '@/infrastructure/sqlite/sqliteStorage';
import { Shell } from '@/presentation/shell/Shell';

/** Where a module has a `.web` twin, Metro takes that one for the browser. */
function wire(): Application {
  return createApp({
    storage: createSqliteStorage(),
    reminders: createDeviceReminders(),
    billing: createDeviceBilling(),
    lock: deviceLock,
    device: createExpoDevice(),
    clock: systemClock,
  });
}

export function App(): ReactElement {
  const [app] = useState(wire);
  useEffect(() => app.lifecycle.start(), [app]);
  return <Shell app={app} />;
}
