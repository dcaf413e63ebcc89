import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DAY, MINUTE } from '@/domain/day';

import {
  ANDROID,
  awayFor,
  becomes,
  happen,
  holdDone,
  launchWith,
  skip,
  tap,
  visibleText,
  wholeTree,
} from '../../support/phone';
import { authentication } from '../../support/standIns/authentication';
import { disk } from '../../support/standIns/sqlite';
import { emitAppEvent, system } from '../../support/standIns/system';

const isCovered = () => !!screen.queryByTestId('privacy-cover', { includeHiddenElements: true });

async function revealWithLockOn() {
  await launchWith(async (app) => {
    await app.addItem('A secret item');
    await app.lock.setEnabled(true);
  });
  await tap('My List', 'Item 1');
  expect(wholeTree()).toContain('A secret item');
  authentication.answer = 'cancel';
}

test('in the app switcher the item is masked and the app covered', async () => {
  await revealWithLockOn();
  await becomes('inactive');
  expect(isCovered()).toBe(true);
  expect(wholeTree()).not.toContain('A secret item');
  skip(MINUTE);
  await becomes('active');
  expect(isCovered()).toBe(false);
  expect(visibleText()).toContain('My List');
  expect(wholeTree()).not.toMatch(/A secret item|The app is locked/);
});

test('the sweep waits for a real return, and does not follow a mere glance away', async () => {
  await launchWith(async (app) => {
    await app.addItem('Confessed and kept');
    await app.settings.setRetention('days7');
    await app.confess('2027-01-06', 'keep');
  });
  skip(9 * DAY);
  await becomes('inactive');
  await becomes('active');
  expect(disk.holds('Confessed and kept')).toBe(true);
  await awayFor(1000);
  expect(disk.holds('Confessed and kept')).toBe(false);
});

if (ANDROID) {
  const EVENTS = ['blur', 'focus', 'background', 'active'];
  const orders = (length) =>
    length === 0 ? [[]] : orders(length - 1).flatMap((start) => EVENTS.map((e) => [...start, e]));

  test('in every order of four events, it is uncovered exactly when resumed and focused', async () => {
    await launchWith();
    let [resumed, focused] = [true, true];
    for (const event of orders(4).flatMap((order) => [...order, 'active', 'focus'])) {
      await happen(() => emitAppEvent(event));
      if (event === 'blur' || event === 'focus') focused = event === 'focus';
      else resumed = event === 'active';
      expect(isCovered()).toBe(!(resumed && focused));
    }
  });

  test.each([
    ['blur background', 'active focus'],
    ['blur background', 'focus active'],
    ['background blur', 'active focus'],
    ['background blur', 'focus active'],
    ['background', 'active'],
  ])('"%s", three minutes, then "%s" locks it and asks once', async (leaving, returning) => {
    await revealWithLockOn();
    authentication.prompts = 0;
    for (const event of leaving.split(' ')) await happen(() => emitAppEvent(event));
    skip(3 * MINUTE);
    for (const event of returning.split(' ')) {
      await happen(() => emitAppEvent(event));
      expect(isCovered() || visibleText().includes('The app is locked')).toBe(true);
    }
    expect([isCovered(), authentication.prompts]).toEqual([false, 1]);
  });

  test('the navigation bar is dark under Confession Mode, in a light theme too', async () => {
    await launchWith();
    expect(system.navigationButtons).toBe('dark');
    await tap('Confession Mode');
    expect(system.navigationButtons).toBe('light');
  });
}

test.each(['inactive', 'background'])(
  'when %s, an opaque cover is drawn last, over sheets too',
  async (state) => {
    await launchWith();
    await tap('Confession Mode');
    await holdDone();
    await becomes(state);

    const lastOf = (node) => (node.children ? lastOf(node.children.at(-1)) : node);
    const last = lastOf([screen.toJSON()].flat().at(-1));
    expect(last.props.testID).toBe('privacy-cover');
    expect(StyleSheet.flatten(last.props.style)).toEqual({
      ...StyleSheet.absoluteFill,
      backgroundColor: expect.stringMatching(/^#[0-9A-F]{6}$/),
    });
    await becomes('active');
    expect(screen.queryByTestId('privacy-cover', { includeHiddenElements: true })).toBeNull();
  },
);
