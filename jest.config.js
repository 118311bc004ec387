/** Packages that publish only untranspiled source or ES modules. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'd3-random',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`];
const roots = ['<rootDir>/Frontend', '<rootDir>/dev'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
    setupFiles: ['<rootDir>/dev/jest/setupNativeMocks.js'],
  };
}

module.exports = {
  // With a cold cache, the first test that renders the app also transpiles every route.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
