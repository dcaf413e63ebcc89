import * as fc from 'fast-check';

import { HOUR, MINUTE } from '@/domain/day';
import { penanceForm } from '@/domain/penanceForm';
import { momentAt } from '@/domain/reminderTime';
import { createDeviceReminders } from '@/infrastructure/reminders/deviceReminders';

import { at, idle, startHeadless, slot } from '../support/headless';
import { notifications, resetNotifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';

const MARKER = 'MARKER';
const ZONES = ['America/New_York', 'Europe/Rome', 'Asia/Kathmandu', 'Pacific/Auckland'];

const step = (kind, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true }),
});
const which = { which: fc.nat(), killed: fc.boolean() };
const minutesAhead = fc.option(fc.integer({ min: 5, max: 6 * 24 * 60 }));
const steps = fc.array(
  fc.oneof(
    step(
      'add',
      {
        ...which,
        days: fc.constantFrom(1, 2, 9),
        copies: fc.constantFrom(1, 1, 1, 9),
        minutesAhead,
      },
      4,
    ),
    step('edit', { ...which, minutesAhead, remind: fc.boolean() }, 2),
    step('mark', which, 3),
    step('undo', which),
    step('delete', which),
    step('permission', { to: fc.constantFrom('granted', 'granted', 'denied') }),
    step('wait', { hours: fc.integer({ min: 1, max: 100 }) }, 2),
    step('travel', { zone: fc.constantFrom(...ZONES) }),
    step('failing', { on: fc.boolean() }),
    step('foreground', {}),
  ),
  { minLength: 3, maxLength: 14, size: 'max' },
);

// The test's own account of what should be, worked out with plain dates and none of the app's rules.
const dayNumber = (date) => Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());

function wish(ahead) {
  const date = new Date(Math.ceil(Date.now() / MINUTE + ahead) * MINUTE);
  return { at: +date, from: dayNumber(date), clock: [date.getHours(), date.getMinutes(), 0, 0] };
}

function expectedTimes(model) {
  if (notifications.permission !== 'granted') return [];
  const open = model.filter(({ marks, days, reminder }) => reminder && marks < days);
  const single = open.filter(({ days }) => days === 1).map(({ reminder }) => reminder.at);
  const daily = [];
  for (const { reminder, markedOn } of open.filter(({ days }) => days > 1)) {
    for (let offset = 0; offset < 10; offset++) {
      const now = new Date();
      const date = new Date(
        now.getFullYear(),
        now.getMonth(),
        now.getDate() + offset,
        ...reminder.clock,
      );
      const wanted = dayNumber(date) >= reminder.from && dayNumber(date) !== markedOn;
      if (wanted && date - now <= 7 * 24 * HOUR) daily.push(+date);
    }
  }
  return [...single, ...daily.sort()]
    .filter((time) => time > Date.now())
    .slice(0, 60)
    .sort();
}

async function play(sequence, seen) {
  global.setTimeZone(ZONES[0]);
  jest.setSystemTime(at('2027-03-09T12:00'));
  disk.format();
  resetNotifications();
  notifications.permission = 'granted';

  let dying = false;
  const real = createDeviceReminders();
  const reminders = { ...real, list: () => (dying ? new Promise(() => {}) : real.list()) };
  let app = await startHeadless({ reminders });
  await app.unlock();
  let model = [];
  let count = 0;
  const isOpen = ({ marks, days }) => marks < days;
  const stored = ({ text }) => app.state().penances.find((penance) => penance.text === text);
  const allowed = () => notifications.permission === 'granted';

  async function foreground() {
    setAppState('background');
    setAppState('active');
    await idle();
    model = model.filter(isOpen);
    expect(
      app
        .state()
        .penances.map(({ text }) => text)
        .sort(),
    ).toEqual(model.map(({ text }) => text).sort());
    if (!notifications.failing) expect(notifications.times()).toEqual(expectedTimes(model));
  }

  const ACTIONS = {
    async add({ days, copies, minutesAhead: ahead }) {
      for (let copy = 0; copy < copies && model.length < 20; copy++) {
        const text = `${MARKER}${count++}`;
        const reminder = ahead && wish(ahead);
        await app.addPenance({
          text,
          days,
          remind: !!ahead,
          newTime: ahead && momentAt(reminder.at),
        });
        model.push({ text, days, marks: 0, reminder: allowed() ? reminder : null });
      }
    },
    async edit({ minutesAhead: ahead, remind }, target) {
      if (!target || !isOpen(target)) return;
      const penance = stored(target);
      const reminder = remind && ahead && wish(ahead);
      target.text = `${MARKER}${count++}`;
      const newTime = reminder ? momentAt(reminder.at) : null;
      await app.penance.save(slot('penance', penance.id), {
        ...penanceForm(penance),
        text: target.text,
        remind,
        newTime,
      });
      if (!remind) target.reminder = null;
      else if (reminder && allowed()) target.reminder = reminder;
    },
    async mark(_, target) {
      if (!target) return;
      await app.penance.mark(stored(target).id);
      if (!isOpen(target) || target.markedOn === dayNumber(new Date())) return;
      Object.assign(target, { marks: target.marks + 1, markedOn: dayNumber(new Date()) });
    },
    async undo(_, target) {
      if (!target) return;
      await app.penance.undoMark(stored(target).id);
      if (target.markedOn) Object.assign(target, { marks: target.marks - 1, markedOn: null });
    },
    async delete(_, target) {
      if (!target) return;
      await app.penance.remove(stored(target).id);
      model = model.filter((other) => other !== target);
    },
    permission: ({ to }) => (notifications.permission = to),
    async wait({ hours }) {
      jest.setSystemTime(Date.now() + hours * HOUR);
      await notifications.deliverDue();
    },
    travel: ({ zone }) => global.setTimeZone(zone),
    failing: ({ on }) => (notifications.failing = on),
    foreground,
  };

  for (const action of sequence) {
    dying = !!action.killed;
    await ACTIONS[action.kind](action, model[action.which % model.length]);
    await idle();
    if (dying) {
      await app.kill();
      notifications.forceStop();
      dying = false;
      app = await startHeadless({ reminders });
      model = model.filter(isOpen);
    }
    expect(notifications.pending.size).toBeLessThanOrEqual(60);
  }

  notifications.failing = false;
  await foreground();
  expect([...notifications.pending.keys()].filter((id) => !notifications.alarms.has(id))).toEqual(
    [],
  );
  expect(JSON.stringify(notifications.everScheduled)).not.toContain(MARKER);
  seen.add(notifications.pending.size);
  await app.kill();
}

test('after any 1,000 sequences of events, the pending reminders are exactly the right ones', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps, (sequence) => play(sequence, seen)),
    { seed: 20270106, numRuns: 1000 },
  );
  expect([...seen]).toEqual(expect.arrayContaining([0, 1, 7, 60]));
});
