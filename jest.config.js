const ESM_PACKAGES = ['@shopify/flash-list', 'fast-check', 'immer', 'pure-rand', 'react-redux'];

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  // The first test of a cold run also transforms every module that it renders.
  testTimeout: 240_000,
  projects: ['ios', 'android'].map(createProject),
};
