import { fireEvent, screen } from '@testing-library/react-native';

import { dump } from '../../support/headless';
import {
  control,
  happen,
  launchUnlocked,
  launchWith,
  openWithPenance,
  press,
  settle,
  tap,
  tapAgain,
  threeItems,
  title,
  touchAfter,
  visibleText,
  wholeTree,
} from '../../support/phone';

async function withADate(app) {
  await app.history.changeDates({ historyEnabled: true });
  await app.confess('2027-01-01');
}

describe.each([150, 250])('a second tap %i ms after the first', (gap) => {
  test('does not remove the next item of the Final Review', async () => {
    await launchUnlocked(threeItems);
    await tap('My List', 'Final Review', 'Remove');
    await tapAgain('Remove', gap);
    expect(visibleText()).toContain('Item 2 of 3');
  });

  test('does not press the Save beneath "Keep editing"', async () => {
    await launchWith(threeItems);
    await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep editing');
    await tapAgain('Save', gap);
    expect(dump().listItems).toHaveLength(3);
  });

  test.each([
    [['Date-only history'], 'Turn off and clear the dates'],
    [['History', 'Delete January 1, 2027'], 'Delete'],
  ])('after %j does not press "%s"', async (taps, option) => {
    await launchUnlocked(withADate);
    await tap('Settings', ...taps);
    await tapAgain(option, gap);
    expect(dump().confessionDates).toHaveLength(1);
  });

  test('reveals nothing as Confession Mode opens, and does not hide what a first revealed', async () => {
    await launchWith(threeItems);
    await tap('Confession Mode');
    await tapAgain('Item 3', gap);
    expect(wholeTree()).not.toContain('Gamma');
    await tap('Item 1');
    await tapAgain('Hide', gap);
    expect(visibleText()).toContain('Alpha');
  });

  test('moves on by one prayer, and does not say Amen for the next', async () => {
    await openWithPenance({ prayers: { gloryBe: 2 } });
    await tap('Pray now', 'Next');
    await tapAgain('Amen', gap);
    expect(title()).toBe('Glory Be, 2 of 2');
  });

  test('and a third never pass a confirmation', async () => {
    await launchWith(threeItems);
    await tap('My List', 'Actions for Item 1', 'Delete');
    await tapAgain('Delete', gap + 60);
    await tapAgain('Delete', gap + 60);
    expect(dump().listItems).toHaveLength(3);
  });

  test('still counts on a counter: three quick taps make three Hail Marys', async () => {
    await launchWith();
    await tap('I went to confession', 'Hail Mary');
    await tapAgain('Hail Mary', gap);
    await tapAgain('Hail Mary', gap);
    await tap('Save');
    expect(visibleText()).toContain('3 Hail Marys');
  });
});

describe('in Confession Mode', () => {
  beforeEach(async () => {
    await launchWith(threeItems);
    await tap('Confession Mode', 'Next item');
  });

  test('a hand that shakes three times presses once, and 400 ms later presses again', async () => {
    await tapAgain('Next item', 250);
    await tapAgain('Next item', 250);
    expect(visibleText()).toContain('Alpha');
    await tapAgain('Next item', 400);
    expect(visibleText()).toContain('Beta');
  });

  test('nobody who moves on to another control waits', async () => {
    await press(control('Hide'), { gap: 50, y: 40 });
    await press(control('Item 3'), { gap: 50, y: 540 });
    expect(visibleText()).toContain('Gamma');
  });

  test('a finger that lifts on a control where it did not land presses nothing', async () => {
    await press(control('Done'), { ending: 'longPress' });
    await happen(() => fireEvent.press(control('Not now'), touchAfter(900)));
    expect(title()).toBe('Did you make your confession?');
  });

  test('a press does not count if its control became another while the finger was down', async () => {
    await tap('Next item');
    const button = control('Next item');
    fireEvent(button, 'pressIn', touchAfter(1000));
    await happen(() => fireEvent.press(button, { nativeEvent: {} }));
    fireEvent.press(control('Closing words'), touchAfter(80));
    await settle();
    expect(visibleText()).toContain('Gamma');
  });
});

test('one dropped tap on a counter does not cost the next', async () => {
  await launchWith();
  await tap('I went to confession', 'Our Father');
  for (let count = 0; count < 3; count++) await press(control('Hail Mary'), { gap: 120, y: 630 });
  expect(control('Hail Mary, 2')).toBeOnTheScreen();
});

describe('in Pray now', () => {
  const bead = () => Number(/\d+/.exec(title())[0]);

  /** Each lands this long after the one before. */
  async function tapEvery(ms, name, times) {
    for (let count = 0; count < times; count++) await tapAgain(name, count === 0 ? 2000 : ms - 80);
  }

  beforeEach(async () => {
    await openWithPenance({ prayers: { hailMary: 20 } });
    await tap('Pray now');
  });

  test('twelve steady taps on Next all count, and so do eight brisk ones on Previous', async () => {
    await tapEvery(460, 'Next', 12);
    expect(bead()).toBe(13);
    await tapEvery(200, 'Previous', 8);
    expect(bead()).toBe(5);
  });

  test('someone who keeps tapping too fast is not shut out', async () => {
    await tapEvery(350, 'Next', 10);
    expect(bead()).toBe(5);
  });

  test('a thumb that rests on the prayer moves nothing, nor does its bounce', async () => {
    const prayer = () => screen.getByText(/^Hail Mary, full of grace/);
    fireEvent(prayer(), 'pressIn', touchAfter(2000));
    await happen(() => fireEvent.press(prayer(), touchAfter(1200)));
    await press(prayer(), { gap: 100 });
    expect(bead()).toBe(1);
    await press(prayer());
    expect(bead()).toBe(2);
  });
});

test.each([
  ['travels and lifts', [], 60, 1],
  ['travels and comes back', [60], 0, 1],
  ['only trembles', [20], 10, 2],
])('a finger on a prayer that %s', async (_, path, liftsAt, prayer) => {
  await openWithPenance({ prayers: { hailMary: 3 } });
  await tap('Pray now');
  const words = screen.getByTestId('spoken');
  fireEvent(words, 'pressIn', touchAfter(1000, 300));
  for (const lower of path) fireEvent(words, 'pressMove', touchAfter(40, 300 + lower));
  await happen(() => fireEvent(words, 'press', touchAfter(40, 300 + liftsAt)));
  expect(title()).toBe(`Hail Mary, ${prayer} of 3`);
});
