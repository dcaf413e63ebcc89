import { setTimeout as sleep } from 'node:timers/promises';

/** @typedef {import('@playwright/test').Page} Page */

/** The app drops a second press that comes sooner than this, near the first. */
const BETWEEN_TAPS_MS = 450;
const NEAR = 60;

/** @type {WeakMap<Page, { x: number, y: number, at: number }>} */
const lastTaps = new WeakMap();

/**
 * What a person does with the browser build, by the names that they see or hear.
 * @param {Page} page
 */
export function personAt(page) {
  const dialog = page.getByRole('dialog');

  /**
   * A control whose name is this, or starts with this and a comma. An open sheet comes first.
   * @param {string} name
   */
  function control(name) {
    const pattern = new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
    return /** @type {const} */ (['tab', 'radio', 'switch', 'checkbox'])
      .reduce(
        (found, role) => found.or(page.getByRole(role, { name: pattern })),
        page.getByRole('button', { name: pattern }),
      )
      .last();
  }

  /**
   * Waits as someone does who means it, and never presses twice in one spot at once.
   * @param {import('@playwright/test').Locator} target
   */
  async function restBefore(target) {
    await target.click({ trial: true });
    const box = await target.boundingBox();
    const spot = { x: box ? box.x + box.width / 2 : 0, y: box ? box.y + box.height / 2 : 0 };
    const last = lastTaps.get(page);
    if (last && Math.hypot(spot.x - last.x, spot.y - last.y) < NEAR) {
      await sleep(Math.max(0, last.at + BETWEEN_TAPS_MS - Date.now()));
    }
    return spot;
  }

  /** @param {import('@playwright/test').Locator} target */
  async function press(target) {
    const spot = await restBefore(target);
    await target.click();
    lastTaps.set(page, { ...spot, at: Date.now() });
  }

  /** @param {...string} names */
  async function tap(...names) {
    for (const name of names) await press(control(name));
  }

  /**
   * Presses a button that leads through text, after as many "Read on" as come before it.
   * @param {string} name
   */
  async function readOnTo(name) {
    const leading = control(name).or(control('Read on')).last();
    for (let label; label !== name; await press(leading)) {
      await restBefore(leading);
      label = await leading.getAttribute('aria-label');
    }
  }

  /** @param {string} label */
  const field = (label) => page.getByRole('textbox', { name: label, exact: true });

  /** @param {string | RegExp} words */
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true }).first();

  /** @param {string | RegExp} title */
  const heading = (title) => page.getByRole('heading', { name: title, exact: true }).first();

  return {
    dialog,
    control,
    press,
    tap,
    readOnTo,
    field,
    text,
    heading,

    /** @param {string} url */
    async begin(url) {
      await page.goto(url);
      await tap('Continue');
      await heading('Peace be with you').waitFor();
    },

    /** From My List. @param {string} words */
    async addItem(words) {
      await tap('Add');
      await field('In your own words').fill(words);
      await tap('Save');
      await heading('My List').waitFor();
    },

    /** From Home, and back to it. */
    async buyUnlock() {
      await tap('Journal', 'Buy');
      await heading('Peace be with you').waitFor();
    },

    async holdDone() {
      const spot = await restBefore(control('Done'));
      await control('Done').hover();
      await page.mouse.down();
      await dialog.waitFor();
      await page.mouse.up();
      lastTaps.set(page, { ...spot, at: Date.now() });
    },
  };
}
