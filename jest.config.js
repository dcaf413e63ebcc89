const STAND_INS = {
  'expo-sqlite': 'sqlite',
  'expo-notifications': 'notifications',
  'expo-iap': 'store',
  'expo-local-authentication': 'authentication',
  '@react-native-community/datetimepicker': 'picker',
};

/** These meet a part that differs between the phones, so they run on both. */
const ON_BOTH = [
  'adapters/**/*',
  'screens/{controls,privacy}/*',
  'screens/{acceptance,travel}',
  'screens/confession/{mode,largeButton}',
  'screens/penance/{reminders,reminderTimes}',
  'screens/settings/{correctDate,settings,unlock}',
];

const project = (displayName, platform, patterns) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests'],
  testMatch: patterns.map((pattern) => `<rootDir>/tests/${pattern}.test.js`),
  testEnvironment: '<rootDir>/tests/support/environment.js',
  resolver: '<rootDir>/tests/support/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    ...Object.fromEntries(
      Object.entries(STAND_INS).map(([name, file]) => [
        `^${name}$`,
        `<rootDir>/tests/support/standIns/${file}`,
      ]),
    ),
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', 'ios', ['{screens,adapters}/**/*']),
    project('android', 'android', ON_BOTH),
    project('shared', 'ios', ['{rules,storage,project}/*']),
  ],
};
