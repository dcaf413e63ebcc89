import * as fc from 'fast-check';

import { RETENTIONS } from '@/domain/retention';

import { dump, idle, startHeadless, slot } from '../support/headless';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';

const SEEDED = { seed: 20270106, numRuns: 150 };

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'\0\n\r\t \'"\\%;?$é\u0301\u200d\u202e\ufeff🙏'),
);
const textUpTo = (maxLength) =>
  fc
    .string({ unit: character, maxLength, size: 'max' })
    .filter((text) =>
      /[\p{L}\p{N}\p{P}🙏]/u.test(text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')),
    );
const tidied = (text) => text.split('\0').join('').trim();

test('any text within the limits comes back unchanged, but for trimming and NULs', async () => {
  const texts = fc.tuple(...[500, 300, 80, 5000].map(textUpTo));
  const sql = `'); DROP TABLE listItems; --`;
  await fc.assert(
    fc.asyncProperty(texts, async (written) => {
      disk.format();
      const first = await startHeadless();
      await first.unlock();
      await first.addItem(written[0]);
      await first.addPenance({ text: written[1] });
      await first.addEntry(written[2], written[3]);
      first.drafts.write(slot('item'), { text: written[0], promptId: null });
      await idle();
      await first.kill();

      const app = await startHeadless();
      await app.journal.load();
      const { active, penances, journal, drafts } = app.state();
      const { text } = await app.list.read(active[0].id);
      const { title, body } = await app.journal.read(journal.rows[0].id);
      expect([text, penances[0].text, title, body]).toEqual(written.map(tidied));
      expect(Object.values(drafts)[0].form.text).toBe(written[0]);
      await app.kill();
    }),
    { ...SEEDED, numRuns: 60, examples: [[[sql, sql, '007', '1e3']]] },
  );
});

test('the sweep never removes an active item or an open penance, wherever the clock is set', async () => {
  const clock = fc.integer({ min: 0, max: Date.UTC(2200, 0) });
  const retention = fc.constantFrom(...Object.keys(RETENTIONS));
  await fc.assert(
    fc.asyncProperty(
      retention,
      clock,
      fc.array(clock, { minLength: 1, maxLength: 3 }),
      async (setting, written, jumps) => {
        disk.format();
        jest.setSystemTime(written);
        const app = await startHeadless();
        await app.unlock();
        await app.settings.setRetention(setting);
        await app.addItem('Confessed');
        await app.markAllConfessed();
        await app.addItem('Active');
        for (const days of [1, 3]) {
          await app.addPenance({ text: days === 1 ? 'Done' : 'Open', days });
          await app.penance.mark(app.state().penances[0].id);
        }
        for (const now of jumps) {
          setAppState('background');
          jest.setSystemTime(now);
          setAppState('active');
          await idle();
        }

        const { days } = RETENTIONS[setting];
        const kept = days > 0 && Math.max(...jumps) - written <= days * 86_400_000;
        const { listItems, penances } = dump();
        expect(listItems.map(({ text }) => text)).toEqual(
          kept ? ['Confessed', 'Active'] : ['Active'],
        );
        expect(penances.map(({ text }) => text)).toContain('Open');
        await app.kill();
      },
    ),
    SEEDED,
  );
});

test('after any moves and deletes, the stored order is the order on screen', async () => {
  const change = fc.tuple(fc.nat(7), fc.option(fc.nat(7)));
  await fc.assert(
    fc.asyncProperty(fc.array(change), async (changes) => {
      disk.format();
      const app = await startHeadless();
      for (let count = 0; count < 8; count++) await app.addItem('Words');
      for (const [from, to] of changes) {
        const id = app.state().active[from]?.id;
        if (id) await (to === null ? app.list.remove(id) : app.list.move(id, to));
      }
      await app.kill();
      const next = await startHeadless();
      expect(next.state().active).toEqual(app.state().active);
      await next.kill();
    }),
    { ...SEEDED, numRuns: 50 },
  );
});
