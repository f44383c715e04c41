module.exports = {
  // Each test runs two backends with their labelers, so test files run one at a time.
  maxWorkers: 1,
  testEnvironment: 'node',
  testTimeout: 120_000,
  transform: { '\\.ts$': '@swc/jest' },
};
