// Saves every screen, light and dark, to dist/screenshots, and the README's strip to docs/.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './lib/chromium.mjs';
import { detours } from './lib/detours.mjs';
import { serve } from './lib/serve.mjs';
import { tour } from './lib/tour.mjs';

const STRIP = ['light/home', 'light/section', 'light/list', 'dark/confession-mode', 'dark/penance'];

const server = await serve('dist/web');
const browser = await chromium.launch(chromiumOptions());

for (const colorScheme of /** @type {const} */ (['light', 'dark'])) {
  for (const route of [tour, detours]) {
    const context = await browser.newContext({
      colorScheme,
      viewport: { width: 390, height: 844 },
      permissions: ['notifications'],
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    await page.clock.install();
    await route(page, server.url, async (name) => {
      // Past any toast.
      await page.clock.runFor(5000);
      await page.screenshot({ path: `dist/screenshots/${colorScheme}/${name}.png` });
    });
    await context.close();
  }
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
