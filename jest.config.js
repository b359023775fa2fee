const expoPreset = require('jest-expo/jest-preset');

// These packages ship only ES modules, so Babel must transform them too.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@iconify-icons|'),
);

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transformIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/SvgFileStub.tsx',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file includes Babel's transformation of its lazily required modules.
  testTimeout: 120_000,
  // TanStack Query's garbage collection timers outlive a test by minutes.
  forceExit: true,
};
