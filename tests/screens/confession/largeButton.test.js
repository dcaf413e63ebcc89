// The large button of Confession Mode shows every word, whatever comes between two presses.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { HOUR, MINUTE } from '@/domain/day';
import { DARK } from '@/presentation/theme/colours';

import { dump, slot } from '../../support/headless';
import {
  awayFor,
  becomes,
  confessFromTheMode,
  control,
  controls,
  happen,
  holdDone,
  kill,
  launch,
  launchWith,
  remount,
  restart,
  revealedList,
  revealedWords,
  settle,
  skip,
  tap,
  threeItems,
  title,
  wholeTree,
  withItems,
  write,
} from '../../support/phone';
import { lastScrolledTo, scrollTo, scrollView } from '../../support/scrolling';
import { authentication } from '../../support/standIns/authentication';
import { lineHeight, linesOf, setScreen, viewport } from '../../support/standIns/layout';
import { disk } from '../../support/standIns/sqlite';
import { flyTo } from '../../support/travel';

const MODE = 'Bless me, Father, for I have sinned.';
const LONG = 'A long one. '.repeat(40).trim();
const SIX = ['One', 'Two', 'Three', 'Four', 'Five', 'Six'];

/** Presses until the closing words are next, and gives the words that each press left showing. */
async function pressToTheEnd() {
  const shown = [];
  while (controls('Closing words').length === 0 && shown.length < 50) {
    await tap(controls('Read on').length > 0 ? 'Read on' : 'Next item');
    shown.push(...revealedWords());
  }
  return shown;
}

async function addInTheMode(words, ...ending) {
  await tap('Hide', 'Add');
  await write(words);
  await tap(...ending);
}

describe('with one item and one Unfinished row, both read', () => {
  beforeEach(async () => {
    await launchWith(async (app) => {
      await app.addItem('Saved');
      app.drafts.write(slot('item'), { text: 'Half written', promptId: null });
    });
    await tap('Confession Mode', 'Next item', 'Next item');
  });

  test.each([
    ['saved', ['Save'], async () => {}],
    ['kept as a draft', ['Cancel', 'Keep as a draft'], async () => {}],
    ['saved just before a kill', ['Save'], restart],
  ])('an item that is added and %s comes last, and is shown', async (_, ending, interruption) => {
    await addInTheMode('Remembered', ...ending);
    await interruption();
    expect(await pressToTheEnd()).toEqual(['Remembered']);
    await tap('Hide');
    expect(await revealedList()).toEqual(['Saved', 'Half written', 'Remembered']);
  });
});

describe('an item taller than the screen', () => {
  async function openOn(screenSize) {
    setScreen(screenSize);
    await launchWith(withItems([LONG, 'Short']));
    await tap('Confession Mode', 'Next item');
  }

  test.each([{ height: 560 }, { height: 380, fontScale: 2 }])(
    'on %j, is read on to its end, each screenful overlapping the last by a line',
    async (screenSize) => {
      await openOn(screenSize);
      let seenTo = viewport.height;
      while (controls('Read on').length > 0) {
        await tap('Read on');
        expect(lastScrolledTo()).toBeLessThanOrEqual(seenTo - lineHeight());
        expect(lastScrolledTo() + viewport.height).toBeGreaterThan(seenTo);
        seenTo = lastScrolledTo() + viewport.height;
      }
      expect(seenTo).toBeGreaterThanOrEqual(linesOf(LONG) * lineHeight());
      expect(revealedWords()).toEqual([LONG]);
      expect(await pressToTheEnd()).toEqual(['Short']);
    },
  );

  test.each([
    ['the background', () => awayFor(1000)],
    ['Hide', () => tap('Hide')],
    ['a kill', restart],
  ])('is shown again after %s, as its end was not reached', async (_, interruption) => {
    await openOn({ height: 560 });
    await interruption();
    expect(await pressToTheEnd()).toEqual([LONG, LONG, 'Short']);
  });

  test('needs no "Read on" once it has been scrolled through by hand', async () => {
    await openOn({ height: 560 });
    await scrollTo(200);
    expect(await pressToTheEnd()).toEqual(['Short']);
  });

  test('still needs it after a jump that left a gap', async () => {
    await openOn({ height: 380, fontScale: 2 });
    await scrollTo(linesOf(LONG) * lineHeight() - 380);
    await tap('Read on');
    expect(lastScrolledTo()).toBe(380 - lineHeight());
  });

  test.each([
    ['a flick', 16, 1],
    ['a slow drag', 200, 0],
  ])('%s through it, in steps of %i ms, leaves %i "Read on"', async (_, ms, count) => {
    await openOn({ height: 380, fontScale: 2 });
    for (let y = 50; y < linesOf(LONG) * lineHeight() - 300; y += 50) {
      await scrollTo(y);
      await settle(ms);
    }
    expect(controls('Read on')).toHaveLength(count);
  });

  test('is not marked as read by a late scroll event from the item before', async () => {
    setScreen({ height: 560 });
    await launchWith(withItems([LONG, `Also: ${LONG}`]));
    await tap('Confession Mode', 'Next item', 'Read on');
    const { onScroll } = scrollView().props;
    await tap('Next item');
    await happen(() => onScroll({ nativeEvent: { contentOffset: { y: 300 } } }));
    expect(controls('Read on')).toHaveLength(1);
  });

  test('needs none with a screen reader, which speaks it whole', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await openOn({ height: 560 });
    expect(await pressToTheEnd()).toEqual(['Short']);
  });
});

test.each([
  ['the background', () => awayFor(1000)],
  ['a kill', restart],
])('an item that only flashed up before %s is shown again', async (_, interruption) => {
  await launchWith(threeItems);
  await tap('Confession Mode', 'Next item', 'Next item');
  await settle(300);
  await interruption();
  expect(await pressToTheEnd()).toEqual(['Beta', 'Gamma']);
});

test('an edit that was kept as a draft is named on its row, and its words are shown', async () => {
  await launchWith(threeItems);
  await tap('My List', 'Actions for Item 2', 'Edit');
  await write('Beta, and more');
  await tap('Cancel', 'Keep as a draft');
  expect(control('Item 2, tap to reveal, Unsaved changes')).toBeOnTheScreen();
  await tap('Confession Mode');
  expect(await pressToTheEnd()).toEqual(['Alpha', 'Beta, and more', 'Gamma']);
});

test('rows that a stray tap jumped over come before the closing words, and no row twice', async () => {
  await launchWith(withItems(SIX));
  await tap('Confession Mode', 'Next item', 'Hide', 'Item 5');
  expect(await pressToTheEnd()).toEqual(['Six', 'Two', 'Three', 'Four']);
});

describe('at item 5', () => {
  async function reachItemFive(app) {
    await launchWith(async (headless) => {
      await withItems(SIX)(headless);
      await app?.(headless);
    });
    await tap('Confession Mode', ...Array(5).fill('Next item'));
    await settle(1000);
  }

  async function killedFor(ms) {
    await kill();
    skip(ms);
    await launch();
  }

  test.each([
    ['a kill', () => killedFor(59 * MINUTE)],
    ['a kill after two hours in the queue', () => settle(2 * HOUR).then(restart)],
    ['a change of font size', remount],
    [
      'the shade, in a new time zone',
      async () => {
        const flight = flyTo('Europe/Rome');
        await becomes('inactive');
        await becomes('active');
        expect(flight.reloads).toBe(0);
      },
    ],
  ])('%s returns there, dark and masked', async (_, interruption) => {
    await reachItemFive();
    await interruption();
    expect(title()).toBe(MODE);
    expect(screen.getAllByRole('heading')[0]).toHaveStyle({ color: DARK.colours.text });
    expect(wholeTree()).not.toContain('Five');
    expect(control('Item 5, tap to reveal, your place')).toBeOnTheScreen();
    expect(await pressToTheEnd()).toEqual(['Six']);
    await holdDone();
    await tap('Not now');
    expect(title()).toBe('Peace be with you');
  });

  test('with the lock on, a kill returns to a dark lock screen, and then there', async () => {
    await reachItemFive((app) => app.lock.setEnabled(true));
    authentication.answer = 'cancel';
    await restart();
    expect(screen.getByText('The app is locked')).toHaveStyle({ color: DARK.colours.text });
    authentication.answer = 'pass';
    await tap('Open');
    expect(await pressToTheEnd()).toEqual(['Six']);
  });

  test('rows that a tap jumped over are still shown after a kill', async () => {
    await launchWith(async (app) => {
      for (const words of ['One', 'Two', 'Three', 'Four']) await app.addItem(words);
    });
    await tap('Confession Mode', 'Next item', 'Hide', 'Item 3, tap to reveal');
    await settle(1000);
    await restart();
    expect(await pressToTheEnd()).toEqual(['Four', 'Two']);
  });

  test('only ids and times are stored', async () => {
    await reachItemFive();
    const { modePlace, listItems } = dump();
    const read = listItems.slice(0, 5).map(({ id, updatedAt }) => [id, updatedAt]);
    const readRows = JSON.stringify(Object.fromEntries(read));
    expect(modePlace).toEqual([{ id: 1, placeId: listItems[4].id, readRows, at: Date.now() }]);
  });

  describe('once the mode is left on a full disk', () => {
    beforeEach(async () => {
      await reachItemFive();
      disk.setFull(true);
      await holdDone();
      await tap('Not now');
      disk.setFull(false);
    });

    test('the place that is left skips nothing that was moved or edited', async () => {
      await tap('My List', 'Actions for Item 6', 'Move up', 'Actions for Item 1', 'Edit');
      await write('One, and more');
      await tap('Save');
      await restart();
      expect(await pressToTheEnd()).toEqual(['One, and more', 'Six']);
    });

    test('it is erased when there is room', async () => {
      await awayFor(1000);
      expect(dump().modePlace).toEqual([]);
    });
  });

  test.each([
    ['an hour has passed', () => killedFor(HOUR)],
    ['the clock is found to have been years ahead', () => killedFor(-9000 * HOUR)],
    ['the mode is left', () => holdDone().then(() => tap('Not now'))],
    ['the confession is recorded', () => confessFromTheMode().then(() => tap('Save'))],
  ])('they are gone once %s', async (_, ending) => {
    await reachItemFive();
    await ending();
    expect(dump().modePlace).toEqual([]);
    await restart();
    expect(title()).toBe('Peace be with you');
  });

  test('Cancel on After Confession returns there', async () => {
    await reachItemFive();
    await confessFromTheMode();
    await tap('Cancel');
    expect(await pressToTheEnd()).toEqual(['Six']);
  });
});
