import { personAt } from '../../scripts/lib/person.mjs';

const UNHURRIED_MS = 1500;
const CONTACT_MS = 70;
const STEPS = 20;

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
  const down = (spot, afterMs = UNHURRIED_MS) => send('touchStart', [spot], afterMs);
  const up = (afterMs = CONTACT_MS) => send('touchEnd', [], afterMs);

  /** Both are sent at once, or a slow page would turn the tap into a long press. */
  const tapAt = (spot, afterMs) => Promise.all([down(spot, afterMs), up()]);

  /** The middle of a control, once it is on screen and still. */
  async function spotOf(target) {
    const found = typeof target === 'string' ? control(target) : target;
    await found.tap({ trial: true });
    const { x, y, width, height } = await found.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  return {
    down,
    up,
    tapAt,
    spotOf,

    async tap(...targets) {
      for (const target of targets) await tapAt(await spotOf(target));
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
