// West of UTC, so that a local date that is derived from UTC fails a test.
process.env.TZ = 'America/Los_Angeles';

const NODE_TEST_PATTERN = '<rootDir>/{src,dev,plugins,scripts}/**/*.test.ts';
const COMPONENT_TEST_PATTERN = '<rootDir>/src/**/*.test.tsx';
const ACCEPTANCE_TEST_PATTERN = '<rootDir>/test/acceptance/**/*.test.tsx';
const CONSOLE_SETUP = '<rootDir>/test/setupConsole.ts';

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [CONSOLE_SETUP, '<rootDir>/test/setupNative.ts'],
    testMatch,
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: [CONSOLE_SETUP],
      testMatch: [NODE_TEST_PATTERN],
    },
    createPlatformProject('ios', [COMPONENT_TEST_PATTERN, ACCEPTANCE_TEST_PATTERN]),
    createPlatformProject('android', [ACCEPTANCE_TEST_PATTERN]),
  ],
};
