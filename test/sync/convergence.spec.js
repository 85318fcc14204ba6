import { jest } from '@jest/globals'
import { DAY_MS, MINUTE_MS } from '@yamabiko/core'
import fc from 'fast-check'

import { startTestServer } from '../server/startTestServer.js'
import { simulateDate } from '../timing/simulateDate.js'
import { DEVICE_COUNT, startSimulation } from './startSimulation.js'
import { FIXTURE_TIMESTAMP } from './syncFixtures.js'

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12)
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1)

const recordSelection = {
  listName: fc.constantFrom('qsos', 'qsos', 'presets', 'blacklistEntries'),
  recordIndex: fc.nat(2)
}

function createStepArbitrary(weight, action, parameters = {}) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1)
  // Steps 0 ms apart give two devices the same updatedAt.
  const elapsedMs = fc.constantFrom(0, 0, 1, MINUTE_MS)
  return { weight, arbitrary: fc.record({ action: fc.constant(action), deviceIndex, elapsedMs, ...parameters }) }
}

const stepArbitrary = fc.oneof(
  createStepArbitrary(4, 'createRecord', recordSelection),
  createStepArbitrary(8, 'editRecord', recordSelection),
  createStepArbitrary(3, 'deleteRecord', recordSelection),
  createStepArbitrary(8, 'syncDevice'),
  createStepArbitrary(3, 'syncWithLostReply', { path: fc.constantFrom('/sync/push', '/sync/push', '/sync/pull') }),
  createStepArbitrary(2, 'syncWithEditDuringPush', recordSelection),
  createStepArbitrary(2, 'syncWithOverlappingDevice'),
  createStepArbitrary(2, 'syncUntilKilled', { statementCount: fc.nat(40) }),
  createStepArbitrary(1, 'restartDevice'),
  createStepArbitrary(2, 'setClockOffset', {
    offsetMs: fc.constantFrom(0, 5 * MINUTE_MS, -5 * MINUTE_MS, 365 * DAY_MS, -365 * DAY_MS)
  }),
  createStepArbitrary(1, 'skipDays', { dayCount: fc.constant(40) }),
  createStepArbitrary(1, 'backUpServer'),
  createStepArbitrary(1, 'restoreServer')
)

let server

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } })
})

afterAll(() => server.close())

simulateDate(new Date(FIXTURE_TIMESTAMP))

/** A version is final if no edit was based on it. A record has several final versions only after a conflict. */
function expectNoLostEdit(log, edits) {
  expect(log.map(({ id }) => id).sort()).toEqual([...new Set(edits.map(({ id }) => id))].sort())
  for (const record of log) {
    const recordEdits = edits.filter(({ id }) => id === record.id)
    const baseVersions = recordEdits.map(({ baseVersion }) => baseVersion)
    const finalEdits = recordEdits.filter(({ version }) => !baseVersions.includes(version))
    expect(finalEdits.map(({ version }) => version)).toContain(record.version)
    expect(finalEdits.filter(({ updatedAt }) => updatedAt > record.updatedAt)).toEqual([])
  }
}

async function checkSteps(steps) {
  const simulation = await startSimulation(server, (timeMs) => jest.setSystemTime(timeMs))
  try {
    for (const step of steps) await simulation.runStep(step)
    const [firstLog, ...otherLogs] = await simulation.syncAndReadLogs()
    for (const log of otherLogs) expect(log).toEqual(firstLog)
    expectNoLostEdit(firstLog, simulation.edits)
  } finally {
    simulation.close()
  }
}

test.each(SEEDS)('three devices converge and lose no non-conflicting edit (seed %i)', async (seed) => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }), checkSteps)
  await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true })
})
