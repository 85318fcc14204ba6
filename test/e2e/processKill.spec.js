import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { openFormInApp } from '../browser/createFormDriver.js'
import { killChromium } from '../browser/launchChromium.js'
import { startSuspendedImport } from '../browser/settingsSteps.js'
import { suspendStatement } from '../browser/suspendStatement.js'
import { openSyncScreen, signInAndSync, waitForMessage } from '../browser/syncSteps.js'
import { createApiClient } from '../sync/apiClient.js'
import { createWireQsos } from '../sync/syncFixtures.js'
import { openApp, server } from './openApp.js'

let profileDirectory

beforeEach(async () => {
  profileDirectory = await mkdtemp(path.join(tmpdir(), 'yamabiko-profile-'))
})
afterEach(() => rm(profileDirectory, { recursive: true, force: true, maxRetries: 5 }))

const listIds = (records) => records.map((record) => record.id).sort()
const listStoredQsos = (app) => app.queryDatabase('SELECT id, callsign FROM qsos')

/** Kills the browser of `app`, opens the app again on the same profile and checks the database file. */
async function killAndRelaunch(app) {
  await killChromium(app.page.context().browser())
  const relaunchedApp = await openApp({ profileDirectory })
  expect(await relaunchedApp.queryDatabase('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
  return relaunchedApp
}

test('SIGKILL directly after Save keeps the contact', async () => {
  const form = await openFormInApp(await openApp({ profileDirectory }))
  await form.callsignField.fill('JA7XYZ')
  await form.enterSignal('7.025', 'CW')
  await form.pressButton('Save and next')
  await form.waitForSaved('JA7XYZ')

  const relaunchedApp = await killAndRelaunch(form)

  expect(await listStoredQsos(relaunchedApp)).toMatchObject([{ callsign: 'JA7XYZ' }])
})

test('SIGKILL during an import leaves the log as it was', async () => {
  const app = await openApp({ profileDirectory, qsos: [{ callsign: 'JA7XYZ' }] })
  await startSuspendedImport(app)

  const relaunchedApp = await killAndRelaunch(app)

  await relaunchedApp.page.getByRole('button', { name: /JA7XYZ/ }).waitFor()
  expect(await listStoredQsos(relaunchedApp)).toMatchObject([{ callsign: 'JA7XYZ' }])
})

describe('SIGKILL during a sync', () => {
  let app
  let client

  beforeEach(async () => {
    client = await createApiClient(server)
    const signedInApp = await openApp({ profileDirectory })
    await signInAndSync(signedInApp, server, client.session.email)
    // The preview keeps the token in localStorage, which Chromium writes to disk after a delay or on exit.
    await signedInApp.page.context().close()

    app = await openApp({ profileDirectory, isOnline: false, sampleQsoCount: 1000 })
    // A small cache makes SQLite write the uncommitted pages to its files.
    await app.queryDatabase('PRAGMA cache_size = 10')
    await client.pushRecords({ qsos: createWireQsos(500, { mode: 'CW' }) })
    await client.pushRecords({ qsos: createWireQsos(500, { mode: 'SSB' }) })
  })

  test.each([
    ['between the records and the cursor of a pulled page', 'UPDATE syncState SET cursor'],
    ['between a push and its acknowledgement', 'UPDATE qsos SET isPending = 0']
  ])('%s loses and duplicates nothing', async (_, sqlText) => {
    const { waitUntilSuspended } = await suspendStatement(app, sqlText, 1)
    await app.callService('network', 'setIsOnline', true)
    await waitUntilSuspended()

    const relaunchedApp = await killAndRelaunch(app)

    await openSyncScreen(relaunchedApp)
    await waitForMessage(relaunchedApp, 'sync.status.synced.title')
    const storedIds = listIds(await listStoredQsos(relaunchedApp))
    expect(storedIds).toHaveLength(2000)
    expect(listIds(await client.pullAllQsos())).toEqual(storedIds)
  })
})
