const ESM_PACKAGES = ['@noble', '@exodus', 'any-ascii', 'read-excel-file', 'toqr'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // The entry that Metro uses. The CommonJS build's worklets capture all of react-native and evaluate its getters.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...sharedConfig, displayName: 'logic', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
