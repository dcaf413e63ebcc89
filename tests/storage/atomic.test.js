import fs from 'node:fs';
import path from 'node:path';

import { DAY, HOUR } from '@/domain/day';
import { planReminders } from '@/domain/reminderPlan';
import { momentAt } from '@/domain/reminderTime';
import { createExpoDevice } from '@/infrastructure/device/expoDevice';
import { MIGRATIONS } from '@/infrastructure/sqlite/migrations';

import { dump, form, idle, seed, startHeadless, slot } from '../support/headless';
import { notifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';

const reminded = (text) => form({ text, remind: true, newTime: momentAt(Date.now() + 20 * DAY) });

async function fill(app) {
  notifications.permission = 'granted';
  await app.unlock();
  await app.history.changeDates({ historyEnabled: true });
  await app.addItem('Kept');
  await app.confess('2027-01-06', 'keep', reminded('First penance'));
  await app.addPenance({ text: 'Second penance' });
  for (const words of ['a', 'b', 'c']) await app.addItem(words);
  await app.addEntry('Title', 'Body');
  app.drafts.write(slot('confession'), { ...app.confession.begin('home'), text: 'Draft' });
}

const OPERATIONS = {
  'After Confession, deleting': (app) => app.confess('2027-01-07', 'delete', reminded('New')),
  'After Confession, keeping': (app) => app.confess('2027-01-07', 'keep', reminded('New')),
  'turning history off and clearing it': (app) =>
    app.history.changeDates({ historyEnabled: false, erase: 'all' }),
  'correcting the date': (app) => app.history.correctLastConfession('2027-01-04'),
  reorder: (app) => app.list.move(app.state().active[0].id, 2),
  'the sweep'() {
    jest.setSystemTime(Date.now() + 8 * DAY);
    setAppState('background');
    setAppState('active');
  },
};

/** Fails statement number `failAt`. With `power` the device dies there, and nothing more runs. */
function inject(failAt, fault) {
  const progress = { statements: 0 };
  disk.beforeStatement = () => {
    if (progress.statements++ !== failAt) return;
    if (fault === 'power') disk.crash();
    throw new Error('disk I/O error');
  };
  return progress;
}

describe.each(['error', 'power'])('a failure (%s) at each statement', (fault) => {
  test.each(Object.keys(OPERATIONS))('%s is wholly done or not at all', async (name) => {
    await seed(fill);
    const files = disk.files();
    const start = Date.now() + 30 * HOUR;

    async function run(failAt) {
      disk.format();
      Object.entries(files).forEach(([file, bytes]) =>
        fs.writeFileSync(path.join(disk.folder, file), bytes),
      );
      jest.setSystemTime(start);
      let ids = 0;
      const app = await startHeadless({
        device: { ...createExpoDevice(), newId: () => `id${ids++}` },
      });
      await app.penance.mark(app.state().penances[0].id);
      const before = dump();
      const { active, confessed, penances, settings } = app.state();

      const progress = inject(failAt, fault);
      await Promise.allSettled([OPERATIONS[name](app)]);
      await idle();
      if (failAt >= 0) expect(app.state()).toMatchObject({ active, confessed, penances, settings });
      await app.kill();
      disk.beforeStatement = null;
      const after = dump();

      const next = await startHeadless();
      const { upcoming } = planReminders(next.state().penances, Date.now());
      expect([...notifications.pending.keys()].sort()).toEqual(upcoming.map(({ id }) => id).sort());
      await next.kill();
      return { before, after, ...progress };
    }

    const whole = await run(-1);
    expect(whole.after).not.toEqual(whole.before);
    expect(whole.statements).toBeGreaterThan(2);
    for (let failAt = 0; failAt < whole.statements; failAt++) {
      const { before, after } = await run(failAt);
      expect(after).toEqual(before);
    }
  });

  test('each migration is wholly done or not at all, and the next launch finishes it', async () => {
    const schema = () => disk.query('SELECT sql FROM sqlite_schema');
    const versions = new Map();
    const progress = inject(-1);
    await (await startHeadless()).kill();
    const final = schema();

    for (let failAt = 0; failAt < progress.statements; failAt++) {
      disk.format();
      inject(failAt, fault);
      const app = await startHeadless();
      await app.kill();
      disk.beforeStatement = null;
      const [{ user_version: version }] = disk.query('PRAGMA user_version');
      if (!versions.has(version)) versions.set(version, schema());
      expect(schema()).toEqual(versions.get(version));

      await (await startHeadless()).kill();
      expect(schema()).toEqual(final);
    }
    expect(versions.get(0)).toEqual([]);
    expect(versions.size).toBe(MIGRATIONS.length + 1);
  });
});
