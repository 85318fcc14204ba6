/** Every `*.spec.js` outside test/e2e runs in plain Node.js as an ES module, without a transform. */
export default {
  rootDir: '../..',
  roots: ['core', 'src', 'server', 'dev', 'scripts', 'test'].map((directoryName) => `<rootDir>/${directoryName}`),
  testMatch: ['**/*.spec.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
  transform: {},
  testTimeout: 60_000
}
