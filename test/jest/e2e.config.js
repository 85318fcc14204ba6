/** Every spec file in test/e2e drives the preview in Chromium, against the real server. */
export default {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testMatch: ['**/*.spec.js'],
  globalSetup: '<rootDir>/test/jest/setUpE2eRun.js',
  testEnvironment: '<rootDir>/test/jest/BrowserEnvironment.js',
  transform: {},
  // Each worker runs a browser and a server.
  maxWorkers: '50%',
  testTimeout: 240_000
}
