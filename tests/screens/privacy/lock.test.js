import { HOUR, MINUTE } from '@/domain/day';

import { seed } from '../../support/headless';
import {
  awayFor,
  becomes,
  control,
  happen,
  launch,
  launchUnlocked,
  launchWith,
  pressBack,
  restart,
  settle,
  skip,
  tap,
  title,
  type,
  valueOf,
  visibleText,
  wholeTree,
  write,
} from '../../support/phone';
import { lastScrolledTo, layOut, scrollTo } from '../../support/scrolling';
import { authentication, SecurityLevel } from '../../support/standIns/authentication';
import { notifications } from '../../support/standIns/notifications';
import { store } from '../../support/standIns/store';

const LOCKED = 'The app is locked';

async function withLock(app) {
  await app.addItem('A secret item');
  await app.addPenance({ text: 'A secret penance' });
  await app.lock.setEnabled(true);
  authentication.prompts = 0;
}

async function launchRefused() {
  await seed(withLock);
  authentication.answer = 'cancel';
  await launch();
}

/** The phone stays awake, so its monotonic clock runs. */
async function awakeAndAway(ms, clockChange) {
  await becomes('background');
  await settle(ms);
  skip(clockChange);
  await becomes('active');
}

async function coveredFor(ms) {
  await becomes('inactive');
  skip(ms);
  await becomes('active');
}

test('a cold start prompts once, and failure keeps the lock screen up', async () => {
  await launchRefused();
  expect(visibleText()).toContain(LOCKED);
  expect(authentication.prompts).toBe(1);
  authentication.answer = 'reject';
  await tap('Open');
  expect(visibleText()).toContain(LOCKED);
  authentication.answer = 'pass';
  await tap('Open');
  expect(title()).toBe('Peace be with you');
});

test('locked, no note is in the view tree or the accessibility tree', async () => {
  await launchWith(withLock);
  await tap('Penance', 'My List', 'Item 1');
  expect(wholeTree()).toMatch(/secret item[^]*secret penance/);
  authentication.answer = 'cancel';
  await awayFor(2 * MINUTE);
  expect(visibleText()).toContain(LOCKED);
  expect(wholeTree()).not.toMatch(/secret|penance|confession/i);
});

test('cancel, Back and a reminder tap leave it locked, and the tap waits behind it', async () => {
  await launchRefused();
  await pressBack();
  await happen(notifications.tap);
  await awayFor(1000);
  expect(visibleText()).toContain(LOCKED);
  authentication.answer = 'pass';
  await tap('Open');
  expect(title()).toBe('Penance');
});

test.each([
  ['just under two minutes away', () => awayFor(2 * MINUTE - 1), false],
  ['two minutes away', () => awayFor(2 * MINUTE), true],
  ['a clock set backwards', () => awayFor(-1000), true],
  ['an hour away, and the clock set back 59 minutes', () => awakeAndAway(HOUR, -59 * MINUTE), true],
  ['a minute away, and the clock set back 30 seconds', () => awakeAndAway(MINUTE, -30_000), true],
  ['a minute away, and the clock corrected by a second', () => awakeAndAway(MINUTE, -1000), false],
  ['half an hour in the other pane of a split screen', () => coveredFor(30 * MINUTE), true],
  ['a minute under the notification shade', () => coveredFor(MINUTE), false],
])('after %s', async (_, event, locks) => {
  await launchWith(withLock);
  authentication.answer = 'cancel';
  await event();
  expect(visibleText().includes(LOCKED)).toBe(locks);
});

test('a slow prompt neither locks again nor asks twice', async () => {
  await seed(withLock);
  authentication.minutesTaken = 3;
  await launch();
  expect(title()).toBe('Peace be with you');
  expect(authentication.prompts).toBe(1);
});

test('a prompt that fails by itself leaves no message for later, and Open names the failure', async () => {
  await seed(withLock);
  authentication.answer = 'reject';
  await launch();
  await tap('Open');
  expect(visibleText()).toContain('The phone could not ask who you are');
  authentication.answer = 'lockout';
  await tap('Open');
  expect(visibleText()).toContain(LOCKED);
  authentication.answer = 'pass';
  await tap('Open');
  await settle(10);
  expect(visibleText()).not.toMatch(/could not ask|did not work/);
});

test('a prompt that never comes is given up, and Open works again', async () => {
  await launchRefused();
  authentication.answer = 'hang';
  await tap('Open');
  await settle(15_000);
  expect(visibleText()).toContain('The phone could not ask who you are');
  authentication.answer = 'pass';
  await tap('Open');
  expect(title()).toBe('Peace be with you');
});

test.each([
  [10_000, false],
  [15_000, true],
])(
  'a yes that comes after %i ms with no prompt showing leaves it locked: %s',
  async (ms, locked) => {
    await seed(withLock);
    authentication.answer = 'hang';
    await launch();
    await settle(ms);
    await happen(authentication.answerLate);
    expect(visibleText().includes(LOCKED)).toBe(locked);
  },
);

test('no toast shows over the lock screen, whether it came before the lock or after', async () => {
  await launchWith(withLock);
  store.complete();
  await tap('Settings', 'Restore purchase');
  await settle(10);
  expect(visibleText()).toContain('Your purchase is restored.');
  store.mood = 'hang';
  await tap('Restore purchase');
  authentication.answer = 'cancel';
  await awayFor(3 * MINUTE);
  await settle(10);
  expect(wholeTree()).not.toContain('restored');
  await happen(store.answerLate);
  await settle(10);
  expect(visibleText()).toContain(LOCKED);
  expect(wholeTree()).not.toContain('restored');
});

test('with fingerprints removed the passcode opens it; with no passcode it says to set one', async () => {
  await launchRefused();
  Object.assign(authentication, { answer: 'pass', level: SecurityLevel.NONE });
  await tap('Open');
  expect(visibleText()).toContain('no longer has a passcode');
  authentication.level = SecurityLevel.SECRET;
  await tap('Open');
  expect(title()).toBe('Peace be with you');
});

test('a passcode-only phone can turn it on, and turning it off needs the passcode too', async () => {
  authentication.level = SecurityLevel.SECRET;
  await launchWith();
  await tap('Settings', 'App lock');
  expect(visibleText()).toContain('any face or finger enrolled on the phone');
  expect(control('App lock')).toBeChecked();
  authentication.answer = 'cancel';
  await tap('App lock');
  expect(visibleText()).toContain('the lock is unchanged');
  await restart();
  expect(visibleText()).toContain(LOCKED);
});

test('with no passcode or biometric the toggle is disabled, with the reason', async () => {
  authentication.level = SecurityLevel.NONE;
  await launchWith();
  await tap('Settings');
  expect(control('App lock')).toBeDisabled();
  expect(visibleText()).toContain('The lock needs a phone with a passcode');
});

test.each([
  ['item', ['Add to my list'], 'In your own words'],
  ['journal', ['Journal', 'New entry'], 'Entry'],
  ['penance', ['Penance', 'Add penance'], 'In your own words'],
  ['After Confession', ['I went to confession'], 'In your own words'],
])(
  '400 characters in the %s editor outlast 3 minutes away and a failure',
  async (_, taps, field) => {
    const words = 'A thought.'.repeat(40);
    await launchUnlocked(withLock);
    await tap(...taps);
    await type(field, words);
    authentication.answer = 'cancel';
    await awayFor(3 * MINUTE);
    expect(wholeTree()).not.toContain('A thought');
    authentication.answer = 'pass';
    await tap('Open');
    expect(valueOf(field)).toBe(words);
  },
);

test('unlocking returns to Confession Mode, which a reminder tap and Back still do not leave', async () => {
  await launchWith(withLock);
  await tap('Confession Mode');
  authentication.answer = 'cancel';
  await awayFor(3 * MINUTE);
  await happen(notifications.tap);
  authentication.answer = 'pass';
  await tap('Open');
  await pressBack();
  expect(title()).toBe('Bless me, Father, for I have sinned.');
});

describe('unlocking', () => {
  beforeEach(() => launchWith((app) => app.lock.setEnabled(true)));

  test('returns to the tab that was left, and not to the one last asked for by name', async () => {
    await tap('I went to confession');
    await write('A secret penance');
    await tap('Save', 'Close', 'Penance, Still to do', 'Home');
    await awayFor(3 * MINUTE);
    expect(title()).toBe('Peace be with you');
    expect(visibleText()).not.toContain('secret');
  });

  test.each([['Settings'], ['Confession Mode'], ['Penance'], ['I went to confession']])(
    'returns to the same scroll position on %s',
    async (name) => {
      await tap(name);
      await layOut();
      await scrollTo(640);
      await awayFor(3 * MINUTE);
      await layOut();
      expect(lastScrolledTo()).toBe(640);
    },
  );
});
