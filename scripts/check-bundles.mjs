// Fails the build if the pretend store, which unlocks for nothing, has reached a phone bundle.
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
