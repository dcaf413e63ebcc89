const STAND_INS = {
  'expo-sqlite': 'sqlite',
  'expo-notifications': 'notifications',
  'expo-iap': 'store',
  'expo-local-authentication': 'authentication',
  '@react-native-community/datetimepicker': 'picker',
};

const project = (displayName, platform, folders) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  roots: folders.map((folder) => `<rootDir>/tests/${folder}`),
  testMatch: ['**/*.test.js'],
  testEnvironment: '<rootDir>/tests/support/environment.js',
  resolver: '<rootDir>/tests/support/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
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
    project('ios', 'ios', ['screens', 'adapters']),
    project('android', 'android', ['screens', 'adapters']),
    project('shared', 'ios', ['rules', 'storage', 'project']),
  ],
};
