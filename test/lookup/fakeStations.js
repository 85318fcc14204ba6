const CURRENT_YEAR = new Date().getFullYear()

/** Returns a licence of the fake MIC. Without a `name`, the licensee is an individual and is masked. */
export function createFakeLicense(overrides) {
  return {
    name: null,
    location: '東京都千代田区',
    radioSpec: '3AM',
    isMobile: true,
    expiry: `${CURRENT_YEAR + 2}-05-31`,
    ...overrides
  }
}

function createStation(callsign, description, overrides) {
  return { callsign, description, licenses: [createFakeLicense()], jarlResult: '○ Yes', ...overrides }
}

const CLUB_NAME = '一般社団法人やまびこ山岳移動運用アマチュア無線クラブ'
const OLD_RADIO_SPEC = String.raw`3HA\t7100 kHz\t50   W\n3VA\t52 MHz\t50   W\n\t435 MHz\t\nA1A\t4630 kHz\t50   W`

/**
 * The invented stations that the fake MIC and JARL servers know. `micFault` and `jarlFault` name a fault of
 * `startFakeServer`. Any other callsign is unknown to both.
 */
export const FAKE_STATIONS = [
  createStation('JA1ABC', 'Member; cards are forwarded'),
  createStation('JA3QRG', 'Member in a ward of Osaka', {
    licenses: [createFakeLicense({ location: '大阪府大阪市北区' })],
    jarlResult: '○ YES'
  }),
  createStation('JA0QRH', 'Not listed by JARL', {
    licenses: [createFakeLicense({ location: '新潟県北蒲原郡聖籠町', radioSpec: '4AM' })],
    jarlResult: '×'
  }),
  createStation('JR6QRZ', 'Member without forwarding', {
    licenses: [createFakeLicense({ location: '沖縄県那覇市', radioSpec: '2AF', isMobile: false })],
    jarlResult: '○ No'
  }),
  createStation('JH3QRA', 'Cards go through another callsign', {
    licenses: [createFakeLicense({ location: '奈良県生駒市' })],
    jarlResult: '○ Yes via JA3QRG'
  }),
  createStation('JE1QRJ', 'Member abroad, without a licence record', {
    licenses: [],
    jarlResult: '○ YES **/JE1QRJ/** via JA1ABC'
  }),
  createStation('JA1QRA', 'Older band format', {
    licenses: [createFakeLicense({ location: '神奈川県茅ヶ崎市', radioSpec: OLD_RADIO_SPEC })]
  }),
  createStation('JA1QR', 'Club with two licences; a substring of JA1QRA', {
    licenses: [
      createFakeLicense({
        name: CLUB_NAME,
        location: '東京都八王子市',
        radioSpec: '1AM',
        expiry: `${CURRENT_YEAR + 4}-08-16`
      }),
      createFakeLicense({ name: CLUB_NAME, location: '山梨県南都留郡富士河口湖町', radioSpec: '3AF', isMobile: false })
    ]
  }),
  createStation('JA8QRD', 'Expired licence', {
    licenses: [createFakeLicense({ location: '北海道函館市', expiry: '2024-03-31' })]
  }),
  createStation('JA2QRM', 'Unknown to both sources', { licenses: [], jarlResult: '×' }),
  createStation('JA4QRN', 'MIC refuses with 403', { micFault: 'forbidden' }),
  createStation('JA5QRL', 'JARL’s page has changed', { jarlFault: 'changedPage' }),
  createStation('JA7QRS', 'JARL times out', { jarlFault: 'timeout' }),
  createStation('JA9QRT', 'Both sources fail', { micFault: 'rateLimited', jarlFault: 'serverError' })
]
