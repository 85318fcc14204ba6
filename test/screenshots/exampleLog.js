import { addMilliseconds, DAY_MS } from '@yamabiko/core'

const RADIO_ID = '0194c000-0000-7000-8000-000000000001'
const ANTENNA_ID = '0194c000-0000-7000-8000-000000000002'
const DELETED_PRESET_ID = '0194c000-0000-7000-8000-000000000003'

const MY_STATION = {
  myCallsign: 'JA1QRP/1',
  myQth: '東京都八王子市',
  myAreaCode: '1002',
  myAltitudeM: 599,
  weather: 'Clear 8°C',
  radioPresetId: RADIO_ID,
  antennaPresetId: ANTENNA_ID,
  powerW: 5
}

function createExampleQso([dayOffset, time, callsign, frequencyMhz, mode, reports, fields]) {
  const date = addMilliseconds(new Date().toISOString(), dayOffset * DAY_MS).slice(0, 10)
  const [rstSent, rstRcvd] = reports.split('/')
  return {
    ...MY_STATION,
    callsign,
    datetimeUtc: `${date}T${time}:00.000Z`,
    frequencyMhz,
    mode,
    rstSent,
    rstRcvd,
    ...fields
  }
}

const CONFIRMED = { qslSent: 'sent', qslSentDate: '2026-12-20', qslRcvd: true, qslRcvdDate: '2026-12-28' }

/** A seed with two ordinary days of operating. */
export const EXAMPLE_LOG = {
  presets: [
    { id: RADIO_ID, kind: 'radio', name: 'IC-705', detail: '10 W, HF–430 MHz' },
    { kind: 'radio', name: 'FT5D' },
    { id: ANTENNA_ID, kind: 'antenna', name: 'End-fed wire' }
  ],
  blacklistEntries: [{ callsign: 'JR6QRZ', reason: 'QRM' }],
  qsos: [
    [0, '01:38', 'JA1ABC', '7.025', 'CW', '599/599', { name: '山田', theirQth: '東京都千代田区' }],
    [
      0,
      '01:31',
      'JH3QRA/3',
      '7.025',
      'CW',
      '599/579',
      { name: '中村', theirQth: '奈良県生駒市', theirAreaCode: '2409' }
    ],
    [0, '01:12', 'JR6QRZ', '21.210', 'SSB', '59/57', { theirQth: '沖縄県那覇市', qslRoute: 'none' }],
    [0, '00:47', 'VK2QRB', '14.074', 'FT8', '-08/-12', { qslSent: 'sent' }],
    [-6, '06:20', '7K1QRC', '433.020', 'FM', '59/59', { name: '佐藤', theirQth: '埼玉県川越市', ...CONFIRMED }],
    [-6, '05:58', 'JA8QRD', '7.082', 'SSB', '59/55', { name: '高橋', theirQth: '北海道函館市', ...CONFIRMED }],
    [-6, '05:41', 'JF2QRE/2', '7.082', 'SSB', '57/57', { theirQth: '静岡県賀茂郡', qslSent: 'sent' }],
    [-6, '05:33', 'JE7QRF', '7.082', 'SSB', '59/59', { theirQth: '岩手県盛岡市' }],
    [-6, '05:20', 'JA0QRH', '144.200', 'SSB', '55/53', { name: '小林', theirQth: '長野県松本市' }]
  ].map(createExampleQso)
}

/** A contact whose every text is long. */
export const LONG_TEXT_QSO = createExampleQso([
  0,
  '02:00',
  'VP2E/JA1QRZ/QRP',
  '10368.10025',
  'other',
  '59+20/591802M',
  {
    submode: 'OLIVIA 32/1000',
    name: 'Wolfgang Amadeus Featherstonehaugh-Cholmondeley',
    theirQth: '和歌山県東牟婁郡那智勝浦町 那智山見晴台駐車場',
    theirAreaCode: '26006',
    theirGrid: 'PM73WQ',
    antennaPresetId: DELETED_PRESET_ID,
    remarks: '山頂は強風。Summit to summit, deep QSB; he asked for a direct card with an SASE.\nTNX FB QSO 73',
    ...CONFIRMED
  }
])
