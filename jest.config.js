module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'backend',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{backend,contract,dev,scripts}/**/*.test.ts',
        '<rootDir>/test/native-projects/**/*.test.ts',
      ],
      transform: { '\\.ts$': '@swc/jest' },
    },
  ],
};
