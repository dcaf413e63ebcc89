// The penance as a priest gives it.
import { screen } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';

import { PRAYERS } from '@/content/penancePrayers';
import { DAY, MINUTE } from '@/domain/day';

import { at, dump, form, seed, slot } from '../support/headless';
import {
  awayFor,
  controls,
  launch,
  launchUnlocked,
  launchWith,
  pick,
  restart,
  tap,
  title,
  visibleText,
  write,
} from '../support/phone';
import { notifications } from '../support/standIns/notifications';

async function openWith(change) {
  await launchWith((app) => app.addPenance(change));
  await tap('Penance');
}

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
    await openWith({ prayers: { hailMary: 1 } });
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
    await openWith({ prayers: { hailMary: 1 } });
    await tap('Edit penance', 'Each day', '9 days', 'Cancel', 'Keep as a draft');
    await tap('Mark done', 'Open the draft', 'Save');
    await awayFor(DAY);
    await restart();
    expect(visibleText()).toContain('Penance\nOpen');
    await tap('Penance');
    expect(visibleText()).toContain('1 Hail Mary\nEach day for 9 days, 1 done\nPray now');
  });

  test('to the words only: Undo still works', async () => {
    await openWith({ prayers: { hailMary: 1 } });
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
  await openWith({ text: 'A psalm', days: 9 });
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

describe('the closing page', () => {
  test('shows the penance just given and no older one, and it can be prayed there', async () => {
    await launchWith((app) => app.addPenance({ text: 'An older one' }));
    await awayFor(DAY);
    await tap('I went to confession', 'Hail Mary', 'Save');
    expect(visibleText()).toMatch(/^Go in peace\n.*\n1 Hail Mary\nPray now/);
    expect(visibleText()).not.toContain('An older one');
    await tap('Pray now', 'Next', 'Mark done');
    expect(visibleText()).toMatch(/^Go in peace\n.*\n1 Hail Mary\nDone\./);
    await tap('Undo');
    expect(dump().penances).toMatchObject([{ marks: '[]' }, { marks: '[]' }]);
  });

  test('takes one that was left out, dated with the confession', async () => {
    await launchWith();
    await tap('I went to confession');
    await pick('Date', '2027-01-02T12:00');
    await tap('Save', 'Add a penance', 'Glory Be', 'Save');
    expect(visibleText()).toMatch(/^Go in peace\n.*\n1 Glory Be/);
    expect(dump().penances).toMatchObject([{ assignedOn: '2027-01-02' }]);
  });
});
