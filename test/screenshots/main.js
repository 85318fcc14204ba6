import { readdirSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { startBrowserHost } from '../browser/startBrowserHost.js'
import { runScenario } from './runScenario.js'

const SCENARIO_DIRECTORY_URL = new URL('scenarios/', import.meta.url)
const PHONE_WIDTHS = [390, 320]
const TABLET_WIDTH = 820

/** Each named export of a scenario file is one scenario, with the id `<file name>/<export name>`. */
async function loadScenarios() {
  const scenarios = []
  for (const fileName of readdirSync(SCENARIO_DIRECTORY_URL).filter((name) => name.endsWith('.js'))) {
    const featureName = path.parse(fileName).name
    const scenarioModule = await import(new URL(fileName, SCENARIO_DIRECTORY_URL))
    for (const [exportName, driveApp] of Object.entries(scenarioModule)) {
      scenarios.push({ id: `${featureName}/${exportName}`, featureName, driveApp })
    }
  }
  return scenarios
}

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { tablet: { type: 'boolean' }, language: { type: 'string', multiple: true, default: ['en', 'ja'] } }
})
const variants = { languages: flags.language, widths: flags.tablet ? [...PHONE_WIDTHS, TABLET_WIDTH] : PHONE_WIDTHS }
const matchesFilters = ({ id }) => filters.length === 0 || filters.some((filter) => `/${id}`.includes(`/${filter}`))
const scenarios = (await loadScenarios()).filter(matchesFilters)
if (scenarios.length === 0) throw new Error(`No scenario file or export starts with ${filters.join(' or ')}`)

const host = await startBrowserHost()
try {
  for (const scenario of scenarios) {
    console.log(scenario.id)
    const { sheetPaths, problems } = await runScenario(host, scenario, variants)
    for (const sheetPath of sheetPaths) console.log(`  ${path.relative('', sheetPath)}`)
    for (const problem of problems) console.log(`  FAILED ${problem}`)
    if (problems.length > 0) process.exitCode = 1
  }
} finally {
  await host.close()
}
