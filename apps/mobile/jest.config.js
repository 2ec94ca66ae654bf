const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['./test/jest-setup.ts'],
    clearMocks: true,
    // Lucide ships .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/plugin/',
    ],
  };
}

const ADAPTER_TESTS = '<rootDir>/src/device/*.test.{ts,tsx}';
const SCREEN_TESTS = '<rootDir>/src/**/*.test.tsx';

module.exports = {
  projects: [createProject('ios', [ADAPTER_TESTS, SCREEN_TESTS]), createProject('android', [ADAPTER_TESTS])],
  // The first render of a file transforms the whole app when the cache is cold.
  testTimeout: 300_000,
};
