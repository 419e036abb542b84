const sharedOptions = {
  roots: ['domain/src', 'src', 'dev', 'test', 'console/src'],
  setupFilesAfterEnv: ['./test/support/ignoreSimulatedFailures.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(uuid|@notifee|[^/]*react-native|@react-navigation|@shopify/flash-list))',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      // Without the `node` condition, @rondel/domain resolves to its source.
      testEnvironmentOptions: { customExportConditions: [] },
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
    },
  ],
};
