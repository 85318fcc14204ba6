import { readdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { startBrowserHost } from '../browser/startBrowserHost.js'
import { runScenario } from './runScenario.js'

const SCENARIO_DIRECTORY_URL = new URL('scenarios/', import.meta.url)
const PHONE_WIDTHS = [390, 320]
const TABLET_WIDTH = 820
const MAX_HOST_COUNT = 4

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

/** Takes scenarios from the shared queue `scenarios` until it is empty. */
async function runQueuedScenarios(host) {
  while (scenarios.length > 0) {
    const scenario = scenarios.shift()
    const { sheetPaths, problems } = await runScenario(host, scenario, variants)
    console.log(scenario.id)
    for (const sheetPath of sheetPaths) console.log(`  ${path.relative('', sheetPath)}`)
    for (const problem of problems) console.log(`  FAILED ${problem}`)
    if (problems.length > 0) process.exitCode = 1
  }
}

// Scenarios change their server's state, so each concurrent one has its own host.
const hostCount = Math.min(scenarios.length, availableParallelism(), MAX_HOST_COUNT)
const hosts = []
try {
  while (hosts.length < hostCount) hosts.push(await startBrowserHost())
  await Promise.all(hosts.map(runQueuedScenarios))
} finally {
  await Promise.all(hosts.map((host) => host.close()))
}
