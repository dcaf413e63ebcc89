import * as fc from 'fast-check';

import { MINUTE } from '@/domain/day';
import { dayToAskAbout } from '@/domain/penance';
import { penanceDay } from '@/domain/penanceDay';
import { Refusal } from '@/domain/refusal';
import { momentAt } from '@/domain/reminderTime';
import { createDeviceReminders } from '@/infrastructure/reminders/deviceReminders';

import { at, form, idle, slot, startHeadless } from '../support/headless';
import { notifications, resetNotifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';
import { clockAt, Model, runningDay, written } from './penanceModel';

const MARKER = 'MARKER';
const ZONES = ['America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

const step = (kind, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true }),
});
const which = { which: fc.nat(), killed: fc.constantFrom(false, false, false, true) };
const typed = {
  days: fc.constantFrom(1, 1, 1, 2, 2, 9, 9, 9, 9, 40),
  hasWords: fc.constantFrom(true, true, false),
  remind: fc.constantFrom(true, true, true, false),
  minutesAhead: fc.option(fc.integer({ min: 3, max: 3 * 24 * 60 }), { freq: 3 }),
};
const add = step(
  'add',
  { ...which, ...typed, copies: fc.constantFrom(...Array(11).fill(1), 11) },
  2,
);
const later = fc.oneof(
  add,
  step('edit', { ...which, ...typed }, 2),
  step('keepDraft', { ...which, ...typed }, 3),
  step('saveDraft', which, 3),
  step('mark', which, 6),
  step('finish', { ...which, daysAway: fc.nat(2), amen: fc.boolean() }, 5),
  step('answer', { ...which, yes: fc.boolean() }, 3),
  step('setCount', { ...which, done: fc.nat(9), undone: fc.boolean() }, 3),
  step('setCount', { ...which, done: fc.constant(40), undone: fc.boolean() }, 3),
  step('undo', which, 2),
  step('remove', which),
  step('wait', { minutes: fc.constantFrom(9, 10, 24 * 60, 5000) }, 2),
  step('waitUntil', { time: fc.constantFrom([23, 59], [0, 0], [0, 5], [2, 59], [3, 0]) }, 3),
  step('alarmDue', { minutesPast: fc.constantFrom(0, 2, 50) }, 3),
  step('travel', { zone: fc.constantFrom(...ZONES) }, 3),
  step('crossDateLine', { which: fc.nat() }, 2),
  step('permission', { allowed: fc.constantFrom(true, true, false) }),
  step('failing', { on: fc.boolean() }),
  step('foreground', {}, 2),
);
const sequences = fc.tuple(
  fc.constantFrom(...ZONES),
  fc.constantFrom(0, 45 * MINUTE),
  add.arbitrary,
  fc.array(later, { minLength: 10, maxLength: 30, size: 'max' }),
);

async function play([firstZone, lateBy, first, rest], seen) {
  global.setTimeZone(firstZone);
  // New York's clocks go forward two nights later.
  jest.setSystemTime(at('2027-03-12T12:00'));
  disk.format();
  resetNotifications();
  Object.assign(notifications, { permission: 'granted', lateBy });

  let dying = false;
  const real = createDeviceReminders();
  const notifier = { ...real, list: () => (dying ? new Promise(() => {}) : real.list()) };
  let app = await startHeadless({ notifier });
  await app.unlock();
  const model = new Model();
  let count = 0;

  /** Runs a change that the model has accepted or refused. */
  async function change(accepted, work) {
    if (accepted) await work;
    else await expect(work).rejects.toThrow(Refusal);
    await idle();
    if (accepted && !dying) model.sync();
    if (!accepted) seen.add('a refusal');
    return accepted;
  }

  function fillIn({ days, remind, minutesAhead, hasWords }, penance) {
    // The editor always gives a time to a reminder that it turns on.
    const ahead = remind && (minutesAhead ?? (penance.reminder ? null : 60));
    const instant = Date.now() + ahead * MINUTE;
    const shared = {
      text: hasWords ? `${MARKER}${count++}` : '',
      prayers: { hailMary: 1 },
      days,
      remind,
    };
    return {
      forModel: { ...shared, wish: ahead ? { at: instant, clock: clockAt(instant) } : null },
      forApp: form({ ...shared, newTime: ahead ? momentAt(instant) : null }),
    };
  }

  async function foreground() {
    setAppState('background');
    setAppState('active');
    model.sweep();
    await change(true);
  }

  async function moveClockTo(instant) {
    jest.setSystemTime(Math.max(Date.now(), instant));
    await notifications.deliverDue();
    model.deliver(lateBy);
  }

  const ACTIONS = {
    async add(action) {
      for (let copy = 0; copy < action.copies; copy++) {
        const place = slot('penance');
        const penance = {
          id: place.id,
          days: 1,
          text: '',
          done: 0,
          lastMark: 0,
          reminder: null,
        };
        const { forModel, forApp } = fillIn(action, penance);
        await change(model.save(penance, forModel), app.penance.save(place, forApp));
      }
    },
    async edit(action, penance) {
      const { forModel, forApp } = fillIn(action, penance);
      const saving = app.penance.save(slot('penance', penance.id), forApp);
      await change(model.save(penance, forModel), saving);
    },
    async keepDraft(action, penance) {
      await app.drafts.discard(penance.id);
      const { forModel, forApp } = fillIn(action, penance);
      penance.draft = { place: slot('penance', penance.id), forModel, done: penance.done };
      app.drafts.write(penance.draft.place, forApp);
    },
    async saveDraft() {
      const penance = model.penances.find(({ draft }) => draft);
      if (!penance) return;
      const { place, forModel, done } = penance.draft;
      if (done !== penance.done) seen.add('a draft saved after a mark');
      const saving = app.penance.save(place, app.state().drafts[place.id].form);
      if (await change(model.save(penance, forModel), saving)) penance.draft = null;
    },
    mark(_, penance) {
      if (model.offers(penance) === 'question') return;
      if (model.offers(penance) === 'mark' && new Date().getHours() < 3)
        seen.add('a mark after midnight');
      if (runningDay() < penance.lastMark) seen.add('a day before the last mark');
      model.mark(penance);
      return change(true, app.penance.mark(penance.id));
    },
    async finish({ daysAway, amen }, penance) {
      if (model.offers(penance) !== 'mark') return;
      const day = written((penance.reachedEnd = runningDay()));
      await app.penance.notePlace(penance.id, { day, said: {}, needsAnswer: true });
      if (amen && penance.text === '') model.mark(penance);
      if (amen) await change(true, app.penance.sayAmen(penance.id, day));
      if (daysAway) await ACTIONS.wait({ minutes: daysAway * 24 * 60 });
    },
    async answer({ yes }) {
      const penance = model.penances.find((one) => model.owed(one));
      if (!penance) return;
      const day = model.owed(penance);
      seen.add(yes ? 'a day asked about and marked' : 'a day asked about and left');
      if (yes) model.mark(penance, day);
      else penance.reachedEnd = null;
      if (yes) await change(true, app.penance.mark(penance.id, written(day)));
      else await app.penance.leaveUnmarked(penance.id);
    },
    async setCount({ done, undone }, penance) {
      if (penance.days === 1) return;
      if (model.owed(penance)) seen.add('a count that answers the question');
      model.setCount(penance, Math.min(done, penance.days));
      await change(true, app.penance.setDaysDone(penance.id, penance.done));
      if (undone && model.offers(penance) === 'undo') {
        seen.add(`Undo after ${done < penance.days ? 'a count' : 'finishing early'}`);
        await ACTIONS.undo(null, penance);
      }
    },
    undo: (_, penance) =>
      model.offers(penance) === 'undo' && change(model.undo(penance), app.penance.undo(penance.id)),
    remove(_, penance) {
      model.remove(penance);
      return change(true, app.penance.remove(penance.id));
    },
    wait: ({ minutes }) => moveClockTo(Date.now() + minutes * MINUTE),
    waitUntil({ time }) {
      const next = new Date();
      if (next.setHours(...time) <= Date.now()) next.setDate(next.getDate() + 1);
      return moveClockTo(+next);
    },
    async alarmDue({ minutesPast }) {
      await moveClockTo((model.summary().pending[0] ?? 0) + minutesPast * MINUTE);
      await foreground();
      if (model.alarms.some((alarm) => alarm.at <= Date.now() && !alarm.lost))
        seen.add('a late alarm');
    },
    travel({ zone }) {
      global.setTimeZone(zone);
      return foreground();
    },
    async crossDateLine(_, penance) {
      for (const zone of ZONES.slice(-2)) {
        await ACTIONS.travel({ zone });
        if (model.penances.includes(penance)) await ACTIONS.mark(null, penance);
      }
    },
    permission({ allowed }) {
      model.allowed = allowed;
      notifications.permission = allowed ? 'granted' : 'denied';
      return foreground();
    },
    failing: ({ on }) => (notifications.failing = model.failing = on),
    foreground,
  };

  for (const action of [first, ...rest]) {
    const penance = model.penances[action.which % model.penances.length];
    if ('which' in action && action.kind !== 'add' && !penance) continue;
    dying = !!action.killed;
    await ACTIONS[action.kind](action, penance);
    await idle();
    if (dying) {
      await app.kill();
      notifications.forceStop();
      model.forceStop();
      dying = false;
      app = await startHeadless({ notifier });
      model.sweep();
      model.sync();
    }
    expect({
      penances: app.state().penances.map((one) => {
        const draft = Object.values(app.state().drafts).find(({ recordId }) => recordId === one.id);
        if (draft && Date.now() - one.finish?.at > 10 * MINUTE)
          seen.add('a draft outlasting a finish');
        return [
          one.text,
          one.days,
          one.daysDone,
          dayToAskAbout(one, penanceDay(Date.now())),
          draft?.form.text,
        ];
      }),
      pending: notifications.times(),
      armed: notifications.alarms.size,
    }).toEqual(model.summary());
    seen.add(notifications.pending.size);
  }

  expect(JSON.stringify(notifications.everScheduled)).not.toContain(MARKER);
  await app.kill();
}

test('after every event of any sequence, the penances and pending reminders are the right ones', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(sequences, (sequence) => play(sequence, seen)),
    { seed: 20270106, numRuns: 70, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...[0, 1, 7, 9, 40, 60],
      'a refusal',
      'a late alarm',
      'a mark after midnight',
      'a draft saved after a mark',
      'a day before the last mark',
      'a day asked about and marked',
      'a day asked about and left',
      'a count that answers the question',
      'Undo after a count',
      'Undo after finishing early',
      'a draft outlasting a finish',
    ]),
  );
}, 300_000);
