// Writes the privacy policy that the app shows as one page to host, which loads nothing else.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from 'esbuild';

const source = readFileSync(new URL('../src/content/privacyPolicy.ts', import.meta.url), 'utf8');
const { code } = transformSync(source, { loader: 'ts' });

/** @type {typeof import('../src/content/privacyPolicy')} */
const { PRIVACY_POLICY } = await import(`data:text/javascript,${encodeURIComponent(code)}`);
const { title, intro, notes } = PRIVACY_POLICY;

/** @type {(name: string, text: string) => string} */
const tag = (name, text) =>
  `<${name}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${name}>`;

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${tag('title', title)}
<style>
  main { max-width: 38rem; margin: 2rem auto; padding: 0 1rem; font: 1.0625rem/1.55 system-ui, sans-serif; }
  h2 { margin: 2rem 0 0; font-size: 1.2rem; }
  p { margin: 0.4rem 0; }
</style>
<main>
${tag('h1', title)}
${tag('p', intro)}
${notes.flatMap((note) => [tag('h2', note.title), tag('p', note.body)]).join('\n')}
</main>
</html>
`;

writeFileSync(path.join(process.argv[2], 'privacy.html'), page);
