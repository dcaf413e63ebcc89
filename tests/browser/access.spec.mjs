import { AxeBuilder } from '@axe-core/playwright';

import { detours, PROVOKED_ERROR } from '../../scripts/lib/detours.mjs';
import { SAMPLE_WORDS, tour } from '../../scripts/lib/tour.mjs';
import { expect, test } from './fixtures.mjs';

/** Runs in the page. Lists each control that is too small or out of reach, and each clipped text. */
function layoutFaults() {
  const faults = [];
  const live = (element) =>
    element.checkVisibility() && !element.closest('[inert],[aria-hidden=true]');
  const name = (element) => element.ariaLabel ?? element.textContent.slice(0, 30);
  const positions = [...document.querySelectorAll('div')].map((div) => [div, div.scrollTop]);
  const CONTROLS = 'button,input,textarea,[role=tab],[role=radio],[role=switch],[role=checkbox]';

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

const LONG_ITEM = `${'W'.repeat(60)} ${'many more words '.repeat(28)}`.slice(0, 499) + '.';

const ROUTES = {
  'everyday screens': (page, url, look) =>
    tour(page, url, look, { ...SAMPLE_WORDS, items: [LONG_ITEM, 'b', 'c'] }),
  'rarer screens': detours,
};

for (const [screens, route] of Object.entries(ROUTES)) {
  async function faultsOnRoute({ page, url, activity }, find) {
    const faults = [];
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await route(page, url, async (name) =>
      faults.push(...(await find(name)).map((fault) => `${name}: ${fault}`)),
    );
    if (route === detours) {
      activity.errors = activity.errors.filter((error) => !error.includes(PROVOKED_ERROR));
    }
    return faults;
  }

  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing on the ${screens}, ${colorScheme}`, async ({ page, url, activity }) => {
      await page.emulateMedia({ colorScheme });
      const faults = await faultsOnRoute({ page, url, activity }, async () => {
        await page.locator('#toasts').waitFor({ state: 'hidden' });
        const { violations, passes } = await new AxeBuilder({ page })
          .options({ rules: { 'label-content-name-mismatch': { enabled: true } } })
          .analyze();
        // axe passes over the contrast of any text that has something drawn above it.
        const measured = [...passes, ...violations].some(({ id }) => id === 'color-contrast');
        if (!measured) return ['contrast was not measured'];
        return violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`);
      });
      expect(faults).toEqual([]);
    });
  }

  test(`every target on the ${screens} is 44 points, and can be reached`, async ({
    page,
    url,
    activity,
  }) => {
    const find = () => page.evaluate(layoutFaults);
    expect(await faultsOnRoute({ page, url, activity }, find)).toEqual([]);
  });

  test(`at 320 points wide with text at 200%, the ${screens} are whole and in reach`, async ({
    page,
    url,
    activity,
  }, info) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const session = await page.context().newCDPSession(page);
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const find = async (name) => {
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      return page.evaluate(layoutFaults);
    };
    expect(await faultsOnRoute({ page, url, activity }, find)).toEqual([]);
    await expect(page.getByText(/^(Add to my list|Continue)$/)).toHaveCSS('font-size', '34px');
  });
}

test('a keyboard alone gets out of Confession Mode, and a sheet takes the focus', async ({
  page,
  person,
  url,
}) => {
  async function choose(name) {
    await person.control(name).waitFor();
    for (let presses = 0; presses < 60; presses++) {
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
  for (const name of ['Confession Mode', 'Done']) await choose(name);
  await expect(person.heading('Did you make your confession?')).toBeFocused();
  await choose('Yes');
  await choose('Each day');
  await expect(person.control('Each day')).toBeChecked();
  await choose('Glory Be');
  await choose('Save');
  await choose('Close');
  await expect(person.text('Today')).toBeVisible();
});
