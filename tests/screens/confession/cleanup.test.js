import { DAY, HOUR, MINUTE } from '@/domain/day';

import { at, dump, seed } from '../../support/headless';
import {
  addItem,
  awayFor,
  control,
  holdDone,
  kill,
  launch,
  launchUnlocked,
  launchWith,
  pick,
  restart,
  revealedList,
  settle,
  skip,
  tap,
  valueOf,
  visibleText,
  write,
} from '../../support/phone';

const stored = () => dump().listItems.map(({ text, status }) => `${text}: ${status}`);

async function relaunchAt(local, zone) {
  await kill();
  if (zone) global.setTimeZone(zone);
  jest.setSystemTime(at(local));
  await launch();
}

async function recordOn(day) {
  await tap('Home', 'I went to confession');
  await pick('Date', day);
  await tap('Save', 'Close');
}

async function edit(words, ...ending) {
  await tap('My List', 'Actions for Item 1', 'Edit');
  await write(words);
  await tap(...ending);
}

describe('which items stay', () => {
  async function writtenOnSundayInAucklandNowInLosAngeles() {
    global.setTimeZone('Pacific/Auckland');
    jest.setSystemTime(at('2027-01-10T19:00'));
    await launchWith((app) => app.addItem('Sunday'));
    await relaunchAt('2027-01-09T23:00', 'America/Los_Angeles');
  }

  test('one written on Sunday in Auckland outlasts Saturday’s confession, recorded in Los Angeles', async () => {
    await writtenOnSundayInAucklandNowInLosAngeles();
    await recordOn('2027-01-09');
    expect(stored()).toEqual(['Sunday: active']);
  });

  test.each([
    [
      'Confession Mode',
      () =>
        tap('Confession Mode', 'Next item')
          .then(holdDone)
          .then(() => tap('Yes')),
    ],
    ['Mark all confessed', () => tap('My List', 'Mark all confessed')],
  ])('coming from %s with today’s date, even that one is covered', async (_, arrive) => {
    await writtenOnSundayInAucklandNowInLosAngeles();
    await arrive();
    expect(visibleText()).toContain('Saving deletes 1 item.');
    await pick('Date', '2027-01-08');
    expect(visibleText()).toContain(
      '1 item stays: written or changed after the date that you gave.',
    );
    await pick('Date', '2027-01-09');
    await tap('Save');
    expect(stored()).toEqual([]);
  });

  test('the line is drawn at midnight', async () => {
    jest.setSystemTime(at('2027-01-05T23:59'));
    await launchWith((app) => app.addItem('Before'));
    await relaunchAt('2027-01-06T00:00');
    await tap('My List');
    await addItem('After');
    await recordOn('2027-01-05');
    expect(stored()).toEqual(['After: active']);
  });

  test.each([
    ['at once', async () => {}],
    ['after a restart', restart],
  ])('an edit moves the item’s day, %s', async (_, between) => {
    await launchWith((app) => app.addItem('Wednesday'));
    await awayFor(2 * DAY);
    await edit('Wednesday and Friday', 'Save');
    await between();
    await recordOn('2027-01-06');
    expect(stored()).toEqual(['Wednesday and Friday: active']);
  });

  test('Friday’s words, kept as a draft on Wednesday’s item, outlast Wednesday’s confession', async () => {
    await launchWith((app) => app.addItem('Wednesday'));
    await awayFor(2 * DAY);
    await edit('Wednesday and Friday', 'Cancel', 'Keep as a draft');
    await recordOn('2027-01-06');
    await restart();
    await tap('My List', 'Open the draft');
    expect(valueOf('In your own words')).toBe('Wednesday and Friday');
  });

  test('one added at 20:00 outlasts a form begun at noon and saved three days later', async () => {
    await launchWith((app) => app.addItem('Morning'));
    await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep as a draft');
    await awayFor(8 * HOUR);
    await tap('My List');
    await addItem('Evening');
    await awayFor(3 * DAY);
    await tap('Penance', 'Open the draft');
    expect(visibleText()).toContain('written or changed since you began this form');
    await tap('Glory Be', 'Save');
    expect(stored()).toEqual(['Evening: active']);
    expect(dump().settings[0].lastConfessionMarkedAt).toBe('2027-01-06');
  });

  test('that holds when the form passes through blank', async () => {
    await launchWith((app) => app.addItem('Morning'));
    await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep as a draft');
    await awayFor(8 * HOUR);
    await tap('My List');
    await addItem('Evening');
    await tap('Penance', 'Open the draft', 'One fewer Hail Mary', 'Our Father', 'Save');
    expect(stored()).toEqual(['Evening: active']);
  });

  test('so does an item whose unsaved edit was discarded after the form noted it', async () => {
    await launchWith((app) => app.addItem('Never shown'));
    await edit('Shown', 'Cancel', 'Keep as a draft');
    await tap('Mark all confessed', 'Hail Mary', 'Cancel', 'Keep as a draft');
    await tap('Discard the draft', 'Discard', 'Penance', 'Open the draft', 'Save');
    expect(stored()).toEqual(['Never shown: active']);
  });

  test('the date only presets: an item can be covered all the same, until it changes again', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('I went to confession');
    await pick('Date', '2027-01-05');
    await tap('Leave some for next time');
    expect(control('Leave item 1 for next time')).toBeChecked();
    await tap('Leave item 1 for next time', 'Back to After Confession');
    expect(visibleText()).toContain('Saving deletes 1 item.');

    await tap('Cancel', 'Keep as a draft');
    skip(HOUR);
    await edit('Alpha, and more', 'Save');
    await tap('Penance', 'Open the draft', 'Save');
    expect(stored()).toEqual(['Alpha, and more: active']);
  });

  test('one dated by a clock that was years ahead is not shielded', async () => {
    await seed(async (app) => {
      jest.setSystemTime(at('2031-05-05T12:00'));
      await app.addItem('Alpha');
    });
    await launch();
    await recordOn('2027-01-06');
    expect(stored()).toEqual([]);
  });
});

test('a confessed item can be put back, at the end of the list, and is then never swept', async () => {
  await launchWith(async (app) => {
    await app.addItem('Kept');
    await app.confess('2027-01-06', 'keep');
    await app.addItem('Active');
  });
  await tap('My List', 'Actions for Confessed item 1', 'Put back on my list');
  await settle(10);
  expect(visibleText()).toContain('It is back on your list, as item 2.');
  await awayFor(30 * DAY);
  await restart();
  await tap('My List');
  expect(await revealedList()).toEqual(['Active', 'Kept']);
});

test('one put back on Friday was not part of a confession on Thursday', async () => {
  await launchWith(async (app) => {
    await app.addItem('Kept');
    await app.confess('2027-01-06', 'keep');
  });
  await awayFor(2 * DAY);
  await tap('My List', 'Actions for Confessed item 1', 'Put back on my list');
  await recordOn('2027-01-07');
  expect(stored()).toEqual(['Kept: active']);
});

describe('the date', () => {
  const withHistory = (app) => app.history.changeDates({ historyEnabled: true });

  test('after one recorded with the clock at 2031, the count runs from the next', async () => {
    jest.setSystemTime(at('2031-05-05T12:00'));
    await launchUnlocked(withHistory);
    await recordOn('2031-05-05');
    await relaunchAt('2027-01-06T12:00');
    expect(visibleText()).toContain('Not set');
    await recordOn('2027-01-03');
    await restart();
    expect(visibleText()).toContain('Days since last confession\n3 days');
    expect(dump().confessionDates).toHaveLength(2);
  });
});

test('a confessed row never says that it will be deleted yesterday', async () => {
  await launchWith(async (app) => {
    await app.addItem('Alpha');
    await app.confess('2027-01-06', 'keep');
  });
  await tap('My List');
  skip(9 * DAY);
  await settle(MINUTE);
  expect(visibleText()).toContain('Will be deleted when you next open the app');
});
