import fs from 'node:fs';

import { DAY, MINUTE } from '@/domain/day';

import { at, dump, seed, slot } from '../support/headless';
import {
  awayFor,
  controls,
  happen,
  holdDone,
  launch,
  launchUnlocked,
  launchWith,
  restart,
  revealedList,
  settle,
  tap,
  threeItems,
  title,
  type,
  valueOf,
  visibleText,
  wholeTree,
  write,
} from '../support/phone';
import { authentication } from '../support/standIns/authentication';
import { disk } from '../support/standIns/sqlite';

const WORDS = 'In your own words';

describe.each([
  ['penance', ['Penance', 'Add penance'], WORDS],
  ['entry', ['Journal', 'New entry'], 'Entry'],
])('a draft of a new %s, left for a month', (_, taps, field) => {
  beforeEach(async () => {
    await launchUnlocked((app) => app.addItem('Alpha'));
    await tap(...taps);
    await type(field, '4321');
    jest.setSystemTime(at('2027-02-06T12:00'));
    await restart();
    await tap(...taps);
  });

  test('is shown only when chosen, and then says what it is and from which day', async () => {
    expect(valueOf(field)).toBe('');
    expect(wholeTree()).not.toContain('4321');
    await tap('Open the draft');
    expect(valueOf(field)).toBe('4321');
    expect(visibleText()).toContain('This is a draft from January 6, 2027.');
  });

  test.each([[[]], [['Open the draft']]])('can be discarded after %j', async (first) => {
    await tap(...first, 'Discard the draft', 'Discard');
    expect(valueOf(field)).toBe('');
    expect(visibleText()).not.toContain('draft');
    expect(disk.holds('4321"')).toBe(false);
  });
});

test('in March, February’s draft of After Confession is asked about, and keeps its date', async () => {
  jest.setSystemTime(at('2027-02-06T12:00'));
  await launchWith();
  await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep as a draft');
  await awayFor(28 * DAY);
  await tap('I went to confession');
  expect(visibleText()).toContain('notes from After Confession, from February 6, 2027');
  await tap('Continue the draft');
  expect(visibleText()).toContain('This is a draft from February 6, 2027.');
  await tap('Save');
  expect(dump().penances).toMatchObject([{ assignedOn: '2027-02-06' }]);
});

describe('an unfinished item', () => {
  beforeEach(async () => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('Add to my list');
    await write('Half a thought');
    await restart();
  });

  test('is a masked row that is counted, and does not open at the next Add', async () => {
    expect(visibleText()).toContain('My List\n2 items');
    await tap('Add to my list');
    expect(wholeTree()).not.toContain('Half a thought');
    await write('Another');
    await tap('Cancel', 'Keep as a draft', 'My List');
    expect(controls('Item 2, tap to reveal, Unfinished')).toHaveLength(1);
    await tap('Confession Mode');
    expect(controls('Item 3, tap to reveal, Unfinished')).toHaveLength(1);
    expect(await revealedList()).toEqual(['Alpha', 'Half a thought', 'Another']);
  });

  test('is finished from its row, once', async () => {
    await tap('My List', 'Actions for Item 2', 'Open the draft', 'Save');
    expect(visibleText()).not.toContain('Unfinished');
    expect(await revealedList()).toEqual(['Alpha', 'Half a thought']);
  });

  test.each([
    [['Delete list now'], [], 0],
    [['Keep for 7 days'], ['confessed', 'confessed'], 0],
    [['Leave some for next time', 'Leave item 2 for next time', 'Back to After Confession'], [], 1],
  ])('is treated like any other by %j', async (choice, statuses, drafts) => {
    await tap('Confession Mode');
    await holdDone();
    await tap('Yes', ...choice, 'Save');
    expect(dump().listItems.map(({ status }) => status)).toEqual(statuses);
    expect(dump().drafts).toHaveLength(drafts);
    expect(disk.holds('Half a thought')).toBe(statuses.length + drafts > 0);
  });
});

describe.each([
  ['item', ['My List', 'Actions for Item 1', 'Edit'], WORDS, 'Alpha'],
  ['entry', ['Journal', 'Open the entry of January 6, 2027'], 'Entry', 'Saved'],
  ['estimate', ['Settings', 'Manual estimate'], 'How many', '3'],
])('editing an %s that has a draft', (_, taps, field, saved) => {
  beforeEach(async () => {
    await launchUnlocked(async (app) => {
      await app.addItem('Alpha');
      await app.addEntry('', 'Saved');
      await app.setEstimate('3', 'years');
    });
    await tap(...taps);
    await type(field, '43');
    await restart();
    await tap(...taps);
    expect(title()).toBe('Continue your draft?');
  });

  test('can continue it, and Save then leaves none', async () => {
    await tap('Continue the draft');
    expect(valueOf(field)).toBe('43');
    expect(visibleText()).toContain('This is a draft from January 6, 2027.');
    await tap('Save');
    expect(dump().drafts).toEqual([]);
  });

  test('can discard it, and so no draft is left to replace the newer words', async () => {
    await tap('Discard the draft');
    expect(valueOf(field)).toBe(saved);
    await type(field, '21');
    await tap('Save');
    expect(dump().drafts).toEqual([]);
  });
});

test('a draft’s notice and the question before deleting give the item’s number', async () => {
  await launchWith(async (app) => {
    await app.addItem('Confessed');
    await app.confess('2027-01-06', 'keep');
    await threeItems(app);
    for (const { id } of [app.state().active[1], app.state().confessed[0]]) {
      app.drafts.write(slot('item', id), { text: 'Changed', promptId: null });
    }
  });
  await tap('My List');
  expect(visibleText()).toMatch(
    /unsaved changes to item 2,[^]*unsaved changes to confessed item 1,/,
  );
  expect(visibleText()).toContain('Unsaved changes. Will be deleted');
  await tap('Actions for Item 3', 'Delete');
  expect(title()).toBe('Delete item 3?');
});

describe('a new item that is cleared on a full disk', () => {
  beforeEach(async () => {
    await launchWith();
    await tap('Add to my list');
    await write('Thought better of');
    disk.setFull(true);
    await write('');
    expect(valueOf(WORDS)).toBe('');
    await tap('Cancel');
    expect(title()).toBe('Not erased yet');
    await tap('Leave');
    expect(visibleText()).toContain('My List\n1 item');
    disk.setFull(false);
  });

  test.each([
    ['on the next return to the app', () => awayFor(1000)],
    ['within a minute', () => settle(MINUTE)],
    ['by a cleanup', () => tap('I went to confession', 'Save')],
    ['by a cleanup that keeps', () => tap('I went to confession', 'Keep for 7 days', 'Save')],
  ])('is erased %s', async (_, event) => {
    await event();
    expect(disk.holds('Thought better of')).toBe(false);
    await restart();
    expect(visibleText()).toContain('My List\nNo items');
  });
});

test('a single space stays in the field, and makes no unfinished item', async () => {
  await launchWith();
  await tap('Add to my list');
  await write(' ');
  expect(valueOf(WORDS)).toBe(' ');
  await restart();
  expect(visibleText()).toContain('My List\nNo items');
});

test('an unfinished item is the thousandth: it can be saved, and no other can be begun', async () => {
  await seed((app) => app.drafts.write(slot('item'), { text: 'Last', promptId: null }));
  disk.query(`WITH RECURSIVE n(n) AS (VALUES (2) UNION ALL SELECT n + 1 FROM n WHERE n < 1000)
    INSERT INTO listItems (id, position, status, createdAt, updatedAt, updatedOn, text)
    SELECT n, n, 'active', 0, 0, '2027-01-01', 'Words' FROM n`);
  await launch();
  await tap('Add to my list');
  expect(visibleText()).toContain('The list is full');
  expect(controls(WORDS)).toEqual([]);
  await tap('Back', 'My List', 'Actions for Item 1', 'Open the draft', 'Save');
  expect(dump().listItems).toHaveLength(1000);
});

test('an item swept while its editor is open is not written back', async () => {
  await launchWith(async (app) => {
    await app.addItem('Erased words');
    await app.confess('2027-01-06', 'keep');
  });
  await tap('My List', 'Actions for Confessed item 1', 'Edit');
  await write('Erased words, and');
  // A keystroke can already be on its way as the sweep runs.
  const { onChangeText } = controls(WORDS)[0].props;
  await awayFor(8 * DAY);
  await happen(() => onChangeText('Erased words, and x'));
  expect(visibleText()).toContain('while it was open, so it has been deleted');
  expect(wholeTree()).not.toContain('Erased words');
  expect(disk.holds('Erased words')).toBe(false);
  await tap('Back');
  expect(title()).toBe('My List');
});

describe.each([
  ['item', ['Add to my list'], 'listItems', 'Peace be with you'],
  ['After Confession', ['I went to confession'], 'penances', 'Go in peace'],
])('the lock comes while the %s is being saved', (_, taps, table, next) => {
  let finish;

  beforeEach(async () => {
    await launchWith((app) => app.lock.setEnabled(true));
    await tap(...taps);
    await write('Once');
    disk.beforeStatement = (source) => source === 'COMMIT' && new Promise((go) => (finish = go));
    await tap('Save');
    disk.beforeStatement = null;
    authentication.answer = 'cancel';
    await awayFor(3 * MINUTE);
    authentication.answer = 'pass';
  });

  test.each([
    ['behind the lock', () => happen(finish).then(() => tap('Open'))],
    ['after it, and a second Save', () => tap('Open', 'Save').then(() => happen(finish))],
  ])('finishing %s, it is stored once and the screen moves on', async (_when, events) => {
    await events();
    await settle(10);
    expect(title()).toBe(next);
    expect(dump()).toMatchObject({ [table]: [{ text: 'Once' }], drafts: [] });
  });
});

test.each([
  ['its JSON', '"text":"Lost', '"text"!"Lost', []],
  ['its shape', '"text":"Lost', '"texx":"Lost', []],
  ['its kind', 'harmeditem', 'harmeditex', []],
  [
    'its key',
    'harmeditem',
    'har\xffeditem',
    ['Repair', 'Repair and erase 1 record', 'Discard the draft', 'Discard'],
  ],
])(
  'a draft with one bad byte in %s costs only that draft, and the person is told',
  async (_, from, to, repairing) => {
    await seed(async (app) => {
      await app.addItem('Alpha');
      app.drafts.write({ id: 'harmed', kind: 'item' }, { text: 'Lost words', promptId: null });
      app.drafts.write(slot('item'), { text: 'Intact', promptId: null });
    });
    fs.writeFileSync(disk.file, fs.readFileSync(disk.file, 'latin1').replace(from, to), 'latin1');
    await launch();
    expect(visibleText()).toContain('An unsaved draft is damaged');
    await tap('Discard the draft', 'Discard', ...repairing, 'Add to my list');
    await write('Beta');
    await tap('Save');
    await restart();
    expect(visibleText()).not.toContain('damaged');
    await tap('My List');
    expect(await revealedList()).toEqual(['Alpha', 'Intact', 'Beta']);
    expect(disk.holds('Lost words')).toBe(false);
  },
);

test('the intact draft of a damaged item opens, and saving it mends the item', async () => {
  await seed(async (app) => {
    await app.addItem('Alpha');
    app.drafts.write(slot('item', app.state().active[0].id), { text: 'Intact', promptId: null });
  });
  disk.query(`UPDATE listItems SET text = 'Al' || char(0, 0, 0)`);
  await launch();
  await tap('My List', 'Actions for Item 1', 'Edit', 'Continue the draft');
  expect(valueOf(WORDS)).toBe('Intact');
  await tap('Save');
  expect(await revealedList()).toEqual(['Intact']);
});

test('text that shows nothing is blank in every field', async () => {
  const NOTHING = '\u200b\u00ad\ufe0f\u3164\u200e\u202b';
  await launchUnlocked();
  await tap('Add to my list');
  await write(NOTHING);
  await tap('Save');
  expect(visibleText()).toContain('The item cannot be empty');
  await tap('Cancel', 'I went to confession');
  await write(NOTHING);
  await tap('Save', 'Close', 'Journal', 'New entry');
  await type('Title (optional)', NOTHING);
  await type('Entry', NOTHING);
  await tap('Save');
  expect(visibleText()).toContain('The entry cannot be empty');
  await type('Entry', '❤️');
  await tap('Save');
  expect(dump()).toMatchObject({ penances: [], journalEntries: [{ title: '', body: '❤️' }] });
});
