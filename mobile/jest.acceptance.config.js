const createPlatformProjects = require('./jest.projects');

module.exports = {
  testTimeout: 120_000,
  verbose: true,
  globalSetup: '<rootDir>/acceptance/support/startServer.js',
  globalTeardown: '<rootDir>/acceptance/support/stopServer.js',
  projects: createPlatformProjects({ testMatch: ['<rootDir>/acceptance/*.test.ts'] }),
};
