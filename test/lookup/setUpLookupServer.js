import { sendApiRequest } from '../server/httpRequests.js'
import { startTestServer } from '../server/startTestServer.js'
import { createFakeLicense, FAKE_STATIONS } from './fakeStations.js'

/** Returns `{ status, body }` of `GET /lookup/{path}` on `server`. */
export function requestLookup(server, path) {
  return sendApiRequest(server, `GET /lookup/${path}`)
}

/**
 * Runs a test server for the enclosing `describe` block, and resets its cache, pacing and fakes before each test.
 * The returned object receives the properties of the server and of its lookup stand-in when the block starts.
 */
export function setUpLookupServer(getEnvironment = () => ({})) {
  const server = {
    /** Adds a licensed member to the fakes, or changes the station that has the same `callsign`. */
    setStation(station) {
      const knownStation = server.stations.find(({ callsign }) => callsign === station.callsign)
      if (knownStation) Object.assign(knownStation, station)
      else server.stations.push({ licenses: [createFakeLicense()], jarlResult: '○ Yes', ...station })
    }
  }

  beforeAll(async () => {
    const testServer = await startTestServer({ environment: getEnvironment() })
    Object.assign(server, testServer.standIns.lookup, testServer)
  })
  beforeEach(async () => {
    await server.pool.query('DELETE FROM lookup_cache; UPDATE lookup_pacing SET next_request_at = now()')
    server.stations.splice(0, Infinity, ...structuredClone(FAKE_STATIONS))
    server.mic.requests.length = 0
    server.jarl.requests.length = 0
  })
  afterAll(() => server.close())
  return server
}
