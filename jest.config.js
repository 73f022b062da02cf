const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['make-plural'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src', 'platform', 'dev', 'test', 'plugins', 'modules', 'tools/assets'].map(
    (root) => `<rootDir>/${root}`,
  ),
  testMatch: ['**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
};
