import { DAY } from '@/domain/day';
import { PAGE_SIZE } from '@/infrastructure/sqlite/migrations';

import { dump, form, idle, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';
import { setAppState } from '../support/standIns/system';

const MARKER = 'MARKER-7f3a';
const WORDS = `${MARKER} `.repeat(20);

const itemId = (app) => app.state().active.at(-1).id;
const itemSlot = (app) => ({ kind: 'item', recordId: itemId(app) });
const penanceId = (app) => app.state().penances[0].id;
const entryId = () => dump().journalEntries[0].id;

const WRITE = {
  item: (app) => app.addItem(WORDS),
  penance: (app) => app.addPenance({ text: WORDS }),
  entry: (app) => app.addEntry(MARKER, WORDS.repeat(20)),
  draft: (app) => app.drafts.write({ kind: 'penance' }, form({ text: WORDS })),
  'unsaved edit': (app) => app.drafts.write(itemSlot(app), { text: WORDS, promptId: null }),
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
  ['item', 'Mark all confessed', (app) => app.list.markAllConfessed()],
  ['item', 'the Final Review', (app) => app.list.finishReview([itemId(app)])],
  ['item', 'the sweep', (app) => afterConfession('keep')(app).then(weekAway)],
  [
    'penance',
    'an edit',
    (app) => app.penance.save({ kind: 'penance', recordId: penanceId(app) }, form({ text: 'x' })),
  ],
  ['penance', 'a delete', (app) => app.penance.remove(penanceId(app))],
  ['penance', 'the sweep', (app) => app.penance.mark(penanceId(app)).then(weekAway)],
  [
    'entry',
    'an edit',
    (app) => app.journal.save({ kind: 'entry', recordId: entryId() }, { title: '', body: 'x' }),
  ],
  ['entry', 'a delete', (app) => app.journal.remove(entryId())],
  ['draft', 'discarding', (app) => app.drafts.discard({ kind: 'penance' })],
  ['draft', 'typing over it', (app) => app.drafts.write({ kind: 'penance' }, form({ text: 'x' }))],
  ['unsaved edit', 'deleting its item', (app) => app.list.remove(itemId(app))],
  ['unsaved edit', 'After Confession', afterConfession('delete')],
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
    app.drafts.write({ kind: 'item', promptId: `p${length}` }, { text: words, promptId: null });
  }
  await idle();

  expect(disk.query('PRAGMA page_size')).toEqual([{ page_size: PAGE_SIZE }]);
  const [file] = Object.values(disk.files());
  const firstBytes = new Set();
  for (let start = 0; start < file.length; start += PAGE_SIZE) {
    if (file.subarray(start, start + PAGE_SIZE).includes(MARKER)) firstBytes.add(file[start]);
  }
  // A b-tree page opens with 2, 5, 10 or 13, and an overflow page with the top byte of a number.
  expect([...firstBytes]).toEqual([0]);
});
