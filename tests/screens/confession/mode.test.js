import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { MINUTE } from '@/domain/day';
import { DARK } from '@/presentation/theme/colours';

import { dump, seed } from '../../support/headless';
import {
  ANDROID,
  awayFor,
  confessFromTheMode,
  control,
  controls,
  happen,
  holdDone,
  launch,
  launchWith,
  pressBack,
  restart,
  revealedList,
  revealedWords,
  settle,
  tap,
  title,
  visibleText,
  wholeTree,
  write,
} from '../../support/phone';
import { layOut } from '../../support/scrolling';
import { authentication } from '../../support/standIns/authentication';
import { disk } from '../../support/standIns/sqlite';
import { system } from '../../support/standIns/system';

const MODE = 'Bless me, Father, for I have sinned.';

function expectDark() {
  const { color } = StyleSheet.flatten(screen.getAllByRole('heading')[0].props.style);
  expect([DARK.colours.text, DARK.colours.dim]).toContain(color);
}

describe('Confession Mode', () => {
  test.each(['Home', 'Prepare', 'My List', 'Penance'])('is one tap from %s', async (tab) => {
    await launchWith();
    await tap(tab, 'Confession Mode');
    expect(title()).toBe(MODE);
    expect(visibleText()).toMatch(
      /It has been … since my last confession.\nNot set.*\nYour list is empty/,
    );
    expect(controls('Penance')).toEqual([]);
  });

  test('is dark on a light phone, and awake until it is left', async () => {
    await launchWith();
    await tap('Confession Mode');
    for (const next of ['Act of Contrition', 'Back', 'Feeling anxious?', 'Back']) {
      await tap(next);
      expectDark();
      expect(system.awake.size).toBe(1);
    }
    await holdDone();
    await tap('Not now');
    expect(system.awake.size).toBe(0);
    expect(title()).toBe('Peace be with you');
  });

  test('a short tap on Done says "Press and hold", and labelled actions leave too', async () => {
    await launchWith();
    await tap('Confession Mode', 'Done');
    expect(visibleText()).toContain('Press and hold');
    await tap('Leave Confession Mode', 'Stay in Confession Mode');
    expect(title()).toBe(MODE);
    const event = { nativeEvent: { actionName: 'leave' } };
    await happen(() => fireEvent(control('Done'), 'accessibilityAction', event));
    expect(title()).toBe('Did you make your confession?');
    await tap('Stay in Confession Mode');
    await happen(() => fireEvent(control('Done'), 'accessibilityTap'));
    expect(title()).toBe('Did you make your confession?');
  });

  test('the system’s way back does not leave it', async () => {
    await launchWith();
    await tap('Confession Mode');
    if (ANDROID) {
      await tap('Act of Contrition');
      await pressBack();
      await pressBack();
      await holdDone();
      await pressBack();
      await pressBack();
      expect(title()).toBe(MODE);
    } else {
      const screens = screen.root.findAll(({ type }) => type === 'RNSScreen');
      expect(screens.at(-1).props.gestureEnabled).toBe(false);
    }
  });

  test('with a screen reader on, it says once that items are read aloud', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await launchWith((app) => app.addItem('Alpha'));
    await tap('Confession Mode', 'Item 1', 'Act of Contrition', 'Back');
    const said = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(said.filter((words) => words.includes('headphones'))).toHaveLength(1);
  });
});

const withItems = (items) => async (app) => {
  for (const words of items) await app.addItem(words);
};
const EIGHTEEN = Array.from({ length: 18 }, (_, n) =>
  `Words of number ${n + 1}.`.padEnd(n % 4 === 2 ? 500 : 0, ' and more.').trim(),
);

test('18 items are read with 18 taps, through the lock at item 11, and two stay for next time', async () => {
  await launchWith(async (app) => {
    await withItems(EIGHTEEN)(app);
    await app.lock.setEnabled(true);
  });
  await tap('Confession Mode');
  await layOut();
  for (const [index, words] of EIGHTEEN.entries()) {
    await tap('Next item');
    expect(revealedWords()).toEqual([words]);
    if (index !== 10) continue;

    await settle(1000);
    authentication.answer = 'cancel';
    await awayFor(3 * MINUTE);
    expect(wholeTree()).not.toContain('Words of number');
    expectDark();
    authentication.answer = 'pass';
    await tap('Open');
    await layOut();
    expect(revealedWords()).toEqual([]);
    expect(controls('Item 11, tap to reveal, your place')).toHaveLength(1);
  }
  await tap('Closing words');
  expect(revealedWords()).toEqual(['For these and all my sins, I am sorry.']);
  await tap('Act of Contrition');
  expect(title()).toBe('Act of Contrition');

  await tap('Back');
  await holdDone();
  await tap('Yes', 'Leave some for next time');
  await layOut();
  expect(wholeTree()).not.toContain('Words of number');
  await tap(
    'Leave item 3 for next time',
    'Leave item 17 for next time',
    'Back to After Confession',
  );
  expect(visibleText()).toMatch(/2 items stay: left for next time[^]*Saving deletes 16 items/);
  await tap('Save');
  await restart();
  await tap('My List');
  expect(await revealedList()).toEqual([EIGHTEEN[2], EIGHTEEN[16]]);
  expect(dump().listItems).toHaveLength(2);
});

describe('with three items', () => {
  beforeEach(async () => {
    await launchWith(withItems(['Alpha', 'Beta', 'Gamma']));
    await tap('Confession Mode');
  });

  test('rows are numbered, here and in My List', async () => {
    const numbered = /1\n•+ tap to reveal\n2\n•+ tap to reveal\n3\n•+ tap to reveal/;
    expect(visibleText()).toMatch(numbered);
    await holdDone();
    await tap('Not now', 'My List');
    expect(visibleText()).toMatch(numbered);
  });

  test('Next goes on from a row that was tapped, even once it is masked again', async () => {
    await tap('Item 2', 'Hide', 'Next item');
    expect(revealedWords()).toEqual(['Gamma']);
    await tap('Hide', 'Item 1', 'Next item');
    expect(revealedWords()).toEqual(['Beta']);
  });

  test.each([
    ['the background', () => awayFor(1000)],
    ['the prayer', () => tap('Act of Contrition', 'Back')],
    ['the help note', () => tap('Hide', 'Feeling anxious?', 'What happens', 'Back', 'Back')],
    ['the question on leaving', () => holdDone().then(() => tap('Stay in Confession Mode'))],
  ])('the place outlasts %s', async (_, interruption) => {
    await tap('Next item', 'Next item');
    await settle(1000);
    await interruption();
    expect(revealedWords()).toEqual([]);
    await tap('Next item');
    expect(revealedWords()).toEqual(['Gamma']);
  });

  test('an item is shown alone, is announced, and is in no tree once hidden', async () => {
    await tap('Next item', 'Next item');
    expect(visibleText()).toBe('Item 2 of 3\nHide\nBeta\nAct of Contrition\nDone\nNext item');
    expect(wholeTree()).not.toMatch(/Alpha|Gamma/);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Item 1 of 3\nAlpha',
      'Item 2 of 3\nBeta',
    ]);
    await (ANDROID ? pressBack() : tap('Hide'));
    expect(title()).toBe(MODE);
    expect(wholeTree()).not.toContain('Beta');
  });

  test('the place is forgotten on leaving', async () => {
    await tap('Next item', 'Next item');
    await holdDone();
    await tap('Not now', 'Confession Mode');
    expect(wholeTree()).not.toContain('your place');
    await tap('Next item');
    expect(revealedWords()).toEqual(['Alpha']);
  });

  test('Add stays dark and returns to the same place, and Next reaches what was added', async () => {
    await tap('Next item', 'Next item', 'Next item', 'Closing words', 'Hide', 'Add');
    expectDark();
    await write('Remembered');
    await tap('Save');
    expect(title()).toBe(MODE);
    expect(controls('Item 3, tap to reveal, your place')).toHaveLength(1);
    await tap('Next item');
    expect(revealedWords()).toEqual(['Remembered']);
  });

  test('the hint goes by itself, and a key needs no holding', async () => {
    await tap('Done');
    expect(visibleText()).toContain('Press and hold');
    await settle(6000);
    expect(visibleText()).not.toContain('Press and hold');
    await happen(() => fireEvent.press(control('Done'), { nativeEvent: {} }));
    expect(title()).toBe('Did you make your confession?');
  });

  test('the closing page and all that it opens stay dark, and sell nothing', async () => {
    await holdDone();
    await tap('Yes', 'Glory Be', 'Save');
    for (const next of ['Pray now', 'Back', 'Add another penance']) {
      expectDark();
      await tap(next);
    }
    expectDark();
    expect(controls('Remind me')).toEqual([]);
    await tap('Our Father', 'Save');
    expect(visibleText()).toMatch(/^Go in peace[^]*1 Our Father[^]*1 Glory Be/);
    await tap('Close');
    expect(title()).toBe('Peace be with you');
  });
});

test('Next item gets past a damaged item, which says so, and is not erased unseen', async () => {
  await seed(async (app) => {
    for (const words of ['Alpha', 'Beta']) await app.addItem(words);
  });
  disk.query(`UPDATE listItems SET text = char(0) WHERE position = 1`);
  await launch();
  await tap('Confession Mode', 'Next item');
  await settle(10);
  expect(visibleText()).toContain('damaged');
  await tap('Next item');
  expect(visibleText()).toContain('Beta');
  await confessFromTheMode();
  expect(visibleText()).toContain('1 item stays: could not be read.');
  await tap('Save');
  expect(dump().listItems).toMatchObject([{ position: 1 }]);
});
