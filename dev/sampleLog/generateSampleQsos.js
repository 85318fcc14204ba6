import { addMilliseconds, buildQso, DAY_MS, HOUR_MS, MINUTE_MS } from '@yamabiko/core'

import { createRandom } from './createRandom.js'
import { createSampleStation } from './sampleStations.js'

const END_TIMESTAMP = '2027-01-04T00:00:00.000Z'
const END_MS = Date.parse(END_TIMESTAMP)
const MAX_SPAN_MS = 25 * 365 * DAY_MS
const MEAN_INTERVAL_MS = 11 * HOUR_MS
const QSOS_PER_SESSION = 7
const MAX_RECENT_QSO_COUNT = 1000

const MY_CALLSIGN = 'JA1ZZZ'
const HOME_LOCATION = { myCallsign: MY_CALLSIGN, myQth: '東京都調布市', myAreaCode: '1012', powerW: 50 }
const PORTABLE_LOCATIONS = [
  { myCallsign: `${MY_CALLSIGN}/1`, myQth: '東京都八王子市 高尾山', myAreaCode: '1002', myAltitudeM: 599, powerW: 5 },
  { myCallsign: `${MY_CALLSIGN}/0`, myQth: '長野県松本市 美ヶ原', myAreaCode: '0902', myAltitudeM: 2034, powerW: 10 }
]
const CHANNELS = [
  ['1.910', 'CW'],
  ['3.535', 'SSB'],
  ['7.012', 'CW'],
  ['7.025', 'CW'],
  ['7.041', 'FT8'],
  ['7.085', 'SSB'],
  ['7.144', 'SSB'],
  ['10.120', 'CW'],
  ['14.074', 'FT8'],
  ['14.085', 'RTTY'],
  ['18.104', 'FT4'],
  ['21.074', 'FT8'],
  ['21.250', 'SSB'],
  ['28.500', 'SSB'],
  ['50.200', 'SSB'],
  ['50.600', 'AM'],
  ['145.020', 'FM'],
  ['433.100', 'FM']
]
const REMARKS = [
  '初交信',
  '移動運用',
  'QSBあり',
  'SOTA JA/TK-020',
  '道の駅から運用',
  'Rig IC-7300, 3 el Yagi',
  'ALL JA'
]

/** Returns a version 7 UUID that depends only on its arguments, so that loading a sample twice adds nothing. */
function createSampleId(timeMs, serialNumber) {
  const timeDigits = timeMs.toString(16).padStart(12, '0')
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7000-8000-${serialNumber.toString(16).padStart(12, '0')}`
}

function createSampleRecord(fields, timestamp, serialNumber) {
  const id = createSampleId(Date.parse(timestamp), serialNumber)
  return { ...fields, id, createdAt: timestamp, updatedAt: timestamp, deleted: false }
}

export const SAMPLE_PRESETS = [
  { kind: 'radio', name: 'IC-7300', detail: 'HF/50MHz' },
  { kind: 'antenna', name: 'Dipole', detail: '12 m' },
  { kind: 'radio', name: 'IC-705', detail: null },
  { kind: 'antenna', name: 'EFHW', detail: null }
].map((fields, index) => createSampleRecord(fields, END_TIMESTAMP, index))

/** Returns the fields that consecutive contacts share. */
function createSessionFields(random) {
  const [frequencyMhz, mode] = random.pickItem(CHANNELS)
  const isPortable = random.getBoolean(0.3)
  const [radio, antenna] = SAMPLE_PRESETS.slice(isPortable ? 2 : 0)
  const location = isPortable ? random.pickItem(PORTABLE_LOCATIONS) : HOME_LOCATION
  return { frequencyMhz, mode, radioPresetId: radio.id, antennaPresetId: antenna.id, ...location }
}

function createReport(random, mode) {
  if (mode === 'FT8' || mode === 'FT4') return `-${String(random.getInteger(1, 22)).padStart(2, '0')}`
  const report = random.pickItem(['59', '59', '59', '57', '55'])
  return mode === 'CW' || mode === 'RTTY' ? `${report}9` : report
}

function getLaterDate(timestamp, dayCount) {
  const laterTimestamp = addMilliseconds(timestamp, dayCount * DAY_MS)
  return (laterTimestamp < END_TIMESTAMP ? laterTimestamp : END_TIMESTAMP).slice(0, 10)
}

/** Only recent contacts have cards that are still queued. */
function createQslFields(random, { datetimeUtc, qslRoute, isRecent }) {
  if (qslRoute === 'none' || (isRecent && random.getBoolean(0.7))) return {}
  return {
    qslSent: 'sent',
    qslSentDate: getLaterDate(datetimeUtc, 14),
    qslRcvd: random.getBoolean(0.6),
    qslRcvdDate: getLaterDate(datetimeUtc, 180)
  }
}

/**
 * Yields `qsoCount` invented Qso records, oldest first, the same for each `seed`. They end in January 2027 and span
 * up to 25 years. A few stations recur often and most are worked once or twice. No two contacts are duplicates.
 */
export function* generateSampleQsos({ qsoCount, seed = 1 }) {
  const random = createRandom(seed)
  const stations = Array.from({ length: Math.ceil(2 * qsoCount ** 0.82) }, () => createSampleStation(random))
  const sessionCount = Math.ceil(qsoCount / QSOS_PER_SESSION)
  const sessionIntervalMs = Math.min(MAX_SPAN_MS / sessionCount, MEAN_INTERVAL_MS * QSOS_PER_SESSION)
  const firstRecentIndex = qsoCount - Math.min(qsoCount / 5, MAX_RECENT_QSO_COUNT)

  let sessionFields
  let timeMs
  for (let index = 0; index < qsoCount; index += 1) {
    if (index % QSOS_PER_SESSION === 0) {
      const remainingIntervals = sessionCount - index / QSOS_PER_SESSION - random.getFraction() / 2
      timeMs = Math.floor((END_MS - remainingIntervals * sessionIntervalMs) / MINUTE_MS) * MINUTE_MS
      sessionFields = createSessionFields(random)
    }
    timeMs += random.getInteger(3, 9) * MINUTE_MS
    const datetimeUtc = new Date(timeMs).toISOString()
    const station = stations[Math.floor(random.getFraction() ** 2 * stations.length)]
    const content = buildQso({
      ...sessionFields,
      ...station,
      ...createQslFields(random, { datetimeUtc, qslRoute: station.qslRoute, isRecent: index >= firstRecentIndex }),
      datetimeUtc,
      rstSent: createReport(random, sessionFields.mode),
      rstRcvd: createReport(random, sessionFields.mode),
      remarks: random.getBoolean(0.25) ? random.pickItem(REMARKS) : null
    })
    yield createSampleRecord(content, datetimeUtc, seed * 2 ** 24 + index)
  }
}
