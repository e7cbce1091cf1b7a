/** Packages that ship JSX, Flow or ES modules. A name also matches the names that it prefixes. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  'burnt',
  'expo',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    // Vitest runs the contract suite.
    testPathIgnorePatterns: ['<rootDir>/test/unit/', '<rootDir>/test/contract/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro bundles the source. The worklets plugin misses the gestures of the CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup-common.ts',
      '<rootDir>/test/support/setup-app.ts',
    ],
    transformIgnorePatterns,
  };
}

/** Logic that imports nothing from React Native runs once, without the cost of a preset. */
const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/test/unit/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-common.ts'],
  transformIgnorePatterns,
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
};
