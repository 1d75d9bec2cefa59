const path = require('node:path');

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/support/hermesIntl.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/icons/$1.js`,
    },
    transformIgnorePatterns: [
      'node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list))',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a cold run also waits for Babel to compile the app.
  testTimeout: 120_000,
};
