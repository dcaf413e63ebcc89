import { AxeBuilder } from '@axe-core/playwright';

import { SAMPLE_WORDS, tour } from '../../scripts/lib/tour.mjs';
import { expect, test } from './fixtures.mjs';

/** Runs in the page. Lists each control that is too small or out of reach, and each clipped text. */
function layoutFaults() {
  const faults = [];
  const live = (element) =>
    element.checkVisibility() && !element.closest('[inert],[aria-hidden=true]');
  const name = (element) => element.ariaLabel ?? element.textContent.slice(0, 30);
  const positions = [...document.querySelectorAll('div')].map((div) => [div, div.scrollTop]);
  const CONTROLS = 'button,input,textarea,[role=tab],[role=radio],[role=switch]';

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(live)) {
    control.scrollIntoView({ block: 'center' });
    const { left, right, top, bottom, width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`too small: ${name(control)}`);
    if (left < -0.5 || right > innerWidth + 0.5) faults.push(`off the side: ${name(control)}`);
    const middle = (Math.max(top, 0) + Math.min(bottom, innerHeight)) / 2;
    const reachable = [middle, top + 8, bottom - 8].some((y) =>
      control.contains(document.elementFromPoint((left + right) / 2, y)),
    );
    if (!reachable && control.ariaDisabled !== 'true') faults.push(`covered: ${name(control)}`);
  }

  for (const text of [...document.querySelectorAll('[dir=auto]:not(input,textarea)')].filter(
    live,
  )) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const { left, right } = range.getBoundingClientRect();
    if (left < -0.5 || right > innerWidth + 8) faults.push(`clipped at the side: ${name(text)}`);
    text.scrollIntoView({ block: 'end' });
    if (text.getBoundingClientRect().bottom > innerHeight + 1)
      faults.push(`clipped: ${name(text)}`);
  }

  // A script can scroll what a finger cannot, so anything that had to move must allow both.
  for (const [div, scrollTop] of positions) {
    if (div.scrollTop > scrollTop + 1 && getComputedStyle(div).overflowY === 'hidden') {
      faults.push(`does not scroll: ${name(div)}`);
    }
    div.scrollTop = scrollTop;
  }
  if (document.body.scrollTop + scrollY > 0) faults.push('the page itself overflows');
  return faults;
}

async function faultsOnTour(page, url, find, words) {
  const faults = [];
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tour(
    page,
    url,
    async (name) => faults.push(...(await find()).map((fault) => `${name}: ${fault}`)),
    words,
  );
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen, ${colorScheme}`, async ({ page, url }) => {
    await page.emulateMedia({ colorScheme });
    const faults = await faultsOnTour(page, url, async () => {
      await page.locator('#toasts').waitFor({ state: 'hidden' });
      const { violations, passes } = await new AxeBuilder({ page }).analyze();
      // axe passes over the contrast of any text that has something drawn above it.
      const measured = [...passes, ...violations].some(({ id }) => id === 'color-contrast');
      if (!measured) return ['contrast was not measured'];
      return violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`);
    });
    expect(faults).toEqual([]);
  });
}

test('every target is at least 44 points, and can be reached', async ({ page, url }) => {
  expect(await faultsOnTour(page, url, () => page.evaluate(layoutFaults))).toEqual([]);
});

test('at 320 points wide with text at 200%, nothing is clipped or out of reach', async ({
  page,
  url,
}, info) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const items = [
    `${'W'.repeat(60)} ${'many more words '.repeat(28)}`.slice(0, 499) + '.',
    'b',
    'c',
  ];
  let stops = 0;
  const find = async () => {
    await page.screenshot({ path: info.outputPath(`${String(++stops).padStart(2, '0')}.png`) });
    return page.evaluate(layoutFaults);
  };
  expect(await faultsOnTour(page, url, find, { ...SAMPLE_WORDS, items })).toEqual([]);
  await expect(page.getByText('Add to my list')).toHaveCSS('font-size', '34px');
});

test('a keyboard alone gets out of Confession Mode, and a sheet takes the focus', async ({
  page,
  person,
  url,
}) => {
  async function choose(name) {
    await person.control(name).waitFor();
    for (let presses = 0; presses < 30; presses++) {
      if (await person.control(name).evaluate((element) => element === document.activeElement))
        break;
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
  }

  await person.begin(url);
  await choose('Penance');
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  for (const name of ['Confession Mode', 'Done', 'Leave Confession Mode']) await choose(name);
  await expect(person.heading('Did you make your confession?')).toBeFocused();
  await choose('Yes');
  await choose('Save');
  await expect(person.text('Today')).toBeVisible();
});
