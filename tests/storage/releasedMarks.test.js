// What format 3 could hold of After Confession, each made in a scratch copy of its fixture.
import fs from 'node:fs';
import path from 'node:path';

import { selectCleanupFacts } from '@/application/selectors';
import { planCleanup } from '@/domain/cleanup';

import { form, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

const IDS = ['plain', 'left', 'ticked', 'unticked', 'unreadable'];
const NOTED = Object.fromEntries(IDS.map((id) => [id, 1]));

function addDraft(id, changedAt, change) {
  const choices = {
    coversAllOn: '2027-01-05',
    unreadable: [],
    chosenToStay: [],
    chosenToCover: {},
  };
  const stored = form({
    day: '2027-01-05',
    cleanup: 'delete',
    noted: NOTED,
    ...choices,
    ...change,
  });
  disk.query(
    `INSERT INTO drafts (id, kind, position, changedAt, changedOn, form)
     VALUES (?, 'confession', 0, ?, '2027-01-05', ?)`,
    [id, changedAt, change ? JSON.stringify(stored) : '{'],
  );
}

beforeEach(() => {
  fs.copyFileSync(path.join(__dirname, 'released/format-3.db'), disk.file);
  for (const table of ['drafts', 'listItems']) disk.query(`DELETE FROM ${table}`);
  disk.query(`UPDATE settings SET lastConfessionMarkedAt = NULL, historyEnabled = 0,
              leftOn = '{"left":"2027-01-05","gone":"2027-01-05"}'`);
  for (const [position, id] of IDS.entries()) {
    disk.query(
      `INSERT INTO listItems (id, position, status, createdAt, updatedAt, updatedOn, text)
       VALUES (?1, ?2, 'active', 1, 1, ?3, ?1)`,
      [id, position, id === 'unticked' ? '2027-01-06' : '2027-01-01'],
    );
  }
});

test('what was left or ticked is still left, and the draft covers no more than it did', async () => {
  addDraft('older', 1, { chosenToStay: ['ticked'] });
  addDraft('newer', 2, { unreadable: ['unreadable'], chosenToCover: { left: 1, unticked: 1 } });
  const state = (await startHeadless()).state();
  expect(state.itemMarks).toEqual({
    left: { leftThrough: '2027-01-05' },
    ticked: { leftThrough: 'nextSave' },
  });
  const plan = planCleanup(state.drafts.newer.form, selectCleanupFacts(state));
  expect(plan.filter((row) => !row.reasonToStay)).toMatchObject([{ id: 'plain' }]);
});

test('of several drafts, the older ones’ prayers and words become penance drafts', async () => {
  addDraft('newest', 9, { text: 'Newest' });
  addDraft('words', 1, { text: 'Return it 🙏\n"soon"' });
  addDraft('prayers', 2, { prayers: { hailMary: 3 }, day: '' });
  addDraft('only a date', 3, { prayers: { hailMary: 0 } });
  addDraft('damaged', 10);
  const { drafts, hasDamagedDraft } = (await startHeadless()).state();
  expect(Object.values(drafts).map(({ kind, recordId }) => [kind, recordId])).toEqual([
    ['confession', 'confession'],
    ['penance', undefined],
    ['penance', undefined],
  ]);
  expect(drafts.words.form).toEqual(form({ text: 'Return it 🙏\n"soon"', givenOn: '2027-01-05' }));
  expect(drafts.prayers.form).toEqual(form({ prayers: { hailMary: 3 } }));
  expect(hasDamagedDraft).toBe(true);
});
