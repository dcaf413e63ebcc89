import { screen } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';

import { PRAYERS } from '@/content/penancePrayers';
import { DAY, MINUTE } from '@/domain/day';

import { at, dump, form, seed, slot } from '../../support/headless';
import {
  awayFor,
  controls,
  launch,
  launchUnlocked,
  launchWith,
  openWithPenance,
  restart,
  settle,
  tap,
  title,
  valueOf,
  visibleText,
  write,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';

describe('recording', () => {
  test('prayers and words make a penance together, and the words are not rewritten', async () => {
    await launchWith();
    await tap('Penance');
    expect(visibleText()).toContain('No penance recorded');
    await tap('Add penance', 'Save');
    expect(visibleText()).toContain('The penance is empty');
    await tap('Our Father', 'Our Father', 'One fewer Our Father', 'Decade of the Rosary');
    await write('  3 hail marys\n& be kind ');
    await tap('Save');
    expect(visibleText()).toContain(
      '1 Our Father, 1 decade of the Rosary\n3 hail marys\n& be kind\n',
    );
  });

  test('a count stops at 20, and says so', async () => {
    await openWithPenance({ prayers: { gloryBe: 20 } });
    await tap('Edit penance', 'Glory Be');
    await settle(10);
    expect(visibleText()).toContain('The count stops at 20');
    await tap('Save');
    expect(visibleText()).toContain('20 Glory Bes');
  });

  test('a new one never replaces an open one, and Home says only that one is open', async () => {
    await launchWith((app) => app.addPenance({ text: 'The first' }));
    expect(visibleText()).toContain('Penance\nOpen');
    expect(visibleText()).not.toContain('The first');
    await tap('I went to confession');
    await write('The second');
    await tap('Save');
    expect(visibleText()).toMatch(/The second[^]*The first/);
  });

  test('a half-entered one survives being killed, and saving erases the draft', async () => {
    await launchWith();
    await tap('I went to confession', 'Hail Mary', 'Each day', '9 days', 'More days');
    await write('Half of it');
    await restart();
    await tap('Penance', 'Open the draft');
    expect(valueOf('In your own words')).toBe('Half of it');
    await tap('Save');
    expect(visibleText()).toContain('1 Hail Mary\nHalf of it\nEach day for 10 days');
    expect(dump().drafts).toEqual([]);
  });

  test('the twenty-first open one is refused, and can wait as a draft until there is room', async () => {
    await launchWith(async (app) => {
      for (let count = 0; count < 20; count++) await app.addPenance({ text: 'One' });
    });
    await tap('I went to confession');
    await write('One more');
    await tap('Save');
    expect(visibleText()).toContain('20 open penances at most');
    await tap('Cancel', 'Keep as a draft', 'Penance', 'Mark done', 'Open the draft', 'Save');
    expect(dump().penances.at(-1).text).toBe('One more');
  });
});

describe('the prayers', () => {
  test('three Hail Marys are three taps and Save, with the rest out of the way', async () => {
    await launchWith();
    await tap('Penance', 'Add penance');
    expect(visibleText()).not.toMatch(/Memorare|Psalm/);
    await tap('Hail Mary', 'Hail Mary', 'Hail Mary', 'Save');
    expect(visibleText()).toContain('Given today\n3 Hail Marys\n');
  });

  test('"More prayers" adds five, each with its words, and the psalms with both numbers', async () => {
    const more = {
      'Hail Holy Queen': 'Hail, holy Queen',
      Memorare: 'Remember, O most gracious Virgin',
      'Prayer to Saint Michael': 'Holy Michael Archangel',
      'Psalm 23 (22)': 'The Lord ruleth me',
      'Psalm 51 (50)': 'Have mercy on me, O God',
    };
    await launchWith();
    await tap('Penance', 'Add penance', 'More prayers', ...Object.keys(more), 'Save', 'Pray now');
    for (const [name, opening] of Object.entries(more)) {
      expect(visibleText()).toContain(`${name}\n${opening}`);
      await tap('Next');
    }
    await tap('Back', 'Edit penance');
    expect(controls('Memorare, 1')).toHaveLength(1);
  });

  describe('with one more entry in the list', () => {
    const angelus = {
      id: 'angelus',
      name: 'Angelus',
      noun: ['Angelus', 'Angeluses'],
      text: 'The Angel',
    };
    afterEach(() => PRAYERS.shift());

    test('a stored penance has no phantom prayer, keeps its place and can be edited', async () => {
      await seed(async (app) => {
        await app.addPenance({ prayers: { hailMary: 3 } });
        await app.penance.goToPrayer(app.state().penances[0].id, 1, '2027-01-06');
      });
      PRAYERS.unshift(angelus);
      await launch();
      await tap('Penance');
      expect(visibleText()).toContain('Given today\n3 Hail Marys\nPray now');
      await tap('Edit penance');
      await write('A kindness');
      await tap('Save', 'Pray now');
      expect(title()).toBe('Hail Mary, 2 of 3');
      await tap('Back', 'Edit penance', 'More prayers', 'Angelus', 'Save');
      expect(visibleText()).toContain('1 Angelus, 3 Hail Marys\nA kindness');
    });
  });
});

describe('prayers and words together', () => {
  test('"Prayers done, keep the rest" leaves the words open, with their reminder', async () => {
    await launchUnlocked();
    await tap('Penance', 'Add penance', 'Hail Mary', 'Remind me', 'Tomorrow morning');
    await write('A kindness');
    await tap('Save', 'Pray now', 'Next', 'Prayers done, keep the rest');
    await awayFor(60 * MINUTE);
    await restart();
    await tap('Penance');
    expect(visibleText()).toMatch(/A kindness\nReminder tomorrow.*\nThe prayers are done/);
    expect(notifications.times()).toEqual([at('2027-01-07T09:00')]);
    await tap('Pray again');
    expect(title()).toBe('Hail Mary');
  });

  test('with no words there is no rest to keep', async () => {
    await openWithPenance({ prayers: { hailMary: 1 } });
    await tap('Pray now', 'Next');
    expect(visibleText()).toContain('That was the last prayer\nGo in peace.\nMark done');
  });

  test('the words are in body type, with prayers or without', async () => {
    await launchWith(async (app) => {
      await app.addPenance({ text: 'Alone' });
      await app.addPenance({ text: 'Beside', prayers: { gloryBe: 1 } });
    });
    await tap('Penance');
    const size = (words) => StyleSheet.flatten(screen.getByText(words).props.style).fontSize;
    expect(size('Alone')).toBe(size('Beside'));
    expect(size('Alone')).toBeLessThan(size('1 Glory Be'));
  });
});

describe('an edit that is saved after the penance was marked done', () => {
  test('to "Each day, 9 days": it is open with 8 days left, and there after a restart', async () => {
    await openWithPenance({ prayers: { hailMary: 1 } });
    await tap('Edit penance', 'Each day', '9 days', 'Cancel', 'Keep as a draft');
    await tap('Mark done', 'Open the draft', 'Save');
    await awayFor(DAY);
    await restart();
    expect(visibleText()).toContain('Penance\nOpen');
    await tap('Penance');
    expect(visibleText()).toContain('1 Hail Mary\nEach day for 9 days, 1 done\nPray now');
  });

  test('to the words only: Undo still works', async () => {
    await openWithPenance({ prayers: { hailMary: 1 } });
    await tap('Edit penance');
    await write('Slowly');
    await tap('Cancel', 'Keep as a draft', 'Mark done', 'Open the draft', 'Save');
    expect(visibleText()).toContain('Slowly\nDone.');
    await tap('Undo');
    await awayFor(DAY);
    expect(visibleText()).toContain('1 Hail Mary\nSlowly\nPray now');
  });
});

test('turning "Each day" off asks before it drops marks, and only then', async () => {
  await openWithPenance({ text: 'A psalm', days: 9 });
  await tap('Edit penance', 'Each day', 'Save');
  expect(dump().penances).toMatchObject([{ days: 1 }]);
  await tap('Edit penance', 'Each day', 'Save', 'Mark done', 'Edit penance', 'Each day', 'Save');
  expect(visibleText()).toContain('This drops the 1 day that you have marked.');
  await tap('Cancel');
  expect(dump().penances).toMatchObject([{ days: 7, marks: '["2027-01-06"]' }]);
  await tap('Save', 'Turn off and drop the marks');
  expect(dump().penances).toMatchObject([{ days: 1, marks: '[]' }]);
  expect(visibleText()).toContain('A psalm\nMark done');
});

test('a penance just saved is scrolled to, once, even if its card was not drawn', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
  await launchWith(async (app) => {
    for (let count = 0; count < 9; count++) await app.addPenance({ text: 'One' });
    app.drafts.write(slot('penance', app.state().penances[8].id), form({ text: 'Changed' }));
  });
  await tap('Penance', 'Open the draft', 'Save', 'Home', 'Penance');
  expect(scrollToIndex.mock.calls).toEqual([[{ index: 8, animated: false }]]);
  scrollToIndex.mockRestore();
});
