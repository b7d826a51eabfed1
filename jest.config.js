const TEST_DIRECTORIES = '<rootDir>/{src,dev,test,plugins,benchmark}';

/** `.test.tsx` files render React Native, once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${TEST_DIRECTORIES}/**/*.test.tsx`],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@bacons|@react-navigation|standard-navigation|@shopify|@gorhom))',
    ],
    // The package's `react-native` entry, which Metro uses and Jest ignores.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$':
        '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    setupFiles: ['<rootDir>/test/setup/mockNativeModules.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsoleOutput.js',
      '<rootDir>/test/setup/useFakeTimers.js',
    ],
  };
}

/** `.test.ts` files need no React Native, and run once. */
const logicProject = {
  displayName: 'logic',
  testMatch: [`${TEST_DIRECTORIES}/**/*.test.ts`],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js'],
};

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
};
