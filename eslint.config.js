const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** What each layer of `src` may import besides itself: other layers, and packages. */
const LAYERS = {
  domain: { layers: [], packages: ['date-fns'] },
  content: { layers: ['domain'], packages: [] },
  application: { layers: ['domain'], packages: ['date-fns', 'memoize-one', 'zustand'] },
  infrastructure: {
    layers: ['domain', 'application'],
    packages: ['expo(-[a-z-]+)?', 'react-native', 'superstruct'],
  },
  presentation: {
    layers: ['domain', 'content', 'application'],
    packages: [
      'react',
      'react-native(-[a-z-]+)?',
      '@react-navigation',
      '@react-native-community',
      '@expo-google-fonts',
      '@expo/vector-icons',
      'expo-font',
      'expo-status-bar',
      'date-fns',
      'zustand',
    ],
  },
};

const ABOVE_THE_COVER = {
  name: 'react-native',
  importNames: ['Modal', 'Alert', 'ActionSheetIOS', 'Share'],
  message: 'It would sit above the privacy cover. Use useAsk.',
};

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const REMOTE_CALLS =
  'PushToken|AutoServerRegistration|ToTopic|^kitApi$|^verifyPurchase|^sendBeacon$|^openURL$';

const layerRules = Object.entries(LAYERS).map(([layer, { layers, packages }]) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [ABOVE_THE_COVER],
        patterns: [
          {
            regex: `^(?!\\.|(${[...layers.map((name) => `@/${name}`), ...packages, '$'].join('|')})(/|$))`,
            message: `The ${layer} layer may not import this. See docs/architecture.md.`,
          },
          {
            regex: `^(\\.\\./)+(${Object.keys(LAYERS).join('|')}|App)(/|$)`,
            message: 'Reach another layer through the @/ alias.',
          },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'console'].map((property) => ({ property })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: `Identifier[name=/${REMOTE_CALLS}/]`, message: 'This can contact a server.' },
        {
          selector: 'Property[key.name="presentation"]',
          message: 'A native modal screen would sit above the privacy cover.',
        },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
    ignores: ['**/*.json'],
  },
  ...layerRules,
  {
    files: ['*.js', '*.mjs', 'native/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
