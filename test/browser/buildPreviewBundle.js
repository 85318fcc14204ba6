import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { hashSources, resolveProjectPath } from '../../dev/projectFiles.js'

const BUNDLE_DIRECTORY = resolveProjectPath('build/preview')
const SOURCE_PATHS = ['core', 'src', 'dev', 'babel.config.cjs', 'package-lock.json']

async function runMetro() {
  // Loading Metro takes longer than reading a cached bundle.
  const { runBuild } = await import('metro')
  const { createMetroConfig } = await import('../../dev/preview/createMetroConfig.js')
  const { code } = await runBuild(createMetroConfig(), {
    entry: 'dev/preview/index.jsx',
    platform: 'web',
    dev: false,
    minify: false
  })
  return code
}

/** Returns the code of the preview's production bundle. It is rebuilt only if a source file has changed. */
export async function buildPreviewBundle() {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${hashSources(SOURCE_PATHS)}.bundle`)
  if (!existsSync(bundlePath)) {
    const code = await runMetro()
    rmSync(BUNDLE_DIRECTORY, { recursive: true, force: true })
    mkdirSync(BUNDLE_DIRECTORY, { recursive: true })
    writeFileSync(bundlePath, code)
  }
  return readFileSync(bundlePath)
}
