// Packages that ship JSX, Flow or ES modules to React Native, by the start of their names.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'color',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid'
]

/** Every `*.spec.jsx` renders screens under the React Native preset. */
export default {
  // A fixed id lets every checkout use the same transform cache.
  id: 'yamabiko-screens',
  rootDir: '../..',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.spec.jsx'],
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/jest/ScreenEnvironment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setUpScreenTest.js'],
  transform: {
    '\\.[jt]sx?$': '<rootDir>/test/jest/screenTransformer.cjs',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // The first test of a run waits for Babel, which takes minutes on a slow machine with an empty cache.
  testTimeout: 300_000
}
