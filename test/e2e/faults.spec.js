import { submitLookup } from '../browser/lookupSteps.js'
import { chooseImportFile, openSettingsScreen } from '../browser/settingsSteps.js'
import { signInAndSync, waitForMessage } from '../browser/syncSteps.js'
import { createDistinctInputs } from '../fixtures/createDistinctInputs.js'
import { createHamlogText } from '../fixtures/logFiles.js'
import { createApiClient } from '../sync/apiClient.js'
import { createWireQsos } from '../sync/syncFixtures.js'
import { openApp, server } from './openApp.js'

let app

beforeEach(async () => {
  app = await openApp({ qsos: [{ callsign: 'JA7XYZ' }] })
})

const listCallsigns = async () => (await app.queryDatabase('SELECT callsign FROM qsos')).map((qso) => qso.callsign)

async function signInToNewAccount() {
  const client = await createApiClient(server)
  await signInAndSync(app, server, client.session.email)
  return client
}

describe('a full disk', () => {
  // SQLite raises the limit to the current size, and fails with SQLITE_FULL when the file has to grow.
  const fillDisk = () => app.queryDatabase('PRAGMA max_page_count = 1')
  const freeDisk = () => app.queryDatabase('PRAGMA max_page_count = 1000000')

  test('stops an import and leaves the log as it was', async () => {
    await fillDisk()
    await openSettingsScreen(app, 'importing.title')
    await chooseImportFile(app, createHamlogText(createDistinctInputs(1000)))

    await app.pressButton('Import 1,000 contacts')

    await app.page.getByText(/storage is full/).waitFor()
    expect(await listCallsigns()).toEqual(['JA7XYZ'])
  })

  test('stops a sync, which completes once there is space', async () => {
    const client = await signInToNewAccount()
    await fillDisk()
    await client.pushRecords({ qsos: createWireQsos(500) })

    await app.pressButton('Sync now')
    await waitForMessage(app, 'sync.errors.storageFull')
    await freeDisk()

    await waitForMessage(app, 'sync.status.synced.title')
    expect(await listCallsigns()).toHaveLength(501)
  })
})

test('a failed migration is reported and leaves the log intact', async () => {
  const [{ user_version: schemaVersion }] = await app.queryDatabase('PRAGMA user_version')
  // The second migration then runs again, and fails because its table exists.
  await app.queryDatabase('PRAGMA user_version = 1')

  await app.restartApp()
  await waitForMessage(app, 'common.startup.unexpected')
  await app.callService('database', 'execute', `PRAGMA user_version = ${schemaVersion}`, [])
  await app.pressButton(app.t('common.retry'))

  await app.page.getByRole('button', { name: /JA7XYZ/ }).waitFor()
  expect(await listCallsigns()).toEqual(['JA7XYZ'])
})

describe('a faulty server', () => {
  const HTML_RESPONSE = { contentType: 'text/html', body: '<html>Log in to this network</html>' }
  const RESTART_RESPONSE = { status: 503, json: { error: { code: 'databaseUnavailable', message: '' } } }
  const replaceResponses = (response) => app.page.route(`${server.url}/**`, (route) => route.fulfill(response))

  test.each([
    ['HTML', HTML_RESPONSE, 'sync.errors.invalidResponse'],
    ['databaseUnavailable', RESTART_RESPONSE, 'sync.errors.databaseUnavailable']
  ])('that answers %s receives the queue once it recovers', async (_, response, expectedKey) => {
    const client = await signInToNewAccount()
    await replaceResponses(response)

    await app.seedLog({ qsos: [{ callsign: 'JA2QRB' }] })
    await waitForMessage(app, expectedKey)
    await app.page.unrouteAll()

    await waitForMessage(app, 'sync.status.synced.title')
    expect(await client.pullAllQsos()).toHaveLength(2)
  })

  test('that answers HTML makes a lookup unavailable, which is not cached', async () => {
    await replaceResponses(HTML_RESPONSE)

    await submitLookup(app, 'JA1ABC')

    await app.page.getByText('Online lookup unavailable').first().waitFor()
    expect(await app.queryDatabase('SELECT * FROM lookupResults')).toEqual([])
  })
})
