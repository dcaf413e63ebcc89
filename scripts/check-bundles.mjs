// Fails the build if the pretend store, which unlocks for nothing, has reached a phone bundle, or
// if a phone bundle needs something that metro.config.js leaves out.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { filesIn } from './lib/files.mjs';

/** @type {(platform: string, words: string) => boolean} */
const contains = (platform, words) =>
  filesIn(`dist/${platform}/_expo`).some((file) => readFileSync(file).includes(words));

const TEST_STORE = 'Test store: no money is taken';
const REAL_STORE = 'The store does not list the product';

for (const platform of ['ios', 'android', 'web']) {
  const isPhone = platform !== 'web';
  assert.equal(
    contains(platform, TEST_STORE),
    !isPhone,
    `The test store, in the ${platform} bundle`,
  );
  assert.equal(
    contains(platform, REAL_STORE),
    isPhone,
    `The real store, in the ${platform} bundle`,
  );
}
console.log('The phone bundles hold the real store, and only the web build holds the test store.');

/** How each part that is left out would be named, and the files known to name it and never use it. */
const LEFT_OUT = [
  {
    use: /(Readable|Writable|Transform|TextDecoder|TextEncoder)Stream/,
    unusedIn: /\/expo\/src\/winter\//,
  },
  { use: /expo\/devtools/, unusedIn: /\/SQLiteDevToolsClient\.js$/ },
  {
    use: /\b((Bounce|Fade|Flip|LightSpeed|Pinwheel|Roll|Rotate|Slide|Stretch|Zoom)(In|Out)|(Curved|EntryExit|Fading|Jumping|Linear|Sequenced)Transition)/,
    unusedIn: /\/react-native-reanimated\/src\/index\.ts$/,
  },
];

const sourceMaps = ['ios', 'android']
  .flatMap((platform) => filesIn(`dist/${platform}/_expo`))
  .filter((file) => file.endsWith('.map'));
assert.equal(sourceMaps.length, 2, 'A source map for each phone');

for (const map of sourceMaps) {
  /** @type {{ sources: string[], sourcesContent: string[] }} */
  const { sources, sourcesContent } = JSON.parse(readFileSync(map, 'utf8'));
  for (const { use, unusedIn } of LEFT_OUT) {
    const users = sources.filter((file, n) => use.test(sourcesContent[n]) && !unusedIn.test(file));
    assert.deepEqual(users, [], `These need what metro.config.js leaves out: ${users.join(', ')}`);
  }
}
console.log('The phone bundles need nothing that is left out of them.');
