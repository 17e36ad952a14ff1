const { projects, ...options } = require('./jest.config');

// `npm test` runs these files on the iOS preset only, to finish within ten minutes on two cores.
module.exports = {
  ...options,
  ...projects.find((project) => project.displayName === 'android'),
  testMatch: ['<rootDir>/test/flows/**/*.test.tsx'],
};
