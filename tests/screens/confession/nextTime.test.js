import { DAY } from '@/domain/day';

import { at, dump, seed } from '../../support/headless';
import {
  addItem,
  awayFor,
  confessFromTheMode,
  control,
  launch,
  launchWith,
  pick,
  restart,
  revealedList,
  tap,
  threeItems,
  title,
  valueOf,
  visibleText,
  write,
} from '../../support/phone';
import { disk } from '../../support/standIns/sqlite';

const tick = (...numbers) =>
  tap(
    'Leave some for next time',
    ...numbers.map((n) => `Leave item ${n} for next time`),
    'Back to After Confession',
  );

async function listAfterSaving() {
  await tap('Save', 'Close', 'My List');
  return revealedList();
}

describe('with three items read in the mode, and the second ticked', () => {
  beforeEach(async () => {
    await launchWith(threeItems);
    await tap('Confession Mode', 'Next item', 'Next item', 'Next item');
    await confessFromTheMode();
    await tick(2);
  });

  test.each([
    ['a kill', restart, []],
    ['Cancel', () => tap('Cancel'), []],
    ['a draft that is continued', () => tap('Hail Mary').then(restart), ['Continue the draft']],
    [
      'a draft that is discarded',
      () => tap('Hail Mary', 'Cancel', 'Keep as a draft'),
      ['Discard the draft'],
    ],
  ])('the tick outlasts %s', async (_, interruption, answer) => {
    await interruption();
    await confessFromTheMode();
    await tap(...answer);
    expect(await listAfterSaving()).toEqual(['Beta']);
  });

  test.each([
    ['unshown', [], ['Beta', 'Forgotten']],
    ['shown', ['Next item', 'Next item'], ['Beta']],
  ])('a second visit that day keeps it, with a forgotten sin %s', async (_, taps, left) => {
    await listAfterSaving();
    await addItem('Forgotten');
    await tap('Confession Mode', ...taps);
    await confessFromTheMode();
    expect(await listAfterSaving()).toEqual(left);
  });

  test('it holds against "Mark all confessed" that day, until it is taken off its row', async () => {
    await listAfterSaving();
    await tap('Mark all confessed');
    expect(await listAfterSaving()).toEqual(['Beta']);
    expect(control('Item 1, Left for next time')).toBeOnTheScreen();
    await tap('Actions for Item 1', 'Take off “Left for next time”');
    expect(visibleText()).not.toContain('next time');
    await tap('Mark all confessed');
    expect(await listAfterSaving()).toEqual([]);
  });

  test('it holds for that date later on, and goes with its item at the next confession', async () => {
    await listAfterSaving();
    await awayFor(7 * DAY);
    await tap('Mark all confessed');
    await pick('Date', '2027-01-06');
    expect(visibleText()).toContain('1 item stays: left for next time.');
    await tap('Save', 'Close', 'I went to confession', 'Save');
    expect(dump()).toMatchObject({ listItems: [], itemMarks: [] });
  });
});

test('a tick that is taken back is no choice to cover', async () => {
  await launchWith((app) => app.addItem('Today'));
  await tap('I went to confession');
  await tick(1, 1);
  await pick('Date', '2027-01-05');
  expect(await listAfterSaving()).toEqual(['Today']);
});

test.each([[['Save']], [['Cancel', 'Keep as a draft']]])(
  'one added in the mode with %j and not read stays that day, by any way in',
  async (ending) => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('Confession Mode', 'Add');
    await write('Remembered');
    await tap(...ending);
    jest.setSystemTime(at('2027-01-06T20:00'));
    await restart();
    await tap('I went to confession');
    expect(await listAfterSaving()).toEqual(['Remembered']);
    await awayFor(DAY);
    await tap('Home', 'I went to confession');
    expect(await listAfterSaving()).toEqual([]);
  },
);

test('a mark from a clock that was years ahead shields nothing', async () => {
  await launchWith(async (app) => {
    await app.addItem('Alpha');
    await app.list.leaveForNextTime(app.state().active[0].id, true);
    jest.setSystemTime(at('2031-05-05T12:00'));
    await app.confess('2031-05-05');
  });
  expect(dump().itemMarks).toMatchObject([{ leftThrough: '2031-05-05' }]);
  await tap('I went to confession');
  expect(await listAfterSaving()).toEqual([]);
});

test('an item that cannot be read stays, though nobody has tried to open it', async () => {
  await seed(threeItems);
  disk.query(`UPDATE listItems SET text = char(0) WHERE text = 'Beta'`);
  await launch();
  await tap('My List', 'Mark all confessed');
  expect(visibleText()).toMatch(/1 item stays: could not be read[^]*deletes 2 items/);
  await tap('Save');
  expect(dump().listItems).toMatchObject([{ position: 2 }]);
});

test.each([[['Discard the draft']], [['Continue the draft', 'Discard the draft', 'Discard']]])(
  'a waiting draft is asked about, and %j gives the form of this way in',
  async (discard) => {
    await launchWith((app) => app.confess('2027-01-06').then(() => threeItems(app)));
    await tap('I went to confession');
    await write('Old words');
    await tap('Cancel', 'Keep as a draft', 'My List', 'Mark all confessed');
    expect(title()).toBe('Continue your draft?');
    await tap(...discard);
    expect(valueOf('In your own words')).toBe('');
    expect(await listAfterSaving()).toEqual([]);
    expect(dump().drafts).toEqual([]);
  },
);

test('what is added in the mode just before midnight, and never shown, stays just after it', async () => {
  jest.setSystemTime(at('2027-01-06T23:55'));
  await launchWith(threeItems);
  await tap('Confession Mode');
  await addItem('Never shown');
  await awayFor(DAY / 24 / 10);
  await confessFromTheMode();
  expect(await listAfterSaving()).toEqual(['Never shown']);
});
