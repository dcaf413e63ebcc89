// A damaged schema can point a table at another's page, or past the end of the file.
import { filled, flipBit, repairAgreeing } from '../support/damage';
import { dump, form, idle, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

const MAIN = 'quiet-prep.db';
const TITLE = 'Secret title';

/** The files, with a titled entry in the journal's first row. */
async function phone() {
  await filled();
  disk.query('UPDATE journalEntries SET title = ? WHERE rowid = 1', [TITLE]);
  return disk.files();
}

function pointAt(files, table, page) {
  const main = Buffer.from(files[MAIN]);
  // In the schema's row, that number is the byte before the statement.
  main[main.indexOf(`CREATE TABLE ${table}`) - 1] = page;
  disk.format({ ...files, [MAIN]: main });
}

const pageOf = (table) =>
  disk.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table])[0].rootpage;

const PAIRS = ['entitlement', 'settings', 'itemMarks', 'confessionDates'].flatMap((table) =>
  ['journalEntries', 'listItems', 'penances', 'drafts'].map((other) => [table, other]),
);

describe.each(PAIRS)('with %s on the page of %s', (table, other) => {
  let app;
  beforeEach(async () => {
    pointAt(await phone(), table, pageOf(other));
    app = await startHeadless();
  });

  test('a repair copies no words into the wrong table', async () => {
    await repairAgreeing(app);
    expect(JSON.stringify(disk.query(`SELECT * FROM ${table}`))).not.toContain('Secret');
    expect(app.state().entitlement.unlocked).toBe(true);
  });

  test('erasing leaves no words, and keeps the unlock', async () => {
    await app.erase.everything('DELETE');
    await app.lifecycle.open();
    expect([disk.holds('Secret'), app.state().entitlement.unlocked]).toEqual([false, true]);
  });
});

test.each(['modePlace', 'itemMarks', 'confessionDates', 'entitlement'])(
  'with %s past the end of the file, a repair keeps every word',
  async (table) => {
    const files = await phone();
    const { listItems, journalEntries, penances, drafts } = dump();
    pointAt(files, table, 127);
    const app = await startHeadless();
    expect(app.state().status).toBe('damaged');
    await repairAgreeing(app);
    expect(app.state().status).toBe('ready');
    expect(dump()).toMatchObject({ listItems, journalEntries, penances, drafts });
  },
);

test('what was typed while the file was damaged is stored as soon as it is repaired', async () => {
  flipBit((await filled()).files, MAIN, 35, 0);
  const app = await startHeadless();
  app.drafts.write({ id: 'typed', kind: 'penance' }, form({ text: 'Typed meanwhile' }));
  await idle();
  expect(disk.holds('Typed meanwhile')).toBe(false);
  await repairAgreeing(app);
  expect([disk.holds('Typed meanwhile'), app.state().draftProblems]).toEqual([true, {}]);
});
