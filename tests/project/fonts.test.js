import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import everyGlyph from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { typeStyles } from '@/presentation/theme/typography';

const ROOT = path.resolve(__dirname, '../..');
let copy;

const read = (file) => fs.readFileSync(path.join(copy, file));

// Generates the real native projects for an app whose source names two icons.
beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'quiet-prep-fonts-'));
  for (const name of [
    'package.json',
    'app.config.js',
    'native',
    'assets',
    'src/presentation/theme/palette.json',
  ]) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  fs.writeFileSync(
    path.join(copy, 'src/Sample.tsx'),
    `<Card icon="pizza" badge={sunny ? 'boat-outline' : 'no-such-icon'} />`,
  );
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  const prebuild = [path.join(ROOT, 'scripts/expo.mjs'), 'prebuild', '--no-install'];
  execFileSync(process.execPath, prebuild, { cwd: copy, stdio: 'pipe' });
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

test('only the icons that the source names are shipped', () => {
  const shipped = JSON.parse(read('public/fonts/Ionicons.json'));
  expect(shipped).toMatchObject({
    pizza: everyGlyph.pizza,
    'boat-outline': everyGlyph['boat-outline'],
  });
  expect(shipped).not.toHaveProperty('sunny');
  expect(read('public/fonts/Ionicons.ttf').length).toBeLessThan(10_000);
});

const families = new Set(Object.values(typeStyles).map(({ fontFamily }) => fontFamily));

test.each(['Ionicons', ...families])('both phones have %s built in, by that name', (family) => {
  const font = read(`android/app/src/main/assets/fonts/${family}.ttf`);
  expect(String(read('ios/QuietPrep/Info.plist'))).toContain(`<string>${family}.ttf</string>`);
  // iOS goes by the name inside the file, which is in big-endian UTF-16.
  expect(font.includes(Buffer.from(family, 'utf16le').swap16())).toBe(true);
});
