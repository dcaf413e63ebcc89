// The application over the real phone adapters, without its screens.
import { devicePorts } from '@/App';
import { createApp } from '@/application/createApp';
import { penanceForm } from '@/domain/penanceForm';

import { disk } from './standIns/sqlite';

export const idle = () => jest.advanceTimersByTimeAsync(0);

export const at = (local) => new Date(local).getTime();

export const form = (change) => ({ ...penanceForm(), ...change });

export async function startHeadless(ports = {}) {
  const app = createApp({ ...devicePorts(), ...ports });
  const stop = app.lifecycle.start();
  await idle();
  return {
    ...app,
    state: app.memory.getState,
    addItem: (text) => app.list.save({ kind: 'item' }, { text, promptId: null }),
    addPenance: (change) => app.penance.save({ kind: 'penance' }, form(change)),
    confess: (day, cleanup = 'delete', penance = form()) =>
      app.confession.record({ ...penance, day, cleanup }),
    addEntry: (title, body) => app.journal.save({ kind: 'entry' }, { title, body }),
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
