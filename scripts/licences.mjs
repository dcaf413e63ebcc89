// Writes the notices that About shows, for what is in the phone exports in `dist` or is linked
// natively. With --check it fails if the committed file differs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { scanDependencies } from '@callstack/licenses/node';

import { filesIn } from './lib/files.mjs';

const OUTPUT = 'assets/licences.json';
const TERMS_BEGIN = /Permission is hereby|Permission to use|Redistribution and use|This Font Soft/;

/** @type {(file: string) => string} */
const read = (file) => readFileSync(file, 'utf8');

/** @type {(platform: string) => string[]} */
function bundledPackages(platform) {
  const maps = filesIn(`dist/${platform}`).filter((file) => file.endsWith('.map'));
  return maps
    .flatMap((file) => JSON.parse(read(file)).sources)
    .flatMap((source) => source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? []);
}

/** @type {(platform: string) => string[]} */
function linkedPackages(platform) {
  const cli = 'node_modules/expo/bin/autolinking';
  /** @param {string} command */
  const ask = (command) =>
    JSON.parse(String(execFileSync(process.execPath, [cli, command, '-p', platform, '--json'])));
  /** @type {{ packageName: string }[]} */
  const modules = ask('resolve').modules;
  const others = Object.keys(ask('react-native-config').dependencies);
  return [...modules.map(({ packageName }) => packageName), ...others];
}

const shipped = new Set(
  ['ios', 'android'].flatMap((name) => [...bundledPackages(name), ...linkedPackages(name)]),
);

/** @type {(name: string) => string} Parts of React Native and Metro have no file of their own. */
const textNotFound = (name) =>
  /^(@react-native\/|metro-)/.test(name)
    ? read('node_modules/react-native/LICENSE')
    : read(`node_modules/${name}/LICENSE.txt`);

const ICON_SETS = read(
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/LICENSE',
);

/** These come inside packages that have other licences. */
const FONTS = [
  {
    name: 'Nunito',
    type: 'OFL-1.1',
    content: read('node_modules/@expo-google-fonts/nunito/LICENSE_FONT'),
  },
  { name: 'react-native-vector-icons', type: 'MIT', content: ICON_SETS },
  {
    name: 'Ionicons',
    type: 'MIT',
    content: ICON_SETS.replace(
      /Copyright.*/,
      'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    ),
  },
];

/** @type {(text: string) => string} Joins wrapped lines, for a narrow screen. */
const reflowed = (text) =>
  text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

/**
 * Each set of terms stands once, under the copyright notices of all that use it.
 * @type {Map<string, { title: string, terms: string, holders: Map<string, Set<string>> }>}
 */
const byTerms = new Map();
const packages = Object.values(scanDependencies('package.json'))
  .filter(({ name }) => shipped.has(name))
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));
for (const { name, type, content = textNotFound(name) } of [...FONTS, ...packages]) {
  const text = reflowed(content);
  const split = Math.max(0, text.search(TERMS_BEGIN));
  const [notice, terms] = [text.slice(0, split).replace(/\s+/g, ' ').trim(), text.slice(split)];
  const key = terms.replace(/\W/g, '');
  const group = byTerms.get(key) ?? { title: `${type} licence`, terms, holders: new Map() };
  byTerms.set(key, group);
  group.holders.set(notice, (group.holders.get(notice) ?? new Set()).add(name));
}

const notes = [...byTerms.values()].map(({ title, terms, holders }) => {
  const notices = [...holders].map(([notice, names]) => `${[...names].join(', ')}\n${notice}`);
  return { title, body: [...notices, terms].join('\n\n') };
});
const json = `${JSON.stringify(notes, null, 2)}\n`;

if (process.argv.includes('--check')) {
  assert.ok(read(OUTPUT) === json, `${OUTPUT} is out of date. Run: npm run licences`);
} else writeFileSync(OUTPUT, json);
