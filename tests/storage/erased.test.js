import { DAY } from '@/domain/day';
import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import { dump, form, idle, startHeadless, slot } from '../support/headless';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';

const MARKER = 'MARKER-7f3a';
const WORDS = `${MARKER} `.repeat(20);

const itemId = (app) => app.state().active.at(-1).id;
const itemSlot = (app) => slot('item', itemId(app));
const penanceId = (app) => app.state().penances[0].id;
const onlyDraft = (app) => ({ id: Object.keys(app.state().drafts)[0], kind: 'penance' });
const entryId = () => dump().journalEntries[0].id;

const WRITE = {
  item: (app) => app.addItem(WORDS),
  penance: (app) => app.addPenance({ text: WORDS }),
  entry: (app) => app.addEntry(MARKER, WORDS.repeat(20)),
  draft: (app) => app.drafts.write(slot('penance'), form({ text: WORDS })),
  'unsaved edit': (app) => app.drafts.write(itemSlot(app), { text: WORDS, promptId: null }),
  'edit to a penance': (app) =>
    app
      .addPenance({ text: 'x' })
      .then(() => app.drafts.write(slot('penance', penanceId(app)), form({ text: WORDS }))),
  'edit to an entry': (app) =>
    app
      .addEntry('', 'x')
      .then(() => app.drafts.write(slot('entry', entryId()), { title: '', body: WORDS })),
  'unfinished item': (app) => app.drafts.write(slot('item'), { text: WORDS, promptId: null }),
};

function weekAway() {
  setAppState('background');
  jest.setSystemTime(Date.now() + 8 * DAY);
  setAppState('active');
}

const afterConfession = (cleanup) => (app) => app.confess('2027-01-06', cleanup);

test.each([
  ['item', 'an edit', (app) => app.list.save(itemSlot(app), { text: 'x', promptId: null })],
  ['item', 'a delete', (app) => app.list.remove(itemId(app))],
  ['item', 'After Confession', afterConfession('delete')],
  ['item', 'Mark all confessed', (app) => app.markAllConfessed()],
  ['item', 'the Final Review', (app) => app.list.finishReview([itemId(app)])],
  ['item', 'the sweep', (app) => afterConfession('keep')(app).then(weekAway)],
  [
    'penance',
    'an edit',
    (app) => app.penance.save(slot('penance', penanceId(app)), form({ text: 'x' })),
  ],
  ['penance', 'a delete', (app) => app.penance.remove(penanceId(app))],
  ['penance', 'the sweep', (app) => app.penance.mark(penanceId(app)).then(weekAway)],
  [
    'entry',
    'an edit',
    (app) => app.journal.save(slot('entry', entryId()), { title: '', body: 'x' }),
  ],
  ['entry', 'a delete', (app) => app.journal.remove(entryId())],
  ['draft', 'discarding', (app) => app.drafts.discard(onlyDraft(app).id)],
  ['draft', 'typing over it', (app) => app.drafts.write(onlyDraft(app), form({ text: 'x' }))],
  ['unsaved edit', 'deleting its item', (app) => app.list.remove(itemId(app))],
  ['unsaved edit', 'After Confession', afterConfession('delete')],
  ['edit to a penance', 'deleting it', (app) => app.penance.remove(penanceId(app))],
  ['edit to an entry', 'deleting it', (app) => app.journal.remove(entryId())],
  ['unfinished item', 'After Confession', afterConfession('delete')],
  ['unfinished item', 'the sweep', (app) => afterConfession('keep')(app).then(weekAway)],
  ...Object.keys(WRITE).map((what) => [
    what,
    'Delete everything',
    (app) => app.erase.everything('DELETE'),
  ]),
])('%s: its words are in no byte on disk after %s', async (what, _, erase) => {
  const app = await startHeadless();
  await app.unlock();
  for (let count = 0; count < 12; count++) await app.addItem('A neighbour');
  await WRITE[what](app);
  await idle();
  expect(disk.holds(MARKER)).toBe(true);

  await erase(app);
  await idle();
  expect(disk.holds(MARKER)).toBe(false);
  expect(JSON.stringify(app.state())).not.toContain(MARKER);
});

test('a deletion takes the drafts of its own record, and no others', async () => {
  const app = await startHeadless();
  await app.unlock();
  for (const what of ['item', 'unsaved edit', 'edit to a penance', 'edit to an entry', 'draft']) {
    await WRITE[what](app);
  }
  const left = () =>
    [dump().drafts, Object.values(app.state().drafts)].map((all) =>
      all.map(({ kind }) => kind).join(),
    );
  await app.list.remove(itemId(app));
  expect(left()).toEqual(Array(2).fill('penance,entry,penance'));
  await app.penance.remove(penanceId(app));
  expect(left()).toEqual(Array(2).fill('entry,penance'));
  await app.journal.remove(entryId());
  expect(left()).toEqual(['penance', 'penance']);
});

// The SQLite in these tests is newer than the phones', and does not leave their stale copies of
// rows. So this checks the layout that makes such copies harmless.
test('no words are ever on a b-tree page, which SQLite may copy and not wipe', async () => {
  const app = await startHeadless();
  await app.unlock();
  for (let length = 0; length < 280; length += 7) {
    const words = MARKER + 'x'.repeat(length);
    await app.addItem(words);
    await app.addEntry(MARKER, words.repeat(1 + (length % 9)));
    if (length < 140) await app.addPenance({ text: words });
    app.drafts.write(slot('item'), { text: words, promptId: null });
  }
  await idle();

  expect(disk.query('PRAGMA page_size')).toEqual([{ page_size: PAGE_BYTES }]);
  const [file] = Object.values(disk.files());
  const firstBytes = new Set();
  for (let start = 0; start < file.length; start += PAGE_BYTES) {
    if (file.subarray(start, start + PAGE_BYTES).includes(MARKER)) firstBytes.add(file[start]);
  }
  // A b-tree page opens with 2, 5, 10 or 13, and an overflow page with the top byte of a number.
  expect([...firstBytes]).toEqual([0]);
});
