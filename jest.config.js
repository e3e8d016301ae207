const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{js,jsx}'],
  testEnvironment: '<rootDir>/test/jest/jestEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/jest/jestSetup.js'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  restoreMocks: true,
  testTimeout: 120_000,
};
