const sharedOptions = {
  roots: ['domain/src', 'src', 'dev', 'test', 'console/src'],
  setupFilesAfterEnv: ['./test/support/ignoreSimulatedFailures.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(uuid|@notifee|[^/]*react-native|@react-navigation|@shopify/flash-list))',
  ],
};

const nodeOptions = {
  ...sharedOptions,
  // Without the `node` condition, @rondel/domain resolves to its source.
  testEnvironmentOptions: { customExportConditions: [] },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'servers',
      // These need PostgreSQL and a built server.
      testMatch: ['**/test/{contract,simulation}/*.test.ts'],
      // Global lookups in Jest's sandbox would otherwise take a third of the simulation's time.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Object'],
    },
    {
      ...nodeOptions,
      displayName: 'faults',
      // These need a built server, rclone and PostgreSQL's server programs.
      testMatch: ['**/test/faults/*.test.ts'],
    },
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/test/{contract,simulation,faults}/*'],
      moduleNameMapper: { '^@console/(.*)$': '<rootDir>/console/src/$1' },
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        './test/support/nativeModuleMocks.js',
      ],
      setupFilesAfterEnv: [
        ...sharedOptions.setupFilesAfterEnv,
        './test/support/configureScreenTests.ts',
      ],
    },
  ],
};
