const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/**
 * @param {'ios' | 'android'} platform
 * @param {string[]} testMatch
 */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // uuid ships only ES modules, so it is transformed like the React Native packages.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|'),
    ),
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 600_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/{src/platform/*,test/acceptance}.test.{ts,tsx}']),
  ],
};
