// A phone with a touch screen, and ways to say what can be seen on it.
import { randomUUID } from 'node:crypto';

import { browserDatabase, changedDatabase } from '../../scripts/lib/database.mjs';
import { expect, test as base } from './fixtures.mjs';
import { thumbOn } from './thumb.mjs';

export { expect };

const WRITTEN = { createdAt: Date.parse('2025-03-01'), updatedAt: Date.parse('2025-03-01') };
const DAY = '2025-03-01';

function fill(database, { items = [], entries = [], penances = [], dates = [] }) {
  function insert(table, row) {
    const values = { id: randomUUID(), ...row };
    const columns = Object.keys(values);
    database.run(
      `INSERT OR REPLACE INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
      Object.values(values),
    );
  }
  database.exec('BEGIN');
  const settings = { onboardingDone: 1, appLock: 0, retention: 'deleteAfterConfession' };
  insert('settings', { id: 1, ...settings, historyEnabled: Math.sign(dates.length) });
  insert('entitlement', { id: 1, unlocked: 1, productId: '', purchaseToken: '' });
  for (const [position, text] of items.entries()) {
    insert('listItems', { position, status: 'active', ...WRITTEN, updatedOn: DAY, text });
  }
  for (const body of entries.toReversed()) {
    insert('journalEntries', { ...WRITTEN, writtenOn: DAY, title: '', body });
  }
  for (const { prayers = {}, ...penance } of penances.toReversed()) {
    const blank = { assignedOn: DAY, days: 1, daysDone: 0, text: '' };
    insert('penances', { ...blank, ...penance, prayers: JSON.stringify(prayers) });
  }
  for (const date of dates) insert('confessionDates', { date });
  database.exec('COMMIT');
}

export const test = base.extend({
  hasTouch: true,
  isMobile: true,

  thumb: async ({ page }, provide) => provide(await thumbOn(page)),

  /** Opens the unlocked app on Home. Each kind of record is given in the order that it shows. */
  openWith: ({ page, context, url, person }, provide) =>
    provide(async (records = {}) => {
      await page.goto(url, { waitUntil: 'domcontentloaded' });
      await person.heading('Welcome').waitFor();
      await page.goto('about:blank');
      const empty = await browserDatabase({ context, url });
      const filled = changedDatabase(empty, (database) => fill(database, records));
      await browserDatabase({ context, url }, filled);
      await page.goto(url, { waitUntil: 'domcontentloaded' });
      await person.heading('Peace be with you').waitFor();
    }),
});

/** Words that begin with their number, so that no two are alike. */
export const wordsOf = (number, length = 24) =>
  `${`Number ${number} ${'was short with someone at home and '.repeat(90)}`.slice(0, length - 1)}.`;

/** `lengths` gives the long ones, by their number. */
export const listOf = (count, lengths = {}) =>
  Array.from({ length: count }, (_, index) => wordsOf(index + 1, lengths[index + 1]));

export const revealed = (page) => page.getByRole('button', { expanded: true });

export const expectRevealed = (page, words) => expect(revealed(page)).toContainText(words);

export const expectSpoken = (page, words) => expect(page.getByTestId('spoken')).toHaveText(words);

/** `text` is the text size, in per cent. */
export async function setScreen(page, { width, height, text = 100 }) {
  if (width) await page.setViewportSize({ width, height });
  const standard = Math.round(0.16 * text);
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard } });
  await expect(page.locator('html')).toHaveCSS('font-size', `${standard}px`);
}

export const smallWithLargeText = (page) => setScreen(page, { width: 320, height: 568, text: 200 });

export const PHONES = [
  ['a usual phone', () => {}],
  ['a small phone with large text', smallWithLargeText],
];

/** Scrolls a long list until it has drawn a row. */
export async function scrollToRow(page, row, step = 1200) {
  await expect(async () => {
    await page.evaluate((by) => {
      let list = document.elementFromPoint(200, 300);
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop += by;
    }, step);
    await row.evaluate((drawn) => drawn.scrollIntoView({ block: 'center' }), null, {
      timeout: 300,
    });
    await expect(row).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 120_000 });
}

/** Runs in the page. A part counts as seen only if no bar or button lies over it. */
function partSeen(element) {
  const { left, right, top, bottom, width } = element.getBoundingClientRect();
  const inset = Math.min(16, width / 3);
  const isClear = (y) =>
    [left + inset, left + width / 2, right - inset].every((x) =>
      element.contains(document.elementFromPoint(x, y)),
    );
  if (!isClear(top + 4)) return 'not its first line';
  if (isClear(bottom - 4)) return 'whole';
  let scroller = element.parentElement;
  while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
  // A card's padding, and the margin that is left above it.
  return top - scroller.getBoundingClientRect().top < 32 ? 'as much as fits' : 'cut off';
}

export const expectWhole = (target) =>
  expect.poll(() => target.evaluate(partSeen), `${target}`).toBe('whole');

/** Whole, or else filling the screen from its first line. */
export const expectFromFirstLine = (target) =>
  expect.poll(() => target.evaluate(partSeen), `${target}`).toMatch(/^(whole|as much as fits)$/);
