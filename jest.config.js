function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Compiles components with React Compiler, as the app's bundles are.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
};
