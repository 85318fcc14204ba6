import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { dirname } from 'node:path'

import { IMPORT_FORMATS } from '@yamabiko/core/formats'

import { resolveProjectPath } from '../../dev/projectFiles.js'
import { getHermesBinary, runReactNative } from '../../scripts/phoneTools.js'
import { CORE_CASES } from './coreCases.js'

const BUNDLE_TIMEOUT_MS = 600_000
const BUNDLE_PATH = resolveProjectPath('build/hermes/coreCases.bundle')

let hermesResults

beforeAll(() => {
  mkdirSync(dirname(BUNDLE_PATH), { recursive: true })
  runReactNative('bundle', {
    platform: 'android',
    dev: false,
    minify: false,
    'entry-file': 'test/hermes/printCaseResults.js',
    'bundle-output': BUNDLE_PATH,
    'assets-dest': dirname(BUNDLE_PATH)
  })
  const hermes = getHermesBinary('hermes-engine-cli', 'hermes')
  hermesResults = JSON.parse(execFileSync(hermes, ['-w', BUNDLE_PATH], { encoding: 'utf8' }))
}, BUNDLE_TIMEOUT_MS)

test.each(IMPORT_FORMATS)('Hermes reads contacts from a file in %s', (format) => {
  const rows = expect.arrayContaining([expect.anything()])
  expect(hermesResults[`${format} import`]).toMatchObject({ format, rows })
})

test.each(Object.keys(CORE_CASES))('Hermes and Node.js agree on %s', async (name) => {
  const nodeResult = JSON.parse(JSON.stringify(await CORE_CASES[name]()))
  expect(hermesResults[name]).toEqual(nodeResult)
})
