import {
  enterCode,
  getVisibleText,
  openSyncScreen,
  pressAndConfirm,
  pressDialogButton,
  requestCode,
  signInAndSync,
  waitForMessage
} from '../browser/syncSteps.js'
import { createApiClient } from '../sync/apiClient.js'
import { createEmail, createWireQso, getMailedCode, getWrongCode } from '../sync/syncFixtures.js'
import { openApp, server } from './openApp.js'

const listQsos = (app) => app.queryDatabase('SELECT callsign, name, remarks FROM qsos WHERE deleted = 0')

async function returnToLog(app) {
  await app.pressButton('Back')
  await app.openTab('Log')
}

async function openEditForm(app) {
  await app.pressButton(/JA1ABC/)
  await app.pressButton(/^Edit$/)
}

function returnToForeground(app) {
  return app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
}

async function openSignedInApp(seed = { qsos: [{ callsign: 'JA1ABC' }] }) {
  const client = await createApiClient(server)
  const app = await openApp(seed)
  await signInAndSync(app, server, client.session.email)
  return { app, client }
}

describe('acceptance checks', () => {
  test('12. Sync between devices', async () => {
    const email = createEmail()
    const deviceA = await openApp({ qsos: [{ callsign: 'JA1ABC', name: 'Taro' }] })
    const deviceB = await openApp()
    await signInAndSync(deviceA, server, email)
    await signInAndSync(deviceB, server, email)

    await returnToLog(deviceA)
    await openEditForm(deviceA)
    await deviceA.getField('common.fields.name').fill('Hanako')
    const pushResponse = deviceA.page.waitForResponse('**/sync/push')
    await deviceA.pressButton('Save')
    await pushResponse

    await deviceB.pressButton('Sync now')
    await returnToLog(deviceB)
    await getVisibleText(deviceB, 'Hanako').waitFor()
    expect(await listQsos(deviceB)).toMatchObject([{ callsign: 'JA1ABC', name: 'Hanako' }])
  })
})

test.each([
  ['launch', (app) => app.restartApp()],
  ['return to the foreground', returnToForeground]
])('the log shows a remote change after a %s', async (_, triggerSync) => {
  const { app, client } = await openSignedInApp()
  await returnToLog(app)
  await client.pushRecords({ qsos: [createWireQso({ callsign: 'JA2QRB' })] })
  await triggerSync(app)
  await getVisibleText(app, 'JA2QRB').waitFor()
  expect(await listQsos(app)).toHaveLength(2)
})

test('saving an open edit form keeps a field that arrived meanwhile', async () => {
  const { app, client } = await openSignedInApp()
  await returnToLog(app)
  await openEditForm(app)
  await app.getField('common.fields.name').fill('Hanako')

  await client.pushRecords({ qsos: [{ ...app.qsos[0], remarks: 'QRP', updatedAt: new Date().toISOString() }] })
  await returnToForeground(app)
  await app.page.waitForFunction(() => !globalThis.preview.store.getState().sync.isRunning)
  await app.pressButton('Save')
  await getVisibleText(app, 'Hanako').waitFor()
  expect(await listQsos(app)).toMatchObject([{ name: 'Hanako', remarks: 'QRP' }])
})

describe('the code screen', () => {
  let app
  let email

  beforeEach(async () => {
    email = createEmail()
    app = await openApp()
    await openSyncScreen(app)
    await requestCode(app, email)
  })

  test('accepts a pasted sentence after a wrong code', async () => {
    const code = getMailedCode(server, email)
    await enterCode(app, getWrongCode(code))
    await waitForMessage(app, 'sync.errors.wrongCode')
    await enterCode(app, `Your Yamabiko Log sign-in code is ${code}`)
    await waitForMessage(app, 'sync.status.synced.title')
    expect(await getVisibleText(app, email).count()).toBe(1)
  })

  test('offers a new code after an expired one', async () => {
    await server.pool.query('UPDATE sign_in_codes SET expires_at = now()')
    await enterCode(app, getMailedCode(server, email))
    await waitForMessage(app, 'sync.errors.expiredCode')
    await app.pressButton(/^Send a new code$/)
    await waitForMessage(app, 'sync.code.resent')
    expect(server.standIns.mail.messages.filter(({ to }) => to === email)).toHaveLength(2)
  })

  test('enables resending when the countdown ends', async () => {
    await app.page.getByRole('button', { name: /^Send a new code in \d+ s$/, disabled: true }).waitFor()
    await app.page.clock.setFixedTime(Date.now() + 31_000)
    expect(await app.page.getByRole('button', { name: /^Send a new code$/ }).isEnabled()).toBe(true)
  })
})

test.each(['signOut', 'delete'])('the account action %s shows "Sync off" and keeps the log', async (actionName) => {
  const { app } = await openSignedInApp()
  await pressAndConfirm(app, `sync.account.${actionName}.action`)
  await waitForMessage(app, `sync.account.${actionName}.done`)
  await app.pressButton('Back')
  await app.page.getByRole('button', { name: 'Sync Sync off' }).waitFor()
  expect(await listQsos(app)).toHaveLength(1)
})

test.each([
  ['confirm', 'sync.status.synced.title', 1],
  ['cancel', 'sync.intro.message', 0]
])('%s in the question about another account leads to %s', async (choice, expectedKey, expectedCount) => {
  const { app } = await openSignedInApp()
  const otherClient = await createApiClient(server)
  await pressAndConfirm(app, 'sync.account.signOut.action')
  await requestCode(app, otherClient.session.email)
  await enterCode(app, getMailedCode(server, otherClient.session.email))
  await pressDialogButton(app, `sync.accountSwitch.${choice}`)
  await waitForMessage(app, expectedKey)
  expect(await otherClient.pullAllQsos()).toHaveLength(expectedCount)
})

test('a first sync offers to merge duplicates', async () => {
  const client = await createApiClient(server)
  await client.pushRecords({ qsos: [createWireQso({ remarks: 'QRP' })] })
  const app = await openApp({ qsos: [{ name: 'Taro' }] })
  await signInAndSync(app, server, client.session.email)
  await pressAndConfirm(app, 'sync.duplicates.merge')
  await waitForMessage(app, 'sync.duplicates.merged', { count: 1 })
  expect(await listQsos(app)).toMatchObject([{ name: 'Taro', remarks: 'QRP' }])
})
