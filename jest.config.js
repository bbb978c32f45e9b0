const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Tests run west of UTC, so a date that shifts with the time zone fails.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = ['nanoid', 'supercluster', 'kdbush'];
const [defaultPattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@modules/(.*)$': '<rootDir>/modules/$1',
    },
    transformIgnorePatterns: [
      defaultPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Screens and adapters can differ by platform; pure rules and stores cannot.
    createProject('android', ['<rootDir>/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts']),
  ],
};
