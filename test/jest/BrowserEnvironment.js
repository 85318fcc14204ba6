import { TestEnvironment } from 'jest-environment-node'

import { startBrowserHost } from '../browser/startBrowserHost.js'

/** Provides the global `browserHost`, one for each spec file. */
export default class BrowserEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    this.global.browserHost = await startBrowserHost()
  }

  async handleTestEvent({ name, test }) {
    if (name === 'test_fn_failure') await this.global.browserHost.saveFailureScreenshots(test.name)
  }

  async teardown() {
    await this.global.browserHost?.close()
    await super.teardown()
  }
}
