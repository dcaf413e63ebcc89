// The application over the real phone adapters, without its screens.
import { randomUUID } from 'node:crypto';

import { devicePorts } from '@/App';
import { createApp } from '@/application/createApp';
import { penanceForm } from '@/domain/penanceForm';

import { disk } from './standIns/sqlite';

export const idle = () => jest.advanceTimersByTimeAsync(0);

export const at = (local) => new Date(local).getTime();

export const form = (change) => ({ ...penanceForm(), ...change });

/** A new visit to an editor, for a new record or for the one with this id. */
export const slot = (kind, recordId) => ({ id: randomUUID(), kind, ...(recordId && { recordId }) });

export async function startHeadless(ports = {}) {
  const app = createApp({ ...devicePorts(), ...ports });
  const stop = app.lifecycle.start();
  await idle();
  return {
    ...app,
    state: app.memory.getState,
    addItem: (text) => app.list.save(slot('item'), { text, promptId: null }),
    addPenance: (change) => app.penance.save(slot('penance'), form(change)),
    confess: (day, cleanup = 'delete', penance = form()) =>
      app.confession.record(slot('confession'), {
        ...app.confession.begin('home'),
        ...penance,
        day,
        cleanup,
      }),
    markAllConfessed: () =>
      app.confession.record(slot('confession'), app.confession.begin('markAll')),
    setEstimate: (value, unit) => app.settings.setEstimate(slot('estimate'), { value, unit }),
    addEntry: (title, body) => app.journal.save(slot('entry'), { title, body }),
    unlock: () =>
      app.purchase.saveReceipt({
        productId: 'lifetime_unlock',
        purchaseToken: 'token-1',
        acknowledged: true,
      }),
    async kill() {
      disk.crash();
      stop();
      await idle();
    },
  };
}

/** Leaves a phone that is past the first launch and holds whatever `fill` puts there. */
export async function seed(fill = async () => {}) {
  const now = Date.now();
  const app = await startHeadless();
  await app.settings.finishOnboarding();
  await fill(app);
  await idle();
  await app.kill();
  jest.setSystemTime(now);
}

/** Every row of every table. */
export function dump() {
  const tables = disk.query(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      disk.query(`SELECT * FROM ${name}`).map(({ spacer, ...row }) => row),
    ]),
  );
}
