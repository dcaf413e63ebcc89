import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PRIVACY_POLICY } from '@/content/privacyPolicy';

let page;
beforeAll(() => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'quiet-prep-policy-'));
  execFileSync(process.execPath, [
    path.resolve(__dirname, '../../scripts/write-policy.mjs'),
    folder,
  ]);
  page = fs.readFileSync(path.join(folder, 'privacy.html'), 'utf8');
  fs.rmSync(folder, { recursive: true });
});

test('the page to host says exactly what the app says', () => {
  const { title, intro, notes } = PRIVACY_POLICY;
  const said = [...page.matchAll(/<(h1|h2|p)>(.*)<\/\1>/g)].map(([, , text]) =>
    text.replaceAll('&lt;', '<').replaceAll('&amp;', '&'),
  );
  expect(said).toEqual([title, intro, ...notes.flatMap((note) => [note.title, note.body])]);
});

test('the page to host runs nothing and loads nothing', () => {
  expect(page).not.toMatch(/<script|\b(src|href)=|url\(|@import/);
});
