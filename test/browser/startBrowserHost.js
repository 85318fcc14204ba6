import connect from 'connect'

import { BUNDLE_PATH, serveContent, startPreviewServer } from '../../dev/preview/startPreviewServer.js'
import { resolveProjectPath } from '../../dev/projectFiles.js'
import { startTestServer } from '../server/startTestServer.js'
import { buildPreviewBundle } from './buildPreviewBundle.js'
import { launchChromium, launchPersistentChromium } from './launchChromium.js'
import { openPreviewApp } from './openPreviewApp.js'

/** Starts Chromium, the built preview, and the real server with its stand-ins on a new database. */
export async function startBrowserHost() {
  const bundleMiddleware = connect().use(BUNDLE_PATH, serveContent('text/javascript', await buildPreviewBundle()))
  const server = await startTestServer()
  const preview = await startPreviewServer({ port: 0, apiUrl: server.url, bundleMiddleware })
  const closeServers = () => Promise.all([preview.close(), server.close()])
  const browser = await launchChromium().catch(async (error) => {
    await closeServers()
    throw error
  })
  const pageErrors = []
  const persistentContexts = new Set()
  const listContexts = () => [...browser.contexts(), ...persistentContexts]

  async function createDeviceContext(profileDirectory, contextOptions) {
    if (!profileDirectory) return browser.newContext(contextOptions)
    const context = await launchPersistentChromium(profileDirectory, contextOptions)
    persistentContexts.add(context)
    context.on('close', () => persistentContexts.delete(context))
    return context
  }

  return {
    server,
    browser,
    /** With `profileDirectory`, the app runs in a Chromium of its own, whose storage is in that directory. */
    openApp({ profileDirectory, ...options } = {}) {
      const createContext = (contextOptions) => createDeviceContext(profileDirectory, contextOptions)
      return openPreviewApp({ createContext, url: preview.url, pageErrors }, options)
    },
    /** Writes what each open app shows to build/failures. */
    async saveFailureScreenshots(testName) {
      const pages = listContexts().flatMap((context) => context.pages())
      const getPath = (index) => resolveProjectPath('build/failures', `${testName.replace(/\W+/g, '-')}-${index}.png`)
      await Promise.allSettled(pages.map((page, index) => page.screenshot({ path: getPath(index) })))
    },
    /** Closes every page. Rejects if an app threw an uncaught error or called `console.error`. */
    async closeApps() {
      await Promise.all(listContexts().map((context) => context.close()))
      if (pageErrors.length > 0) throw new Error(`The page reported errors:\n${pageErrors.splice(0).join('\n')}`)
    },
    close: () => browser.close().finally(closeServers)
  }
}
