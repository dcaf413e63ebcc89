import * as fc from 'fast-check';

import { selectNextText, selectOpenText } from '@/application/actions/mode';
import { selectCleanupFacts } from '@/application/selectors';
import { planCleanup, toggleStaying } from '@/domain/cleanup';
import { dayOf, HOUR, MINUTE, shiftDay } from '@/domain/day';

import { at, idle, slot, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';
import { Oracle } from './listOracle';

const some = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const which = fc.nat();
const typing = {
  screenfuls: fc.constantFrom(1, 1, 2, 3),
  emptiedFirst: fc.boolean(),
  ending: fc.constantFrom('save', 'save', 'keep', 'keep', 'empty'),
};
const filling = {
  changes: some(
    fc.oneof(which, fc.constantFrom('prayer', 'blank', 'blank', 'keep', -1, -1, -2)),
    4,
  ),
  corrects: fc.boolean(),
  saves: fc.boolean(),
};
const meanwhile = fc.record({ kind: fc.constantFrom('add', 'kill', 'lock'), ...typing });
const step = (kind, fields, weight) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('add', typing, 6),
    step('edit', { which, ...typing }, 4),
    step('mode', { between: some(fc.option(meanwhile, { freq: 2 }), 8), ...filling }, 3),
    step('form', { origin: fc.constantFrom('home', 'home', 'markAll'), ...filling }, 4),
    step('resume', { which, ...filling }, 3),
    step('wait', { hours: fc.constantFrom(1, 8, 24, 24) }, 2),
    step('kill', {}, 1),
    step('lock', {}, 1),
  ),
  { minLength: 25, maxLength: 50 },
);

const storedWords = () =>
  disk
    .query(
      `SELECT text FROM listItems WHERE status = 'active'
       UNION ALL SELECT form ->> 'text' FROM drafts WHERE kind = 'item'
         AND coalesce(recordId, '') NOT IN (SELECT id FROM listItems WHERE status = 'confessed')`,
    )
    .map(({ text }) => text)
    .sort();

async function play(actions, seen) {
  disk.format();
  jest.setSystemTime(at('2027-01-06T12:00'));
  let app = await startHeadless();
  await app.lock.setEnabled(true);
  const oracle = new Oracle();
  const waitingForms = [];
  let written = 0;

  const nth = (list, n) => list[n % list.length];
  const pass = (ms) => jest.setSystemTime(Date.now() + ms);

  /** The words end with the number of screenfuls that they take. */
  async function typeInto(place, { screenfuls, emptiedFirst, ending }) {
    const id = place.recordId ?? place.id;
    function type(text) {
      pass(1000);
      app.drafts.write(place, text && { text, promptId: null });
      oracle.type(id, text);
    }
    const words = `words-${written++}-${screenfuls}`;
    if (emptiedFirst) [`words-${written++}-1`, null].forEach(type);
    type(words);
    if (ending === 'empty') type(null);
    if (ending !== 'save') return;
    await app.list.save(place, { text: words, promptId: null });
    oracle.save(id);
  }

  function openForm(origin) {
    const form = app.confession.begin(origin);
    return { place: slot('confession'), form, known: oracle.openForm(origin !== 'home', form.day) };
  }

  /** As the editor does, it keeps no draft of a form that is as it opened. */
  async function fillIn({ place, form: first, known }, opening, { changes, corrects, saves }) {
    let form = first;
    for (const change of changes) {
      const row = nth(planCleanup(form, selectCleanupFacts(app.state())), change);
      if (change === 'prayer') form = { ...form, prayers: { hailMary: 1 } };
      else if (change === 'blank') form = { ...form, prayers: {} };
      else if (change === 'keep') form = { ...form, cleanup: 'keep' };
      else if (change < 0) form = { ...form, day: shiftDay(dayOf(Date.now()), change) };
      else if (row) {
        oracle.choose(known, row.id, !!row.stays);
        form = { ...form, ...toggleStaying(form, row) };
      }
      pass(1000);
      app.drafts.write(place, JSON.stringify(form) === JSON.stringify(opening) ? null : form);
    }
    await idle();
    if (!saves) return place.id in app.state().drafts && waitingForms.push({ place, known });

    const last = app.state().settings.lastConfessionMarkedAt;
    const [rowsBefore, leftBefore] = [oracle.rows.size, [...oracle.left.keys()]];
    await app.confession.record(place, form, corrects && form.day < last);
    expect(oracle.record(known, form.day, storedWords())).toEqual([]);
    if (oracle.rows.size < rowsBefore) seen.add('a cleanup');
    if (leftBefore.some((id) => oracle.rows.has(id))) seen.add('a left item outlasting another');
    if (corrects && form.day < last) seen.add('a correction');
  }

  /** Plays the screen's part for the large button, and gives the words that were seen whole. */
  async function pressToTheClosingWords(between) {
    const whole = new Set();
    let screenfulsLeft = 0;
    for (let presses = 0; presses < 500; presses++) {
      const event = between[presses];
      if (event) await ACTIONS[event.kind](event);
      await idle();
      const to = screenfulsLeft > 0 && selectOpenText(app.state()) ? 'restOfRow' : 'row';
      if (to === 'row' && selectNextText(app.state()) === 'closingWords') return whole;
      if (to === 'row') await app.mode.openNext();
      const { id, text } = app.state().revealed;
      screenfulsLeft = (to === 'row' ? Number(text.at(-1)) : screenfulsLeft) - 1;
      if (screenfulsLeft === 0) whole.add(text);
      if (screenfulsLeft === 0) app.mode.noteReadWhole(id);
      seen.add(`${event?.kind ?? 'nothing'} before ${to}`);
    }
    throw new Error('The closing words never came');
  }

  const ACTIONS = {
    add: (action) => typeInto(slot('item'), action),

    async edit(action) {
      const id = nth([...oracle.rows.keys()], action.which);
      const draft = Object.values(app.state().drafts).find(
        (one) => id === (one.recordId ?? one.id),
      );
      const place = draft ? { ...slot('item', draft.recordId), id: draft.id } : slot('item', id);
      if (id) await typeInto(place, action);
    },

    async mode(action) {
      app.mode.setStage('mode');
      const whole = await pressToTheClosingWords(action.between);
      expect([...oracle.rows.keys()].map(oracle.latest).filter((one) => !whole.has(one))).toEqual(
        [],
      );
      app.reveal.mask();
      app.mode.setStage('afterConfession');
      await ACTIONS.form({ ...action, origin: 'mode' });
      app.mode.setStage(null);
    },

    form(action) {
      const opened = openForm(action.origin);
      return fillIn(opened, opened.form, action);
    },

    async resume(action) {
      const [waiting] = waitingForms.splice(action.which % waitingForms.length, 1);
      if (!waiting) return;
      const { form } = app.state().drafts[waiting.place.id];
      if (action.saves) seen.add('a draft saved');
      await fillIn({ ...waiting, form }, app.confession.begin('home'), action);
    },

    wait: ({ hours }) => ACTIONS.lock({ ms: hours * HOUR }),

    async kill() {
      await idle();
      await app.kill();
      app = await startHeadless();
    },

    lock({ ms = 3 * MINUTE }) {
      setAppState('background');
      pass(ms);
      setAppState('active');
    },
  };

  for (const action of actions) {
    pass(1000);
    await ACTIONS[action.kind](action);
    await idle();
    // At most 20 can be open, and these tests are not about that.
    for (const { id } of app.state().penances) await app.penance.remove(id);
    expect(storedWords()).toEqual(oracle.allWords());
  }
  await app.kill();
}

test('in any sequence, every word is shown, and none is erased that its form did not name', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps, (actions) => play(actions, seen)),
    { seed: 20270106, numRuns: 60, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...['add', 'kill', 'lock'].map((event) => `${event} before row`),
      'nothing before restOfRow',
      'a cleanup',
      'a correction',
      'a draft saved',
      'a left item outlasting another',
    ]),
  );
});
