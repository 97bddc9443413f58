import appJestConfig from '../../app/jest.config.js';

// `maxWorkers` and `testTimeout` are not options of a project.
const { maxWorkers, testTimeout, ...appConfig } = appJestConfig;

function createProject(platform) {
  return {
    ...appConfig,
    displayName: platform,
    clearMocks: true,
    // Babel reads its configuration from the root directory.
    rootDir: `${import.meta.dirname}/../../app`,
    roots: [import.meta.dirname],
    // React reads these globals constantly, and a lookup through Jest's sandbox is slow.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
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
  maxWorkers,
  testTimeout: 180_000,
};
