import { expect } from '@playwright/test';

/** Runs in the page. Says of each line of a text whether a person can see all of it. */
async function linesInView(element) {
  for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
  const range = document.createRange();
  range.selectNodeContents(element);
  return [...range.getClientRects()]
    .filter(({ width }) => width > 12)
    .map(({ left, top, bottom }) =>
      [top + 3, bottom - 3].every((y) => element.contains(document.elementFromPoint(left + 2, y))),
    );
}

/** Taps while the button reads "Read on", and fails unless each line was on screen by then. */
export async function readToTheEnd(page, text, tap) {
  const readOn = page.getByRole('button', { name: 'Read on' });
  let seen = await text.evaluate(linesInView);
  for (let taps = 0; seen.includes(false) || (await readOn.isVisible()); taps++) {
    expect(taps).toBeLessThan(seen.length);
    await expect(readOn).toBeVisible();
    await tap();
    seen = (await text.evaluate(linesInView)).map((inView, line) => inView || seen[line]);
  }
}
