import { listMunicipalities } from '@yamabiko/core'
import fc from 'fast-check'

import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { qsoTable } from '../qsos/qsoRepository.js'
import { awardApi } from './awardApi.js'

// Each contact is generated together with the names of what it counts for, so the expected counts are sizes of sets
// of names. They use neither the award rules, nor the callsign resolver, nor the structure of an area code.
const STATIONS = [
  { callsign: 'JA3QRA', ajd: 'Kinki', countries: 'Japan' },
  { callsign: 'JH0QRA', ajd: 'Shinetsu', countries: 'Japan' },
  { callsign: '7L4QRA', ajd: 'Kanto', countries: 'Japan' },
  { callsign: '7N2QRA/9', ajd: 'Hokuriku', countries: 'Japan' },
  { callsign: 'JA5QRA/7', ajd: 'Tohoku', countries: 'Japan' },
  { callsign: 'JR6/W1QRA', ajd: 'Kyushu', countries: 'Japan' },
  { callsign: 'JD1QRA', ajd: 'Kanto', countries: 'Ogasawara' },
  { callsign: 'JA8QRA/KH6', countries: 'Hawaii' },
  { callsign: 'KH6QRA', countries: 'Hawaii' },
  { callsign: 'DL2QRA', countries: 'Germany' },
  { callsign: 'VK4QRA/P', countries: 'Australia' }
]
const FREQUENCIES_BY_BAND = { '80m': '3.55', '40m': '7.025', '15m': '21.074', '6m': '50.2', '70cm': '433' }
const DELETED_LOCATIONS = [
  { theirAreaCode: '1301', year: 1980, waja: '埼玉県', deleted: { jcc: '浦和市' } },
  { theirAreaCode: '11005C', year: 1980, waja: '神奈川県', deleted: { jcg: '津久井郡' } },
  { theirAreaCode: '250112', year: 1980, waja: '大阪府', jcc: '大阪府大阪市', deleted: { waku: '大淀区' } }
]

function describeLocation({ areaCode, address, parentName, name }, year, townLetter) {
  const prefecture = address.slice(0, -(parentName + name).length)
  const location = { theirAreaCode: areaCode, year, waja: prefecture }
  if (name.endsWith('市')) return { ...location, jcc: address }
  if (!name.endsWith('区')) return { ...location, theirAreaCode: areaCode + townLetter, jcg: areaCode }
  if (prefecture !== '東京都') return { ...location, jcc: prefecture + parentName, waku: address }
  return year >= 2010 ? { ...location, jcc: address } : { ...location, deleted: { jcc: '東京23区' } }
}

const currentLocation = fc
  .tuple(fc.constantFrom(...listMunicipalities()), fc.integer({ min: 2000, max: 2026 }), fc.constantFrom('', 'A', 'F'))
  .map((values) => describeLocation(...values))
const isOneInFour = fc.constantFrom(true, false, false, false)
const CONTACTS = fc.sample(
  fc
    .record({
      station: fc.constantFrom(...STATIONS),
      location: fc.oneof(
        { arbitrary: currentLocation, weight: 20 },
        fc.constantFrom(
          ...DELETED_LOCATIONS,
          { theirAreaCode: null, year: 2026 },
          { theirAreaCode: '9999', year: 2026 }
        )
      ),
      band: fc.constantFrom(...Object.keys(FREQUENCIES_BY_BAND)),
      mode: fc.constantFrom('CW', 'SSB', 'FM', 'FT8'),
      qslRcvd: isOneInFour,
      isRemoved: isOneInFour
    })
    .map(({ station, location, ...contact }) => ({ ...station, ...location, ...contact })),
  { seed: 8, numRuns: 4000, unbiased: true }
)

function createQso({ callsign, theirAreaCode, year, band, mode, qslRcvd, isRemoved }) {
  const datetimeUtc = `${year}-07-01T00:00:00.000Z`
  const input = {
    callsign,
    theirAreaCode,
    datetimeUtc,
    frequencyMhz: FREQUENCIES_BY_BAND[band],
    mode,
    qslRcvd
  }
  return { ...createStoredQso(input), deleted: isRemoved }
}

function countNames(contacts, getName) {
  const countDistinct = (someContacts) => new Set(someContacts.map(getName).filter(Boolean)).size
  const confirmed = countDistinct(contacts.filter(({ qslRcvd }) => qslRcvd))
  return { confirmed, worked: countDistinct(contacts) - confirmed }
}

let testStore

beforeAll(async () => {
  testStore = await openTestStore()
  await qsoTable.writeRecords(testStore.database, CONTACTS.map(createQso))
})

describe.each([{}, { band: '40m' }, { mode: 'CW' }, { band: '70cm', mode: 'FM' }])(
  'a generated log with filter %j',
  (filter) => {
    const contacts = CONTACTS.filter(
      (contact) => !contact.isRemoved && Object.entries(filter).every(([field, value]) => contact[field] === value)
    )

    test.each(['ajd', 'waja', 'jcc', 'jcg', 'waku', 'countries'])('has the expected %s counts', async (award) => {
      const progress = await testStore.callEndpoint(awardApi.endpoints.getAwardProgress, filter)
      expect(progress[award]).toMatchObject({
        counts: countNames(contacts, (contact) => contact[award]),
        deletedCounts: countNames(contacts, (contact) => contact.deleted?.[award])
      })
    })
  }
)
