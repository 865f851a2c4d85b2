/** Screen tests (.test.tsx) run the whole app once for each platform. */
function createPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [dependencyPattern, ...otherPatterns] = transformIgnorePatterns;
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // Metro takes this entry's "react-native" field, whose worklets are not yet compiled.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.glb$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [dependencyPattern.replace('(?!(', '(?!(@lodev09|'), ...otherPatterns],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
  };
}

module.exports = {
  // The first screen test of a cold run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    { displayName: 'unit', roots: ['src', 'test'], testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
