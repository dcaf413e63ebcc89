import { DAY } from '@/domain/day';

import { at, dump, seed, slot } from '../support/headless';
import {
  kill,
  launch,
  launchUnlocked,
  maskedRows,
  settle,
  skip,
  tap,
  title,
  type,
  valueOf,
  visibleText,
  wholeTree,
} from '../support/phone';
import { batchesOfTheList } from '../support/scrolling';
import { disk } from '../support/standIns/sqlite';

describe('the journal', () => {
  test('an entry is written, masked, revealed, edited and deleted', async () => {
    await launchUnlocked();
    await tap('Journal', 'New entry');
    await type('Title (optional)', 'Advent');
    await type('Entry', 'First line\nSecond line');
    await tap('Save');
    expect(maskedRows()).toBe(1);
    expect(wholeTree()).not.toMatch(/Advent|First line/);
    await tap('Entry');
    expect(visibleText()).toContain('January 6, 2027\nAdvent\nFirst line\nSecond line');

    await tap('Open the entry of January 6, 2027');
    await type('Title (optional)', '');
    await tap('Save');
    expect(dump().journalEntries).toMatchObject([{ title: '', body: 'First line\nSecond line' }]);
    await tap('Open the entry of January 6, 2027', 'Delete entry', 'Delete');
    expect(visibleText()).toContain('No entries');
  });

  test('a blank body, a long title and a long body are refused by name', async () => {
    await launchUnlocked();
    await tap('Journal', 'New entry');
    for (const [heading, body, cause] of [
      ['Advent', '  ', 'The entry cannot be empty'],
      ['x'.repeat(81), 'Words', 'The title is too long. The limit is 80'],
      ['', 'x'.repeat(5001), 'The entry is too long. The limit is 5,000'],
    ]) {
      await type('Title (optional)', heading);
      await type('Entry', body);
      await tap('Save');
      expect(visibleText()).toContain(cause);
      expect(valueOf('Entry')).toBe(body);
    }
    expect(dump().journalEntries).toEqual([]);
  });

  test('an entry that is cut short offers the rest, and a whole one does not', async () => {
    const long = `${'A long thought. '.repeat(200)}The end`;
    await launchUnlocked(async (app) => {
      await app.addEntry('', long);
      app.drafts.write(slot('entry', dump().journalEntries[0].id), { title: '', body: 'A draft' });
      skip(DAY);
      await app.addEntry('', 'Short, and trailing off…');
    });
    await tap('Journal', 'Entry, tap to reveal, January 7, 2027');
    expect(visibleText()).not.toContain('Read the rest');
    await tap('Entry, tap to reveal, January 6, 2027');
    expect(visibleText()).not.toContain('The end');
    await tap('Read the rest');
    expect(visibleText()).toContain(long);
    expect(visibleText()).not.toContain('Read the rest');
    expect(dump().drafts).toHaveLength(1);
  });

  test('the first screen, Unlock and the empty Journal say that it will not reach a new phone', async () => {
    await launch();
    for (const [next, screen] of [
      [[], 'Welcome'],
      [['Continue', 'Journal'], 'Unlock'],
      [['Buy', 'Journal'], 'Journal'],
    ]) {
      await tap(...next);
      expect([title(), visibleText()]).toEqual([
        screen,
        expect.stringMatching(/to a new (phone|one)/),
      ]);
    }
  });

  test('it is paged', async () => {
    await launchUnlocked(async (app) => {
      for (let count = 0; count < 70; count++) await app.addEntry('', 'Words');
    });
    await tap('Journal');
    expect(await batchesOfTheList()).toEqual([30, 60, 70]);
  });

  test('an entry written on 6 January in Auckland keeps that day in Rome', async () => {
    global.setTimeZone('Pacific/Auckland');
    jest.setSystemTime(at('2027-01-06T08:00'));
    await launchUnlocked((app) => app.addEntry('', 'Words'));
    await kill();
    global.setTimeZone('Europe/Rome');
    await launch();
    await tap('Journal');
    expect(visibleText()).toContain('January 6, 2027');
  });

  test('a damaged entry says so and can be deleted, and the others open', async () => {
    await seed(async (app) => {
      await app.unlock();
      await app.addEntry('', 'Intact');
      skip(DAY);
      await app.addEntry('', 'Harmed');
    });
    disk.query(`UPDATE journalEntries SET body = 'Har' || char(0, 0, 0) WHERE rowid = 2`);
    await launch();
    await tap('Journal', 'Open the entry of January 7, 2027');
    expect(visibleText()).toMatch(/damaged/);
    expect(visibleText()).not.toMatch(/full/);
    await tap('Delete entry', 'Delete', 'Entry');
    expect(visibleText()).toContain('Intact');
    expect(dump().journalEntries).toHaveLength(1);
  });

  test('one that cannot be read does not pass for empty', async () => {
    await launchUnlocked((app) => app.addEntry('', 'Words'));
    disk.beforeStatement = () => Promise.reject(new Error('I/O'));
    await tap('Journal');
    await settle(20_000);
    expect(visibleText()).toContain('storage failed');
    expect(visibleText()).not.toContain('No entries');
  });
});
