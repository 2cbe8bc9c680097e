const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Returns the Jest project that renders components and routes as on `platform`. */
function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mockNativeLibraries.tsx',
      '<rootDir>/test/setup/failOnConsoleError.ts',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
  // The first render of a suite transforms and loads every route.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    // `.test.ts` files import no React Native, so they run in plain Node.
    { displayName: 'node', testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'], moduleNameMapper },
    createPlatformProject('ios', [ACCEPTANCE_TESTS, '<rootDir>/src/**/*.test.tsx']),
    createPlatformProject('android', [ACCEPTANCE_TESTS]),
    { displayName: 'reference', testMatch: ['<rootDir>/test/reference/*.reference.ts'], moduleNameMapper },
    { displayName: 'native', testMatch: ['<rootDir>/test/native/*.native.ts'], moduleNameMapper },
  ],
};
