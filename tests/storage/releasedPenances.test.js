// The odd states that format 1 could hold, each made in a scratch copy of its fixture.
import { MINUTE } from '@/domain/day';
import { isOpen } from '@/domain/penance';

import { installFormat1 } from '../support/format1';
import { at, startHeadless } from '../support/headless';
import { notifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';

const UNMARKED = { marks: 0, lastMarkedOn: null };

async function upgraded(columns) {
  installFormat1(columns);
  disk.query(`DELETE FROM penances WHERE text = 'Once'`);
  const app = await startHeadless();
  await app.kill();
  return app.state().penances[0];
}

test.each([
  ['open, 3 of 9', { marks: 3 }, [null, null, '2027-01-06'], true],
  ['open, after an Undo', { marks: 2, lastMarkedOn: null }, [null, null], true],
  ['open, with as many marks as days', { days: 2, marks: 2 }, ['2027-01-06'], true],
  ['done, 1 of 9', { status: 'done' }, ['2027-01-06'], true],
  ['done, 2 of 2', { status: 'done', days: 2, marks: 2 }, [null, '2027-01-06'], false],
  ['done with no mark', { status: 'done', days: 1, ...UNMARKED }, [null], false],
  ['marked years ahead', { lastMarkedOn: '2031-01-06' }, [null], true],
])('%s', async (_, columns, marks, open) => {
  const penance = await upgraded(columns);
  expect([penance.daysDone, penance.markedOn, isOpen(penance)]).toEqual([
    marks.length,
    marks.at(-1),
    open,
  ]);
});

test('a done one has its ten minutes from the update, and then no trace is left', async () => {
  await upgraded({ status: 'done', days: 1 });
  expect(disk.holds('祈り')).toBe(true);
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  await startHeadless();
  expect(disk.holds('祈り')).toBe(false);
});

test('a mark made since midnight counts for the day that is still running', async () => {
  jest.setSystemTime(at('2027-01-07T01:00'));
  expect((await upgraded({ lastMarkedOn: '2027-01-07' })).markedOn).toBe('2027-01-06');
  expect(notifications.times()[0]).toBe(at('2027-01-07T20:00'));
});

test.each([
  ['2026-12-30', '20:00', '2027-01-06T20:00'],
  ['2027-01-07', '20:00', '2027-01-07T20:00'],
  ['2027-01-11', '20:00', '2027-01-11T20:00'],
  ['2031-01-06', '20:00', '2027-01-06T20:00'],
  ['2027-01-06', '01:30', '2027-01-07T01:30'],
  ['2027-01-11', '01:30', '2027-01-11T01:30'],
])('a daily reminder from %s at %s first comes at %s', async (reminderDay, reminderTime, first) => {
  await upgraded({ ...UNMARKED, reminderDay, reminderTime });
  expect([notifications.times()[0], notifications.pending.size]).toEqual([at(first), 9]);
});

test('updated while the clock was years ahead, it reminds once the clock is right', async () => {
  jest.setSystemTime(at('2031-01-06T12:00'));
  await upgraded({ reminderDay: '2031-01-06', lastMarkedOn: '2031-01-06' });
  jest.setSystemTime(at('2027-01-06T12:00'));
  await startHeadless();
  expect(notifications.times()[0]).toBe(at('2027-01-06T20:00'));
});
