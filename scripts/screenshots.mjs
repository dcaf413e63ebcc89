// Saves every screen, light and dark, to dist/screenshots, and the README's strip to docs/.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './lib/chromium.mjs';
import { serve } from './lib/serve.mjs';
import { tour } from './lib/tour.mjs';

const STRIP = ['light/home', 'light/section', 'light/list', 'dark/confession-mode', 'dark/penance'];

const server = await serve('dist/web');
const browser = await chromium.launch(chromiumOptions());

for (const colorScheme of /** @type {const} */ (['light', 'dark'])) {
  const page = await browser.newPage({
    colorScheme,
    viewport: { width: 390, height: 844 },
    permissions: ['notifications'],
    reducedMotion: 'reduce',
  });
  await page.clock.install();
  await tour(page, server.url, async (name) => {
    // Past any toast.
    await page.clock.runFor(5000);
    await page.screenshot({ path: `dist/screenshots/${colorScheme}/${name}.png` });
  });
}

const images = STRIP.map((name) => readFileSync(`dist/screenshots/${name}.png`, 'base64'));
const strip = await browser.newPage({ viewport: { width: 402 * STRIP.length, height: 856 } });
await strip.setContent(
  `<style>body{margin:0;display:flex} img{margin:5px;border:1px solid #8886;border-radius:24px}</style>
   ${images.map((image) => `<img src="data:image/png;base64,${image}">`).join('')}`,
);
await strip.screenshot({ path: 'docs/screens.png', omitBackground: true });

await browser.close();
server.close();
