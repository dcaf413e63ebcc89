import { screen } from '@testing-library/react-native';

import { PRAYERS } from '@/content/penancePrayers';
import { DAY } from '@/domain/day';

import { dump, seed } from '../../support/headless';
import {
  awayFor,
  controls,
  launch,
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
    await tap('Actions for penance', 'Edit', 'Glory Be');
    await settle(10);
    expect(visibleText()).toContain('The count stops at 20');
    await tap('Save');
    expect(visibleText()).toContain('20 Glory Bes');
  });

  test('a new one never replaces an open one, and Home says only that one is open', async () => {
    await launchWith((app) => app.addPenance({ text: 'The first' }));
    expect(visibleText()).toContain('Penance\nStill to do');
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
    expect(visibleText()).toContain('1 Hail Mary\nHalf of it\nGiven today\nEach day for 10 days');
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
    expect(visibleText()).toContain('3 Hail Marys\nGiven today\n');
  });

  test('"More prayers" adds the rest, and only Pray now gives a psalm’s other number', async () => {
    await launchWith();
    await tap('Penance', 'Add penance', 'More prayers', 'Psalm 23', 'Psalm 51', 'Psalm 51', 'Save');
    expect(visibleText()).toContain('Psalm 23, Psalm 51 (2 times)\n');
    await tap('Pray now');
    expect(visibleText()).toMatch(
      /^Psalm 23, 1 of 3\n.*my shepherd.*Psalm 22.*\nThe Lord ruleth me/,
    );
    await tap('Back', 'Actions for penance', 'Edit');
    expect(controls('Psalm 51, 2')).toHaveLength(1);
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
        await app.penance.notePlace(app.state().penances[0].id, {
          day: '2027-01-06',
          said: { hailMary: 1 },
          needsAnswer: false,
        });
      });
      PRAYERS.unshift(angelus);
      await launch();
      await tap('Penance');
      expect(visibleText()).toContain('3 Hail Marys\nGiven today\nContinue');
      await tap('Actions for penance', 'Edit');
      await write('A kindness');
      await tap('Save', 'Continue');
      expect(title()).toBe('Hail Mary, 2 of 3');
      await tap('Back', 'Actions for penance', 'Edit', 'More prayers', 'Angelus', 'Save');
      expect(visibleText()).toContain('1 Angelus, 3 Hail Marys\nA kindness');
    });
  });
});

describe('an edit that is saved after the penance was marked done', () => {
  test('to "Each day, 9 days": it is open with 8 days left, and there after a restart', async () => {
    await openWithPenance({ prayers: { hailMary: 1 } });
    await tap('Actions for penance', 'Edit', 'Each day', '9 days', 'Cancel', 'Keep as a draft');
    await tap('Mark done', 'Open the draft', 'Save');
    await awayFor(DAY);
    await restart();
    expect(visibleText()).toContain('Penance\nStill to do');
    await tap('Penance');
    expect(visibleText()).toContain('1 of 9 days done\nPray now');
  });

  test('left as a draft, it keeps the penance from the sweep, and then opens it again', async () => {
    await openWithPenance({ prayers: { hailMary: 1 } });
    await tap('Actions for penance', 'Edit');
    await write('and return the money');
    await tap('Cancel', 'Keep as a draft', 'Mark done');
    await awayFor(30 * DAY);
    await tap('Open the draft', 'Save');
    await awayFor(DAY);
    expect(visibleText()).toMatch(/and return the money\n.*\nThe prayers are done.\nMark done/);
  });

  test.each([
    ['Be kind, and return the money', true],
    ['kind', false],
  ])('to "%s" just after the finish: open again is %s', async (words, isOpen) => {
    await openWithPenance({ prayers: { hailMary: 1 }, text: 'Be kind' });
    await tap('Pray now', 'Amen', 'Mark done', 'Close', 'Actions for penance', 'Edit');
    await write(words);
    await tap('Save');
    await awayFor(DAY);
    expect(dump().penances).toHaveLength(Number(isOpen));
  });
});

test('turning "Each day" off asks before it drops marks, and only then', async () => {
  await openWithPenance({ text: 'A psalm', days: 9 });
  await tap('Actions for penance', 'Edit', 'Each day', 'Save');
  expect(dump().penances).toMatchObject([{ days: 1 }]);
  await tap(
    'Actions for penance',
    'Edit',
    'Each day',
    'Save',
    'Mark done',
    'Actions for penance',
    'Edit',
    'Each day',
    'Save',
  );
  expect(visibleText()).toContain('The app will forget the 1 day that you have done.');
  await tap('Cancel');
  expect(dump().penances).toMatchObject([{ days: 7, daysDone: 1 }]);
  await tap('Save', 'Turn off and clear the count');
  expect(dump().penances).toMatchObject([{ days: 1, daysDone: 0 }]);
  expect(visibleText()).toContain('A psalm\nGiven today\nMark done');
});

describe('two cards', () => {
  beforeEach(async () => {
    await launchWith(async (app) => {
      await app.addPenance({
        text: 'Visit someone who is alone, and stay for as long as they like',
      });
      await app.addPenance({ prayers: { hailMary: 3 }, days: 9 });
    });
    await tap('Penance');
  });

  test('each has its penance first, as a heading, and controls that name it', () => {
    const met = screen
      .getAllByRole(/heading|button/)
      .map(({ props }) => props.accessibilityLabel ?? props.children);
    expect(met.slice(met.indexOf('3 Hail Marys')).slice(0, 7)).toEqual([
      '3 Hail Marys',
      'Actions for penance, 3 Hail Marys, each day for 9 days',
      'Pray now, 3 Hail Marys, each day for 9 days',
      'Mark done, 3 Hail Marys, each day for 9 days',
      'Visit someone who is alone, and stay for as long as they like',
      'Actions for penance, Visit someone who is alone, and stay for…',
      'Mark done, Visit someone who is alone, and stay for…',
    ]);
    expect(controls('I forgot my penance')).toEqual([]);
  });

  test('so does the question before deleting', async () => {
    await tap('Actions for penance, 3 Hail Marys', 'Delete');
    expect(visibleText()).toMatch(/^Delete this penance\?\n3 Hail Marys, each/);
  });
});

test('cards with the same prayers have buttons of different names', async () => {
  await launchWith(async (app) => {
    for (const days of [1, 9, 1]) await app.addPenance({ prayers: { hailMary: 3 }, days });
  });
  await tap('Penance');
  expect(new Set(controls('Mark done').map(({ props }) => props.accessibilityLabel)).size).toBe(3);
});
