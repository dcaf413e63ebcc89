// Runs the cases in tests/engines on the Hermes VM, once in each time zone.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const VM = `node_modules/hermes-engine-cli/${BINARIES}/hermes`;
const TIME_LIMIT_MS = 60_000;

/** @type {(entry: string, format: 'iife' | 'esm') => string} */
const bundle = (entry, format) =>
  buildSync({ entryPoints: [entry], bundle: true, write: false, format, alias: { '@': './src' } })
    .outputFiles[0].text;

/** @type {{ ZONES: { name: string }[] }} */
const { ZONES } = await import(
  `data:text/javascript,${encodeURIComponent(bundle('tests/engines/zones.js', 'esm'))}`
);

// This VM has no classes and no block scope, which the app's Babel preset can do without.
const program = transformSync(bundle('tests/engines/onHermes.js', 'iife'), {
  filename: 'cases.js',
  configFile: false,
  presets: [
    ['babel-preset-expo', { enableBabelRuntime: false, unstable_transformProfile: 'default' }],
  ],
})?.code;

const folder = mkdtempSync(path.join(tmpdir(), 'quiet-prep-hermes-'));
const file = path.join(folder, 'cases.js');
let passed = 0;
let failed = 0;

/** @param {string} report */
function fail(report) {
  failed++;
  console.log(`FAIL ${report}`);
}

for (const { name: zone } of ZONES) {
  writeFileSync(file, `var ZONE_NAME = ${JSON.stringify(zone)};\n${program}`);
  const { status, stdout, stderr, error } = spawnSync(VM, ['-w', file], {
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
    timeout: TIME_LIMIT_MS,
  });
  if (status !== 0 || !stdout) {
    fail(`${zone}: the VM did not finish. ${error ?? stderr}`);
    continue;
  }
  for (const line of stdout.trim().split('\n')) {
    const { name, actual, expected } = JSON.parse(line);
    if (isDeepStrictEqual(actual, expected)) passed++;
    else
      fail(
        `${zone}: ${name}\n  expected ${JSON.stringify(expected)}\n  received ${JSON.stringify(actual)}`,
      );
  }
}

rmSync(folder, { recursive: true });
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
