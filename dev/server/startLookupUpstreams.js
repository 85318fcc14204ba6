import { FAKE_STATIONS } from '../../test/lookup/fakeStations.js'
import { startFakeJarl } from '../../test/lookup/startFakeJarl.js'
import { startFakeMic } from '../../test/lookup/startFakeMic.js'

/** Starts the fake MIC and JARL servers. Both answer from `stations`, which a test can modify. */
export async function startLookupUpstreams() {
  const stations = structuredClone(FAKE_STATIONS)
  const [mic, jarl] = await Promise.all([startFakeMic(stations), startFakeJarl(stations)])
  return {
    stations,
    mic,
    jarl,
    environment: {
      MIC_API_URL: mic.url,
      JARL_SEARCH_URL: jarl.url,
      JARL_LOOKUP_ENABLED: 'true',
      LOOKUP_REQUEST_INTERVAL_MS: '0',
      // Otherwise the station that simulates a refusal would make every other station unavailable too.
      LOOKUP_BACKOFF_MS: '0'
    },
    close: () => Promise.all([mic.close(), jarl.close()])
  }
}
