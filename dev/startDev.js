import { createConnectMiddleware } from 'metro'

import { isDatabaseUnavailable } from '../server/database.js'
import { createMetroConfig } from './preview/createMetroConfig.js'
import { BUNDLE_PATH, startPreviewServer } from './preview/startPreviewServer.js'
import { startDevServer } from './server/startDevServer.js'

const DEFAULT_PREVIEW_PORT = 8080

/** Returns the server's URL, or null if it did not start. The logbook itself needs no server. */
async function startBackend() {
  try {
    const { url } = await startDevServer({ port: process.env.PORT })
    console.log(`Server:  ${url}`)
    return url
  } catch (error) {
    const cause = isDatabaseUnavailable(error) ? 'PostgreSQL is unreachable' : 'The server did not start'
    // node-pg-migrate appends a stack trace to its messages.
    const detail = error.message.split('\n')[0] || error.code
    console.log(`${cause} (${detail}), so the app runs offline.`)
    return null
  }
}

const apiUrl = await startBackend()
const { middleware: bundleMiddleware } = await createConnectMiddleware(createMetroConfig())
const port = Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT)
const { url } = await startPreviewServer({ port, apiUrl, bundleMiddleware }).catch((error) => {
  console.error(`The preview did not start (${error.message}). PREVIEW_PORT selects another port.`)
  process.exit(1)
})
console.log(`Preview: ${url}`)

console.log('Building the app, which takes about a minute the first time…')
const { ok: isBuilt } = await fetch(`${url}${BUNDLE_PATH}?platform=web`, { method: 'HEAD' })
if (isBuilt) console.log(`Ready. Open ${url} in Chromium, and reload it after an edit.`)
