module.exports = {
  displayName: 'browser',
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Functions given to page.evaluate run in the browser, where Babel's helpers do not exist.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  sandboxInjectedGlobals: ['Math'],
  globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
  // These tests run audio in real time, which parallel browsers would starve.
  maxWorkers: 1,
  testTimeout: 300_000,
};
