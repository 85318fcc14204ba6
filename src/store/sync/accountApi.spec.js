import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js'
import { sendApiRequest } from '../../../test/server/httpRequests.js'
import { startTestServer } from '../../../test/server/startTestServer.js'
import { createApiClient } from '../../../test/sync/apiClient.js'
import { openDevice } from '../../../test/sync/openDevice.js'
import { setUpSyncTests } from '../../../test/sync/setUpSyncTests.js'
import { dropRequest, runBeforeResponse } from '../../../test/sync/startFaultProxy.js'
import { createWireQso, getMailedCode } from '../../../test/sync/syncFixtures.js'
import { updateDisplaySettings } from '../settings/settingsSlice.js'
import { accountApi } from './accountApi.js'

const { endpoints } = accountApi

let server, client, deviceA, deviceB
setUpSyncTests((fixtures) => ({ server, client, deviceA, deviceB } = fixtures))

/** Returns null, or the account switch that awaits confirmation. */
async function signIn(device, email = client.session.email) {
  await device.callEndpoint(endpoints.requestSignInCode, email)
  return device.callEndpoint(endpoints.verifySignInCode, { email, code: getMailedCode(server, email) })
}

/** Calls `endpoint` and waits for the revocation that it sends in the background. */
async function callAndAwaitRevocation(device, endpoint, argument) {
  const revocation = new Promise((resolve) => device.proxy.interceptNext('/auth/token', runBeforeResponse(resolve)))
  await device.callEndpoint(endpoint, argument)
  await revocation
}

const signOut = (device) => callAndAwaitRevocation(device, endpoints.signOut)

describe('signing in', () => {
  test('a first sign-in uploads the existing log without a question', async () => {
    const device = await openDevice(server)
    await device.createQso()
    const accountSwitch = await signIn(device)
    await device.runSync()
    device.close()
    expect(accountSwitch).toBeNull()
    expect(await client.pullAllQsos()).toHaveLength(1)
  })

  test("requests the mail in the app's language", async () => {
    deviceA.store.dispatch(updateDisplaySettings({ language: 'ja' }))
    await deviceA.callEndpoint(endpoints.requestSignInCode, client.session.email)
    expect(server.standIns.mail.messages.at(-1).subject).toContain('確認コード')
  })

  test('the session survives a restart', async () => {
    await deviceA.restartApp()
    expect(await deviceA.getStatus()).toMatchObject({ mode: 'on', email: client.session.email })
  })
})

describe.each([
  ['a 401', () => server.pool.query('DELETE FROM auth_tokens WHERE token_hash != sha256($1)', [client.session.token])],
  [
    'a restore of the phone without its token',
    () => {
      deviceA.services.credentialStorage = createMemoryStorage()
      return deviceA.restartApp()
    }
  ]
])('after %s', (_, invalidateToken) => {
  beforeEach(async () => {
    await deviceA.createQso()
    await invalidateToken()
    await deviceA.runSync()
  })

  test('sync is off and the queue is intact', async () => {
    expect(await deviceA.getStatus()).toMatchObject({ mode: 'expired', pendingCount: 1 })
  })

  test('nothing more is sent', async () => {
    deviceA.proxy.requests.length = 0
    await deviceA.runSync()
    expect(deviceA.proxy.requests).toEqual([])
  })

  test('signing in again sends the queue without a question', async () => {
    expect(await signIn(deviceA)).toBeNull()
    await deviceA.runSync()
    expect(await client.pullAllQsos()).toHaveLength(1)
  })
})

describe('signing out', () => {
  test('keeps the log', async () => {
    await deviceA.createQso()
    await signOut(deviceA)
    expect((await deviceA.getStatus()).mode).toBe('signedOut')
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
  })

  test('revokes the token', async () => {
    await signOut(deviceA)
    const { token } = deviceA.proxy.requests.at(-1)
    expect((await sendApiRequest(server, 'GET /sync/pull', { token })).status).toBe(401)
  })

  test('works offline', async () => {
    deviceA.services.network.setIsOnline(false)
    await deviceA.callEndpoint(endpoints.signOut)
    expect((await deviceA.getStatus()).mode).toBe('signedOut')
  })

  test('stops a run in progress', async () => {
    await client.pushRecords({ qsos: [createWireQso({ callsign: 'JA2QRB' })] })
    await deviceA.createQso()
    deviceA.proxy.interceptNext(
      '/sync/pull',
      runBeforeResponse(() => signOut(deviceA))
    )
    expect(await deviceA.runSync()).toBeNull()
    expect(deviceA.listPushes()).toEqual([])
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
  })
})

describe('signing in to a different account', () => {
  let otherClient

  beforeEach(async () => {
    otherClient = await createApiClient(server)
    await otherClient.pushRecords({ qsos: [createWireQso({ callsign: 'JA2QRB' })] })
    await deviceA.createQso()
    await deviceA.runSync()
  })

  async function startAccountSwitch() {
    await signOut(deviceA)
    return signIn(deviceA, otherClient.session.email)
  }

  async function switchAccount() {
    const { session } = await startAccountSwitch()
    await deviceA.callEndpoint(endpoints.confirmAccountSwitch, session)
  }

  test('asks first', async () => {
    expect((await startAccountSwitch()).previousEmail).toBe(client.session.email)
    expect((await deviceA.getStatus()).mode).toBe('signedOut')
  })

  test('Yes exchanges the whole log with that account', async () => {
    await switchAccount()
    await deviceA.runSync()
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC', 'JA2QRB'])
    expect(await otherClient.pullAllQsos()).toHaveLength(2)
  })

  test('No exchanges nothing', async () => {
    const { session } = await startAccountSwitch()
    await callAndAwaitRevocation(deviceA, endpoints.cancelAccountSwitch, session)
    await deviceA.runSync()
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
    expect(await otherClient.pullAllQsos()).toHaveLength(1)
  })

  test("the previous account's late acknowledgement does not dequeue a record", async () => {
    await deviceA.createQso({ callsign: 'JA3QRC' })
    deviceA.proxy.interceptNext('/sync/push', runBeforeResponse(switchAccount))
    await deviceA.runSync()
    expect(await otherClient.pullAllQsos()).toHaveLength(3)
  })
})

test('a build that uses another server signs out and keeps the log', async () => {
  const otherServer = await startTestServer()
  await deviceA.createQso()
  await deviceA.runSync()
  await deviceA.restartApp({ apiUrl: otherServer.url })
  await deviceA.runSync().finally(otherServer.close)
  expect((await deviceA.getStatus()).mode).toBe('expired')
  expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
})

describe('deleting the account', () => {
  beforeEach(async () => {
    await deviceA.createQso()
    await deviceA.runSync()
    await deviceB.runSync()
  })

  test('signs out and forgets the address', async () => {
    await deviceA.callEndpoint(endpoints.deleteAccount)
    expect(await deviceA.getStatus()).toEqual({ mode: 'signedOut', email: null })
  })

  test('keeps the log on every device', async () => {
    await deviceA.callEndpoint(endpoints.deleteAccount)
    await deviceB.runSync()
    expect([await deviceA.listCallsigns(), await deviceB.listCallsigns()]).toEqual([['JA1ABC'], ['JA1ABC']])
  })

  test('stays signed in if the request fails', async () => {
    deviceA.proxy.interceptNext('/account', dropRequest)
    await expect(deviceA.callEndpoint(endpoints.deleteAccount)).rejects.toMatchObject({ code: 'unreachable' })
    expect((await deviceA.getStatus()).mode).toBe('on')
  })

  test('signing up again with the same address uploads the whole log', async () => {
    await deviceA.callEndpoint(endpoints.deleteAccount)
    const { session } = await signIn(deviceA)
    await deviceA.callEndpoint(endpoints.confirmAccountSwitch, session)
    await deviceA.runSync()
    const newClient = await createApiClient(server, session.email)
    expect(await newClient.pullAllQsos()).toHaveLength(1)
  })
})
