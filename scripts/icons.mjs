// Draws the app's icons from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './lib/chromium.mjs';

const { violet, paper, white } = JSON.parse(
  readFileSync('src/presentation/theme/palette.json', 'utf8'),
);
const mark = readFileSync('assets/mark.svg', 'utf8');

const ICONS = [
  { name: 'icon', size: 1024, share: 66, style: `color:${paper};background:${violet}` },
  { name: 'mark-padded', size: 1024, share: 46, style: `color:${paper}` },
  { name: 'mark', size: 96, share: 100, style: `color:${white}` },
  {
    name: 'splash',
    size: 512,
    share: 62,
    style: `color:${paper};background:${violet};border-radius:50%`,
  },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, share, style } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body{margin:0} div{height:100vh;display:grid;place-items:center;${style}} svg{width:${share}%}</style><div>${mark}</div>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
