const preset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = ['lucide-react-native', '@shopify/flash-list'];

module.exports = {
  testTimeout: 60000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  })),
};
