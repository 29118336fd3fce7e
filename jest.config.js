// Jest runs the tests that render the app. The others run under `tsx --test`.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app', '<rootDir>/test/acceptance'],
  resolver: '<rootDir>/test/support/app/resolver.cjs',
  globalSetup: '<rootDir>/test/support/app/startServer.cjs',
  globalTeardown: '<rootDir>/test/support/app/stopServer.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
  clearMocks: true,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|mobx|uuid|supercluster|kdbush|react-error-boundary|standard-navigation))',
    '/lib/commonjs/',
  ],
  // Each read of a global is slow in Jest's VM context, and React reads these for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  // The tests share one server and database.
  maxWorkers: 1,
  testTimeout: 60_000,
};
