// Gathers the app's fonts from the installed packages, and cuts Ionicons down to the icons in use.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

// @ts-expect-error The package has no types.
import subsetFont from 'subset-font';

import { filesIn } from './lib/files.mjs';

const { resolve } = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// Android finds a font by its file's name and iOS by its PostScript name, so the two are the same.
const NUNITO = {
  'Nunito-SemiBold': '600SemiBold/Nunito_600SemiBold',
  'Nunito-Bold': '700Bold/Nunito_700Bold',
  'Nunito-ExtraBold': '800ExtraBold/Nunito_800ExtraBold',
};

/** @returns {Record<string, number>} The code point of each icon whose name is quoted in the source. */
function glyphsInUse() {
  const quoted = new Set(
    filesIn('src').flatMap((file) =>
      readFileSync(file, 'utf8').match(/(?<=['"`])[\w-]+(?=['"`])/g),
    ),
  );
  const glyphs = JSON.parse(readFileSync(resolve(`${ICONS}/glyphmaps/Ionicons.json`), 'utf8'));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

mkdirSync('public/fonts', { recursive: true });
for (const [name, file] of Object.entries(NUNITO)) {
  copyFileSync(resolve(`@expo-google-fonts/nunito/${file}.ttf`), `public/fonts/${name}.ttf`);
}

const glyphs = glyphsInUse();
const everyIcon = readFileSync(resolve(`${ICONS}/Fonts/Ionicons.ttf`));
const characters = String.fromCodePoint(...Object.values(glyphs));
writeFileSync('public/fonts/Ionicons.ttf', await subsetFont(everyIcon, characters));
writeFileSync('public/fonts/Ionicons.json', JSON.stringify(glyphs));
