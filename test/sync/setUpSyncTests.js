import { startTestServer } from '../server/startTestServer.js'
import { createApiClient } from './apiClient.js'
import { openDevice } from './openDevice.js'

/**
 * Registers the Jest hooks that start one server and, before each test, call `receiveFixtures` with
 * `{ server, client, deviceA, deviceB }`: an HTTP client and two devices that are signed in to one new account.
 */
export function setUpSyncTests(receiveFixtures) {
  let server
  let devices

  beforeAll(async () => {
    server = await startTestServer()
  })
  afterAll(() => server.close())

  beforeEach(async () => {
    const client = await createApiClient(server)
    devices = [await openDevice(server, client.session.email), await openDevice(server, client.session.email)]
    receiveFixtures({ server, client, deviceA: devices[0], deviceB: devices[1] })
  })
  afterEach(() => devices.forEach((device) => device.close()))
}
