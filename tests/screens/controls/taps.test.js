import { fireEvent } from '@testing-library/react-native';

import { dump } from '../../support/headless';
import {
  control,
  happen,
  launchUnlocked,
  launchWith,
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
  await app.history.turnOn();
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
    await tapAgain('Item 1', gap);
    expect(visibleText()).toContain('Alpha');
  });

  test('does not mark a penance done after its last prayer', async () => {
    await launchWith((app) => app.addPenance({ prayers: { gloryBe: 1 } }));
    await tap('Penance', 'Pray now', 'Next');
    await tapAgain('Mark done', gap);
    expect(dump().penances).toMatchObject([{ marks: '[]' }]);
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
    await happen(() => fireEvent.press(control('Item 3'), { nativeEvent: {} }));
    fireEvent.press(control('Closing words'), touchAfter(80));
    await settle();
    expect(visibleText()).toContain('Gamma');
  });
});

test('a counter that comes under a finger is not counted, however often the hand shakes', async () => {
  await launchWith();
  await tap('I went to confession');
  await tapAgain('Hail Mary');
  await tapAgain('Hail Mary');
  expect(dump().drafts).toEqual([]);
});
