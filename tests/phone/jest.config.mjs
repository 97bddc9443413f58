import appJestConfig from '../../app/jest.config.js';

// `testTimeout` is not an option of a project.
const { testTimeout, ...appConfig } = appJestConfig;

function createProject(platform) {
  return {
    ...appConfig,
    displayName: platform,
    clearMocks: true,
    // Babel reads its configuration from the root directory.
    rootDir: `${import.meta.dirname}/../../app`,
    roots: [import.meta.dirname],
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFilesAfterEnv: [
      ...appConfig.setupFilesAfterEnv,
      `${import.meta.dirname}/support/configureTests.ts`,
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './support/startServerProcess.cjs',
  globalTeardown: './support/stopServerProcess.cjs',
  maxWorkers: 2,
  testTimeout: 180_000,
};
