const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship JSX or ES modules and are not on jest-expo's allowlist.
const UNTRANSPILED_PACKAGES = ['victory', 'p-timeout'];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`)
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
