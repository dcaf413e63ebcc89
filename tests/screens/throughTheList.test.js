import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE } from '@/domain/day';
import { DARK } from '@/presentation/theme/colours';

import { dump } from '../support/headless';
import {
  awayFor,
  control,
  controls,
  happen,
  holdDone,
  launchWith,
  restart,
  revealedList,
  settle,
  tap,
  title,
  visibleText,
  wholeTree,
  write,
} from '../support/phone';
import { layOut } from '../support/scrolling';
import { authentication } from '../support/standIns/authentication';

const MODE = 'Bless me, Father, for I have sinned.';
const EIGHTEEN = Array.from({ length: 18 }, (_, n) =>
  `Words of number ${n + 1}.`.padEnd(n % 4 === 2 ? 500 : 0, ' and more.').trim(),
);

const withItems = (items) => async (app) => {
  for (const words of items) await app.addItem(words);
};
const showing = () =>
  screen.queryAllByRole('button', { expanded: true }).map(({ props }) => props.accessibilityLabel);
const expectDark = () =>
  expect(screen.getAllByRole('heading')[0]).toHaveStyle({ color: DARK.colours.text });

test('18 items are read with 18 taps, through the lock at item 11, and two stay for next time', async () => {
  await launchWith(async (app) => {
    await withItems(EIGHTEEN)(app);
    await app.lock.setEnabled(true);
  });
  await tap('Confession Mode');
  await layOut();
  for (const [index, words] of EIGHTEEN.entries()) {
    await tap('Next item');
    expect(showing()).toEqual([words]);
    if (index !== 10) continue;

    authentication.answer = 'cancel';
    await awayFor(3 * MINUTE);
    expect(wholeTree()).not.toContain('Words of number');
    expectDark();
    authentication.answer = 'pass';
    await tap('Open');
    await layOut();
    expect(showing()).toEqual([]);
    expect(controls('Item 11, your place')).toHaveLength(1);
  }
  await tap('Closing words');
  expect(showing()).toEqual([]);
  expect(visibleText()).toContain('For these and all my sins, I am sorry.');
  await tap('Act of Contrition');
  expect(title()).toBe('Act of Contrition');

  await tap('Back');
  await holdDone();
  await tap('Yes', 'Keep some for next time');
  await layOut();
  expect(wholeTree()).not.toContain('Words of number');
  await tap('Keep item 3 for next time', 'Keep item 17 for next time', 'Back to After Confession');
  expect(visibleText()).toMatch(/2 items stay, as you chose[^]*Saving deletes 16 items/);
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
    await tap('Item 2', 'Beta', 'Next item');
    expect(showing()).toEqual(['Gamma']);
    await tap('Item 1', 'Next item');
    expect(showing()).toEqual(['Beta']);
  });

  test.each([
    ['the background', () => awayFor(1000)],
    ['the prayer', () => tap('Act of Contrition', 'Back')],
    ['the help note', () => tap('Feeling anxious?', 'What happens', 'Back', 'Back')],
    ['the question on leaving', () => holdDone().then(() => tap('Stay here'))],
  ])('the place outlasts %s', async (_, interruption) => {
    await tap('Next item', 'Next item');
    await interruption();
    expect(showing()).toEqual([]);
    await tap('Next item');
    expect(showing()).toEqual(['Gamma']);
  });

  test('the place is forgotten on leaving', async () => {
    await tap('Next item', 'Next item');
    await holdDone();
    await tap('Not now', 'Confession Mode');
    expect(wholeTree()).not.toContain('your place');
    await tap('Next item');
    expect(showing()).toEqual(['Alpha']);
  });

  test('Add stays dark and returns to the same place, and Next reaches what was added', async () => {
    await tap('Item 3', 'Closing words', 'Add');
    expectDark();
    await write('Remembered');
    await tap('Save');
    expect(title()).toBe(MODE);
    expect(controls('Item 3, your place')).toHaveLength(1);
    await tap('Next item');
    expect(showing()).toEqual(['Remembered']);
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

test('"What happens" is free, and opens from Prepare', async () => {
  await launchWith();
  await tap('Prepare', 'What happens');
  expect(visibleText()).toMatch(/Sign of the Cross[^]*seal[^]*roughly how often/);
});
