const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'backend'),
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
  testTimeout,
};
