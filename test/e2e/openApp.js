/** See test/browser/openPreviewApp.js for `openApp`. The tests of one spec file share `server` and its database. */
export const { openApp, server } = globalThis.browserHost

afterEach(() => globalThis.browserHost.closeApps())
