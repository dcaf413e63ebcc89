// The drafts that format 2 could hold, each made in a scratch copy of its fixture.
import fs from 'node:fs';
import path from 'node:path';

import { selectCleanupFacts, selectListRows } from '@/application/selectors';
import { planCleanup } from '@/domain/cleanup';
import { MINUTE } from '@/domain/day';

import { form, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

const NOON = Date.parse('2027-01-06T12:00-05:00');
let item, entry;

function addDraft(id, kind, recordId, minutes, form) {
  const time = NOON + minutes * MINUTE;
  disk.query(
    `INSERT INTO drafts (id, kind, recordId, begunAt, changedAt, changedOn, form)
     VALUES (?, ?, ?, ?, ?, '2027-01-06', ?)`,
    [id, kind, recordId, time, time, JSON.stringify(form)],
  );
}

const itemDraft = (id, recordId, minutes, text = id) =>
  addDraft(id, 'item', recordId, minutes, { text, promptId: null });

beforeEach(() => {
  fs.copyFileSync(path.join(__dirname, 'released/format-2.db'), disk.file);
  disk.query('DELETE FROM drafts');
  for (const table of ['listItems', 'journalEntries']) {
    disk.query(`UPDATE ${table} SET updatedAt = ?`, NOON);
  }
  [{ id: item }] = disk.query(`SELECT id FROM listItems WHERE status = 'active'`);
  [{ id: entry }] = disk.query('SELECT id FROM journalEntries');
});

async function recordsOfDrafts() {
  const { drafts } = (await startHeadless()).state();
  return Object.values(drafts).map(({ id, recordId }) => [id, recordId]);
}

test('of two drafts of one record the later stays its own, and the other becomes a new one', async () => {
  itemDraft('later', item, 9);
  itemDraft('earlier', item, 5);
  for (const id of ['first', 'second']) addDraft(id, 'entry', entry, 5, { title: '', body: id });
  expect(await recordsOfDrafts()).toEqual([
    ['later', item],
    ['earlier', undefined],
    ['first', undefined],
    ['second', entry],
  ]);
});

test('so does a draft that is older than what was saved since', async () => {
  itemDraft('item', item, -5);
  addDraft('entry', 'entry', entry, -5, { title: '', body: 'Old' });
  expect(await recordsOfDrafts()).toEqual([
    ['item', undefined],
    ['entry', undefined],
  ]);
});

test('unfinished items come last in the order begun, and a blank one is not kept', async () => {
  itemDraft('one', null, 9);
  itemDraft('blank', null, 1, ' \u200b');
  itemDraft('two', null, 5);
  const rows = selectListRows((await startHeadless()).state());
  expect(rows.map(({ id }) => id)).toEqual([item, 'one', 'two']);
});

test.each([
  ['nothing', () => {}, ['before', 'item']],
  ['an edit to the item', () => itemDraft('edit', item, 20), ['before']],
])('with %s since, After Confession covers what it did', async (_, since, covered) => {
  const day = '2027-01-06';
  const choices = { cleanup: 'delete', coversAllOn: day, chosenToStay: [], chosenToCover: {} };
  itemDraft('before', null, 5);
  addDraft('form', 'confession', null, 10, form({ day, ...choices }));
  itemDraft('after', null, 15);
  since();
  disk.query('UPDATE settings SET lastConfessionMarkedAt = NULL, historyEnabled = 0');
  const state = (await startHeadless()).state();
  const plan = planCleanup(state.drafts.form.form, selectCleanupFacts(state));
  const names = plan
    .filter((row) => !row.reasonToStay)
    .map(({ id }) => (id === item ? 'item' : id));
  expect(names.sort()).toEqual(covered);
});
