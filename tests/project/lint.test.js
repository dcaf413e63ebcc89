import { execFileSync } from 'node:child_process';

const FORBIDDEN = [
  ['domain', `import '@/application/state';`, 'no-restricted-imports'],
  ['domain', `import '../application/state';`, 'no-restricted-imports'],
  ['domain', `import 'react';`, 'no-restricted-imports'],
  ['application', `import 'expo-sqlite';`, 'no-restricted-imports'],
  ['infrastructure', `import '@/presentation/format';`, 'no-restricted-imports'],
  ['presentation', `import '@/infrastructure/sqlite/sql';`, 'no-restricted-imports'],
  ['presentation', `import 'expo-haptics';`, 'no-restricted-imports'],
  ['presentation', `export { Modal } from 'react-native';`, 'no-restricted-imports'],
  ['presentation', `export const options = { presentation: 'modal' };`, 'no-restricted-syntax'],
  ['infrastructure', `void fetch('/');`, 'no-restricted-globals'],
  ['infrastructure', `void globalThis.fetch('/');`, 'no-restricted-properties'],
  ['infrastructure', `navigator.sendBeacon('/');`, 'no-restricted-syntax'],
  [
    'infrastructure',
    `export { getExpoPushTokenAsync } from 'expo-notifications';`,
    'no-restricted-syntax',
  ],
  ['infrastructure', `export { verifyPurchase, kitApi } from 'expo-iap';`, 'no-restricted-syntax'],
  ['application', `console.log('words');`, 'no-console'],
];

// ESLint loads its configuration with `import()`, which Jest's sandbox does not allow.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const lint = ([layer, code]) => eslint.lintText(code, { filePath: 'src/' + layer + '/sample.ts' });
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then((results) =>
    console.log(JSON.stringify(results.map(([{ messages }]) => messages.map((m) => m.ruleId)))));
`;

let broken;
beforeAll(() => {
  broken = JSON.parse(execFileSync(process.execPath, ['-e', LINT, JSON.stringify(FORBIDDEN)]));
});

test.each(FORBIDDEN.map((row, index) => [...row, index]))(
  'in %s, the linter forbids %s',
  (_layer, _code, rule, index) => {
    expect(broken[index]).toContain(rule);
  },
);
