// `npm run build:phones` makes the exact comparison, which needs the exported bundles.
import fs from 'node:fs';

import LICENCES from '../../assets/licences.json';
import { dependencies, devDependencies } from '../../package.json';

const NOT_ON_A_PHONE = ['expo-build-properties', 'react-dom', 'react-native-web'];

const letters = (text) => text.replace(/[^a-z0-9]/gi, '');
const noteFor = (name) => LICENCES.find(({ body }) => body.split(/\n|, /).includes(name));

test.each(Object.keys(dependencies).filter((name) => !NOT_ON_A_PHONE.includes(name)))(
  'the installed licence of %s is shown whole. If not, run "npm run licences"',
  (name) => {
    const file = fs.readdirSync(`node_modules/${name}`).find((each) => /^licen[cs]e/i.test(each));
    const lines = fs.readFileSync(`node_modules/${name}/${file}`, 'utf8').split('\n');
    const shown = letters(noteFor(name)?.body ?? '');
    expect(lines.filter((line) => !shown.includes(letters(line)))).toEqual([]);
  },
);

test('nothing is listed that only builds or tests the app', () => {
  expect([...Object.keys(devDependencies), ...NOT_ON_A_PHONE].filter(noteFor)).toEqual([]);
});
