// Jest runs the tests that render the app. The others run under `tsx --test`.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app', '<rootDir>/test/acceptance'],
  resolver: '<rootDir>/test/support/app/resolver.cjs',
  globalSetup: '<rootDir>/test/support/app/startServers.cjs',
  globalTeardown: '<rootDir>/test/support/app/stopServers.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|mobx|uuid|supercluster|kdbush|react-error-boundary|standard-navigation))',
    '/lib/commonjs/',
  ],
  // Each read of a global is slow in Jest's VM context, and React reads these for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  maxWorkers: 2,
  testTimeout: 60_000,
};
