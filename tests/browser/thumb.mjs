import { expect } from '@playwright/test';

import { personAt } from '../../scripts/lib/person.mjs';

const UNHURRIED_MS = 1500;
const CONTACT_MS = 70;
const STEPS = 20;

/** Runs in the page. An element's middle, if it is still and a finger would reach it there. */
async function restingMiddle(element) {
  const frame = () => new Promise(requestAnimationFrame);
  function middle() {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }
  const before = middle();
  await frame().then(frame);
  const { x, y } = middle();
  if (x !== before.x || y !== before.y) return null;
  if (element.contains(document.elementFromPoint(x, y))) return { x, y };
  element.scrollIntoView({ block: 'center' });
  return null;
}

/**
 * Touches the page. Each touch carries its own time, so the app sees the gap that a test asks for
 * however slow the machine is. Playwright's fake clock replaces those times: do not install it.
 */
export async function thumbOn(page) {
  const session = await page.context().newCDPSession(page);
  const { control } = personAt(page);
  let now = Date.now();

  function send(type, touchPoints, afterMs) {
    now += afterMs;
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: now / 1000 });
  }
  // A touch dated before the page was loaded would reach it with no time at all.
  const unhurried = () => Math.max(UNHURRIED_MS, Date.now() - now);
  const down = (spot, afterMs = unhurried()) => send('touchStart', [spot], afterMs);
  const up = (afterMs = CONTACT_MS) => send('touchEnd', [], afterMs);

  /** Both are sent at once, or a slow page would turn the tap into a long press. */
  const tapAt = (spot, afterMs) => Promise.all([down(spot, afterMs), up()]);

  /** Not by Playwright's trial tap, which sends touches of its own between the test's. */
  async function spotOf(target) {
    const found = typeof target === 'string' ? control(target) : target;
    let spot;
    const find = async () => (spot = await found.evaluate(restingMiddle));
    await expect.poll(find, { intervals: [0], message: `${found}` }).not.toBeNull();
    return spot;
  }

  return {
    down,
    up,
    moveTo: (spot) => send('touchMove', [spot], 16),
    tapAt,
    spotOf,

    async tap(...targets) {
      for (const target of targets) await tapAt(await spotOf(target));
    },

    /** Chromium matches a scroll's touches to its frames, so these keep the real time. */
    async scroll({ x, y }, lower) {
      const touch = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints });
      const at = (step) => [{ x, y: y + (lower * step) / STEPS }];
      await Promise.all([touch('touchStart', at(0)), touch('touchMove', at(2))]);
      for (let step = 3; step <= STEPS; step++) await touch('touchMove', at(step));
      await touch('touchEnd', []);
    },

    /** Moves a finger that is down, in small steps. */
    async slide({ x, y }, right, lower) {
      for (let step = 1; step <= STEPS; step++) {
        const spot = { x: x + (right * step) / STEPS, y: y + (lower * step) / STEPS };
        await send('touchMove', [spot], 16);
      }
    },

    /** Holds until the question has opened, and then lets go. */
    async holdDone() {
      await down(await spotOf('Done'));
      await page.getByRole('dialog').waitFor();
      await up(700);
    },
  };
}
