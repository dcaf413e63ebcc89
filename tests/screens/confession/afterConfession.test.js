import { DAY, HOUR } from '@/domain/day';

import { dump } from '../../support/headless';
import {
  awayFor,
  confessFromTheMode,
  control,
  controls,
  holdDone,
  launchUnlocked,
  launchWith,
  maskedRows,
  pick,
  restart,
  revealedList,
  settle,
  skip,
  tap,
  threeItems,
  title,
  valueOf,
  visibleText,
  write,
} from '../../support/phone';

describe('After Confession', () => {
  test('one made 3 days ago replaces one 60 days ago, and yesterday’s item stays', async () => {
    await launchWith(async (app) => {
      await app.confess('2026-11-07');
      skip(-5 * DAY);
      await app.addItem('Before it');
      skip(4 * DAY);
      await app.addItem('Yesterday');
    });
    expect(visibleText()).toContain('60 days');
    await tap('I went to confession');
    await pick('Date', '2027-01-03T12:00');
    expect(visibleText()).toMatch(
      /1 item stays: written or changed after the date that you gave[^]*Saving deletes 1 item\./,
    );
    await tap('Save', 'Close', 'Confession Mode');
    expect(visibleText()).toContain('About 3 days since your last confession');
    expect(await revealedList()).toEqual(['Yesterday']);
  });

  test('it takes the place of a manual estimate, and an earlier date does not undo it', async () => {
    await launchWith((app) => app.setEstimate('20', 'years'));
    expect(visibleText()).toContain('About 20 years');
    await tap('I went to confession', 'Save', 'Close', 'I went to confession');
    await pick('Date', '2026-12-01T12:00');
    await tap('Save', 'Close');
    expect(visibleText()).toContain('Days since last confession\nToday');
    await settle(12 * HOUR);
    expect(visibleText()).toContain('Days since last confession\n1 day\n');
  });

  test('a future date or an over-long penance is refused, and nothing changes', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    const { drafts: _, ...before } = dump();
    await tap('I went to confession');
    await write('x'.repeat(301));
    await tap('Save');
    expect(visibleText()).toContain('The limit is 300 characters');
    await write('Pray');
    await pick('Date', '2027-01-07T12:00');
    await tap('Save');
    expect(visibleText()).toContain('The date cannot be in the future.');
    expect(valueOf('In your own words')).toBe('Pray');
    expect(dump()).toMatchObject(before);
  });

  test('keeping names the period and changes the setting, so it is really kept', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('I went to confession');
    expect(visibleText()).toContain('Keep for 7 days\nLater lists will be kept for 7 days too');
    await tap('Keep for 7 days', 'Save', 'Close', 'Confession Mode');
    expect(maskedRows()).toBe(0);
    expect(dump()).toMatchObject({
      settings: [{ retention: 'days7' }],
      listItems: [{ status: 'confessed' }],
    });
  });

  test.each([
    ['Home', () => tap('I went to confession')],
    ['My List', () => tap('My List', 'Mark all confessed')],
    ['the mode', () => tap('Confession Mode').then(confessFromTheMode)],
  ])(
    'from %s, it presets "Keep until I delete them" where that is the setting',
    async (_, arrive) => {
      await launchUnlocked(async (app) => {
        await app.settings.setRetention('untilDeleted');
        await app.addItem('Alpha');
      });
      await arrive();
      expect(control('Keep until I delete them')).toBeChecked();
      await tap('Save');
      expect(dump().listItems).toMatchObject([{ status: 'confessed' }]);
    },
  );

  test('while its draft waits, Home says that something is not saved', async () => {
    await launchWith();
    await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep as a draft');
    expect(visibleText()).toContain('Penance\nYou have an unsaved draft');
  });

  test('its date and its choice to keep outlast a kill, and the draft finishes the job', async () => {
    await launchWith(async (app) => {
      skip(-5 * DAY);
      await app.addItem('Alpha');
    });
    await tap('I went to confession', 'Keep for 7 days', 'Hail Mary');
    await pick('Date', '2027-01-03T12:00');
    skip(DAY);
    await restart();
    await tap('Penance', 'Open the draft', 'Save');
    expect(dump()).toMatchObject({
      settings: [{ lastConfessionMarkedAt: '2027-01-03' }],
      listItems: [{ status: 'confessed', text: 'Alpha' }],
      penances: [{ assignedOn: '2027-01-03' }],
      drafts: [],
    });
  });

  test('leaving asks first when only the cleanup choice has changed', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('I went to confession', 'Keep for 7 days', 'Cancel');
    expect(title()).toBe('Leave without saving?');
  });

  test('a confession just made is dated today, once an older draft is discarded', async () => {
    await launchWith();
    await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep as a draft');
    skip(20 * DAY);
    await restart();
    await tap('Confession Mode');
    await holdDone();
    await tap('Yes', 'Discard the draft', 'Save');
    expect(dump().settings[0].lastConfessionMarkedAt).toBe('2027-01-26');
  });

  test('it leaves alone a penance half entered on the Penance screen', async () => {
    await launchWith();
    await tap('Penance', 'Add penance');
    await write('An older one');
    await tap('Cancel', 'Keep as a draft', 'Home', 'I went to confession');
    expect(valueOf('In your own words')).toBe('');
    await tap('Save', 'Close', 'Penance', 'Open the draft');
    expect(valueOf('In your own words')).toBe('An older one');
  });

  test('it offers a free user nothing for sale, and ends on the penance', async () => {
    await launchWith();
    await tap('I went to confession');
    expect(controls('Remind me')).toEqual([]);
    await tap('Hail Mary', 'Hail Mary', 'Hail Mary', 'Save');
    expect(visibleText()).toMatch(/^Go in peace[^]*118:1\n3 Hail Marys\nGiven today\nPray now/);
  });
});

describe('Mark all confessed', () => {
  test('it opens After Confession, so the list never goes while the old date stays', async () => {
    await launchWith(async (app) => {
      await app.confess('2026-11-07');
      await threeItems(app);
    });
    await tap('My List', 'Mark all confessed');
    expect(control('Delete list now')).toBeChecked();
    expect(visibleText()).toContain('Saving deletes 3 items.');
    await tap('Save', 'Close');
    expect(dump().listItems).toEqual([]);
    expect(visibleText()).toContain('Days since last confession\nToday');
  });

  test('kept items stand apart, and go on the day shown even after an edit', async () => {
    await launchWith(async (app) => {
      await app.settings.setRetention('days7');
      await app.addItem('Alpha');
    });
    await tap('My List', 'Mark all confessed', 'Save', 'Close', 'My List');
    expect(visibleText()).toMatch(
      /Confessed\n.*need not be confessed again.\n.*\nWill be deleted on January 13, 2027/,
    );
    await tap('Home');
    expect(visibleText()).toContain('My List\nNo items');

    await awayFor(6 * DAY);
    await tap('My List', 'Actions for Confessed item 1', 'Edit');
    await write('Edited');
    await tap('Save');
    await awayFor(DAY + 1);
    expect(dump().listItems).toEqual([]);
  });
});

describe('the closing page', () => {
  test('shows the penance just given and no older one, and it can be prayed there', async () => {
    await launchWith((app) => app.addPenance({ text: 'An older one' }));
    await awayFor(DAY);
    await tap('I went to confession', 'Hail Mary', 'Save');
    expect(visibleText()).toMatch(/^Go in peace[^]*118:1\n1 Hail Mary\nGiven today\nPray now/);
    expect(visibleText()).not.toContain('An older one');
    await tap('Pray now', 'Amen', 'Close');
    expect(visibleText()).toContain('Peace be with you');
    expect(dump().penances).toMatchObject([{ daysDone: 0 }, { daysDone: 1 }]);
  });

  test('one begun there and resumed as a draft keeps the confession’s date', async () => {
    await launchWith();
    await tap('I went to confession');
    await pick('Date', '2027-01-02T12:00');
    await tap('Save', 'Add a penance', 'Glory Be');
    await restart();
    await tap('Penance', 'Open the draft', 'Save');
    expect(dump().penances).toMatchObject([{ assignedOn: '2027-01-02' }]);
  });

  test('takes one that was left out, dated with the confession', async () => {
    await launchWith();
    await tap('I went to confession');
    await pick('Date', '2027-01-02T12:00');
    await tap('Save', 'Add a penance', 'Glory Be', 'Save');
    expect(visibleText()).toMatch(/^Go in peace[^]*118:1\n1 Glory Be/);
    expect(dump().penances).toMatchObject([{ assignedOn: '2027-01-02' }]);
  });
});
