import { readdirSync } from 'node:fs'
import { createServer } from 'node:http'
import path from 'node:path'

import connect from 'connect'
import serveStatic from 'serve-static'

import { listenOnLoopback } from '../listenOnLoopback.js'
import { resolveProjectPath } from '../projectFiles.js'

/** The URL path under which index.html loads the bundle. */
export const BUNDLE_PATH = '/dev/preview/index.bundle'

const FONT_DIRECTORIES = ['assets/fonts', 'node_modules/@react-native-vector-icons/material-design-icons/fonts']

const STATIC_ROUTES = [
  ['/', 'dev/preview/public'],
  ['/standIns', 'dev/standIns'],
  ['/vendor/maplibre-gl', 'node_modules/maplibre-gl/dist'],
  ['/vendor/sqlite', 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm'],
  ['/vendor/world-atlas', 'node_modules/world-atlas'],
  ...FONT_DIRECTORIES.map((directory) => ['/fonts', directory])
]

/** As on a phone, a font's family is its file name. */
function buildFontCss() {
  return FONT_DIRECTORIES.flatMap((directory) => readdirSync(resolveProjectPath(directory)))
    .filter((fileName) => fileName.endsWith('.ttf'))
    .map((fileName) => `@font-face { font-family: '${path.parse(fileName).name}'; src: url('/fonts/${fileName}') }`)
    .join('\n')
}

/** Returns a middleware that answers every request with `body`. */
export function serveContent(contentType, body) {
  return (_request, response) => response.setHeader('Content-Type', `${contentType}; charset=utf-8`).end(body)
}

/** Serves the preview on loopback. `bundleMiddleware` answers `BUNDLE_PATH`; `apiUrl` is null without a backend. */
export async function startPreviewServer({ port, apiUrl, bundleMiddleware }) {
  const app = connect()
  for (const [urlPath, directory] of STATIC_ROUTES) app.use(urlPath, serveStatic(resolveProjectPath(directory)))
  app.use('/fonts.css', serveContent('text/css', buildFontCss()))
  app.use('/config.json', serveContent('application/json', JSON.stringify({ apiUrl })))
  app.use(bundleMiddleware)

  return listenOnLoopback(createServer(app), port)
}
