const createPlatformProjects = require('./jest.projects');

module.exports = {
  testTimeout: 60_000,
  projects: createPlatformProjects({ testPathIgnorePatterns: ['/node_modules/', '/acceptance/'] }),
};
