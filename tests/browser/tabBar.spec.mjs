import { expect, test } from './fixtures.mjs';

/** Each place that the highlight is drawn on its way to a tapped tab, measured from the tab's own. */
async function highlightPlaces(page, name) {
  const tab = page.getByRole('tab', { name });
  const watching = await tab.evaluateHandle((target) => {
    const highlight = document.querySelector('[data-testid=tab-highlight]');
    const places = new Set();
    const note = () =>
      places.add(
        Math.round(highlight.getBoundingClientRect().x - target.getBoundingClientRect().x) || 0,
      );
    new MutationObserver(note).observe(highlight, { attributes: true });
    note();
    return places;
  });
  await tab.click();
  const places = () => watching.evaluate((seen) => [...seen]);
  await expect.poll(places).toContain(0);
  return places();
}

test('the highlight comes to rest under each tab, on a small phone and a wide screen', async ({
  page,
  person,
  url,
}) => {
  await person.begin(url);
  for (const width of [320, 800]) {
    await page.setViewportSize({ width, height: 700 });
    for (const name of ['Penance', 'Prepare', 'My List', 'Home']) {
      const tab = page.getByRole('tab', { name });
      await tab.click();
      await expect(async () => {
        const [highlight, box] = [
          await page.getByTestId('tab-highlight').boundingBox(),
          await tab.boundingBox(),
        ];
        for (const side of ['x', 'y', 'width', 'height'])
          expect(highlight[side]).toBeCloseTo(box[side], 0);
      }).toPass({ timeout: 15_000 });
    }
  }
});

test('under Reduce Motion the highlight is never seen between tabs', async ({
  page,
  person,
  url,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await person.begin(url);
  expect(await highlightPlaces(page, 'Penance')).toEqual([expect.any(Number), 0]);
});
