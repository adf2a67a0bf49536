module.exports = {
  displayName: 'browser',
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
  sandboxInjectedGlobals: ['Math'],
  globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
  // These tests run audio in real time, which parallel browsers would starve.
  maxWorkers: 1,
  testTimeout: 180_000,
};
