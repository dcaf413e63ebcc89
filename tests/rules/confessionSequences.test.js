import * as fc from 'fast-check';

import { selectNextText, selectOpenText } from '@/application/actions/mode';
import { selectCleanupFacts } from '@/application/selectors';
import { planCleanup } from '@/domain/cleanup';
import { dayOf, HOUR, MINUTE, shiftDay } from '@/domain/day';

import { at, dump, idle, slot, startHeadless } from '../support/headless';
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
  changes: some(fc.oneof(which, fc.constantFrom('prayer', 'blank', 'keep', 'untick', -1, -2)), 4),
  continuesDraft: fc.boolean(),
  outcome: fc.constantFrom('save', 'save', 'kill', 'leave'),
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
    step(
      'mode',
      {
        between: some(fc.option(meanwhile, { freq: 2 }), 8),
        reads: fc.boolean(),
        addsLast: fc.option(fc.record(typing), { freq: 2 }),
        ...filling,
      },
      5,
    ),
    step('form', { origin: fc.constantFrom('home', 'home', 'markAll'), ...filling }, 4),
    step('correct', { days: fc.constantFrom(-2, -1, 1, 2) }, 1),
    step('wait', { hours: fc.constantFrom(1, 8, 24, 24) }, 4),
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
  let known;
  let written = 0;

  const nth = (list, n) => list[n % list.length];
  const pass = (ms) => jest.setSystemTime(Date.now() + ms);

  /** The words end with the number of screenfuls that they take. */
  async function typeInto(place, { screenfuls, emptiedFirst, ending }) {
    const id = place.recordId ?? place.id;
    const today = dayOf(Date.now());
    const addedInModeOn = app.state().darkStage === 'mode' ? today : oracle.addedInModeOn.get(id);
    oracle.addedInModeOn.set(id, addedInModeOn);
    function type(text) {
      pass(10);
      app.drafts.write(place, text && { text, promptId: null, addedInModeOn });
      oracle.type(id, text, today);
    }
    const words = `words-${written++}-${screenfuls}`;
    if (emptiedFirst) [`words-${written++}-1`, null].forEach(type);
    type(words);
    if (ending === 'empty') type(null);
    if (ending !== 'save') return;
    await app.list.save(place, { text: words, promptId: null, addedInModeOn });
    oracle.save(id);
  }

  /** Plays the screen's part for a row's box, and gives the form after it. */
  async function toggle(form, number) {
    const row = nth(planCleanup(form, selectCleanupFacts(app.state())), number);
    if (!row) return form;
    oracle.toggle(known, row.id, form.day, !!row.reasonToStay);
    const { [row.id]: _, ...chosenToCover } = form.chosenToCover;
    if ([null, 'leftForNextTime'].includes(row.reasonToStay)) {
      await app.list.leaveForNextTime(row.id, !row.reasonToStay);
    } else chosenToCover[row.id] = row.changedAt;
    return { ...form, chosenToCover };
  }

  async function fillIn({ origin, changes, continuesDraft, outcome }, shownWhole = []) {
    await idle();
    const blank = app.confession.begin(origin);
    let [place, form] = [slot('confession', 'confession'), blank];
    const draft = Object.values(app.state().drafts).find(({ kind }) => kind === 'confession');
    if (draft && continuesDraft) [place, form] = [{ ...place, id: draft.id }, draft.form];
    else known = oracle.openForm(origin === 'markAll' ? oracle.allWords() : shownWhole, blank.day);
    if (draft && !continuesDraft) await app.drafts.discard(draft.id);
    if (draft) seen.add(continuesDraft ? 'a draft continued' : 'a draft discarded');

    for (const change of changes) {
      if (change === 'prayer') form = { ...form, prayers: { hailMary: 1 } };
      else if (change === 'blank') form = { ...form, prayers: {} };
      else if (change === 'keep') form = { ...form, cleanup: 'keep' };
      else if (change === 'untick') form = await toggle(await toggle(form, 0), 0);
      else if (change < 0) form = { ...form, day: shiftDay(blank.day, change) };
      else form = await toggle(form, change);
      // As the editor does, it keeps no draft of a form that is as it opened.
      app.drafts.write(place, JSON.stringify(form) === JSON.stringify(blank) ? null : form);
    }
    if (outcome === 'kill') await ACTIONS.kill();
    if (outcome !== 'save') return;
    await app.confession.record(place, form);
    for (const fate of oracle.record(known, form.day, blank.day)) seen.add(fate);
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
      const whole = action.reads ? [...(await pressToTheClosingWords(action.between))] : [];
      if (action.reads)
        expect(whole.sort()).toEqual([...oracle.rows.keys()].map(oracle.latest).sort());
      app.reveal.mask();
      if (action.addsLast) await ACTIONS.add(action.addsLast);
      app.mode.setStage('afterConfession');
      await fillIn({ ...action, origin: 'mode' }, whole);
      app.mode.setStage(null);
    },

    form: (action) => fillIn(action),

    async correct({ days }) {
      const day = oracle.lastConfession && shiftDay(oracle.lastConfession, days);
      if (!day || day > dayOf(Date.now())) return;
      const { listItems, itemMarks, drafts } = dump();
      await app.history.correctLastConfession(day);
      expect(dump()).toMatchObject({ listItems, itemMarks, drafts });
      oracle.lastConfession = day;
      seen.add(days < 0 ? 'corrected to earlier' : 'corrected to later');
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
  // The first of two ordinary confessions honours any tick, and the second leaves nothing.
  for (let times = 0; times < 2; times++) {
    pass(24 * HOUR);
    await app.confess(dayOf(Date.now()));
  }
  expect([storedWords(), dump().itemMarks]).toEqual([[], []]);
  await app.kill();
}

test('in any sequence, every word is shown, and just what was confessed is erased', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps, (actions) => play(actions, seen)),
    { seed: 20270106, numRuns: 60, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...['add', 'kill', 'lock'].map((event) => `${event} before row`),
      'nothing before restOfRow',
      'a draft continued',
      'a draft discarded',
      'corrected to earlier',
      'corrected to later',
      ...['chosen', 'said', 'ordinary'].map((why) => `goes: ${why}`),
      ...[
        'marked',
        'not in the form',
        'no new confession',
        'added in the mode',
        'written later',
      ].map((why) => `stays: ${why}`),
    ]),
  );
});
