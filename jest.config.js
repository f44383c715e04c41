const { availableParallelism } = require('node:os');

// Far from UTC, so that tests tell a local day from a UTC day on any machine.
process.env.TZ = 'Pacific/Auckland';

const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'nativewind',
  'react-native',
  'standard-navigation',
];

module.exports = {
  globalSetup: '<rootDir>/test/backend/globalSetup.js',
  globalTeardown: '<rootDir>/test/backend/globalTeardown.ts',
  // Each worker opens up to 10 PostgreSQL connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'backend',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{backend,contract,dev,scripts}/**/*.test.ts',
        '<rootDir>/test/{backend,native-projects}/**/*.test.ts',
      ],
      transform: { '\\.ts$': '@swc/jest' },
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/src/**/*.test.{ts,tsx}',
        '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
      ],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
      transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
      // The same package's source, as Metro resolves it. Its CommonJS build throws on import.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    },
  ],
};
