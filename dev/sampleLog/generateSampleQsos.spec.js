import { DUPLICATE_WINDOW_MS, validateCallsign } from '@yamabiko/core'

import { generateSampleQsos } from './generateSampleQsos.js'

const qsos = [...generateSampleQsos({ qsoCount: 1000 })]

test('the same seed gives the same records', () => {
  expect([...generateSampleQsos({ qsoCount: 1000 })]).toEqual(qsos)
})

test('every callsign is valid and has a country', () => {
  expect(qsos.filter((qso) => validateCallsign(qso.callsign) !== null || qso.country === null)).toEqual([])
})

test('consecutive contacts lie further apart than duplicates', () => {
  const timesMs = qsos.map((qso) => Date.parse(qso.datetimeUtc))
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index])
  expect(Math.min(...intervalsMs)).toBeGreaterThan(DUPLICATE_WINDOW_MS)
})
