// The real fetch, instead of the stub that jest-expo puts behind Expo's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(.pnpm|', '(.pnpm|lucide-react-native|')
      ),
      // React's renderer is large and already compiled.
      '/Renderer/implementations/',
    ],
    // Reading a global is slow inside Jest's sandbox, and these are read per element or sample.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String', 'Symbol'],
    setupFiles: ['<rootDir>/test/support/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/testDefaults.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  maxWorkers: '100%',
  // A worker with a large heap needs longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '300MB',
  testTimeout: 90_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.js']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.js']),
  ],
};
