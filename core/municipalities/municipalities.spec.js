import { listAreas } from './areaTable.js'
import {
  findArea,
  findAreaCenter,
  findNearestMunicipalities,
  listMunicipalities,
  normalizeAreaCode,
  searchMunicipalities
} from './index.js'

describe('the tables', () => {
  test('have 1,912 municipalities', () => {
    expect(new Set(listMunicipalities().map(({ jisCode }) => jisCode)).size).toBe(1912)
  })

  test('use 1,365 current area codes', () => {
    expect(new Set(listMunicipalities().map(({ areaCode }) => areaCode)).size).toBe(1365)
  })

  test('have 355 deleted area codes', () => {
    expect(listAreas().filter(({ isDeleted }) => isDeleted)).toHaveLength(355)
  })

  test('locate every municipality within the bounds of Japan', () => {
    expect(listMunicipalities().filter(({ lat, lon }) => !(lat > 24 && lat < 46 && lon > 122 && lon < 146))).toEqual([])
  })
})

describe('normalizeAreaCode', () => {
  test.each([
    [' 0101 ', '0101'],
    ['１８００６ｂ', '18006B'],
    ['JCC#1002', '1002'],
    ['as-007', 'AS-007']
  ])('stores %j as %s', (text, expectedCode) => {
    expect(normalizeAreaCode(text)).toBe(expectedCode)
  })
})

describe('findArea', () => {
  test.each([
    ['10', { kind: 'prefecture', name: '東京都', romajiName: 'Tokyo' }],
    ['0715', { kind: 'city', name: 'いわき市', isDeleted: false }],
    ['0710', { kind: 'city', name: '磐城市', isDeleted: true }],
    ['18006B', { kind: 'county', areaCode: '18006', name: '賀茂郡' }],
    ['01006', { kind: 'county', name: '虻田郡（後志）' }],
    ['180208', { kind: 'ward', name: '浜松市中央区', romajiName: 'Chuo-ku, Hamamatsu-shi' }]
  ])('describes %s', (areaCode, expectedArea) => {
    expect(findArea(areaCode)).toMatchObject(expectedArea)
  })

  test.each(['', '1', '09013', '4801', 'A'])('returns null for %j', (areaCode) => {
    expect(findArea(areaCode)).toBeNull()
  })
})

describe('findAreaCenter', () => {
  test('returns the position of a city', () => {
    expect(findAreaCenter('2501')).toEqual({ lat: expect.closeTo(34.69, 1), lon: expect.closeTo(135.5, 1) })
  })

  test('returns the mean position of the towns of a county', () => {
    expect(findAreaCenter('18006B')).toEqual({ lat: expect.closeTo(34.74, 1), lon: expect.closeTo(138.89, 1) })
  })

  test.each(['10', '1301', '9999'])('returns null for %s, which is no current city, county or ward', (areaCode) => {
    expect(findAreaCenter(areaCode)).toBeNull()
  })
})

describe('findNearestMunicipalities', () => {
  test('orders the municipalities by distance', () => {
    const municipalities = findNearestMunicipalities({ lat: 33, lon: 139.8 }, 2)
    expect(municipalities.map(({ name }) => name)).toEqual(['八丈町', '青ヶ島村'])
  })
})

describe('searchMunicipalities', () => {
  function searchAddresses(query, limit = 20) {
    return searchMunicipalities(query, limit).map(({ address }) => address)
  }

  test.each([
    '1002',
    '１００２',
    '八王子',
    'はちおうじ',
    'ハチオウ',
    'ﾊﾁｵｳｼﾞ',
    'はちおうj',
    'hachioji',
    'Hachiouji-shi'
  ])('finds 八王子市 first by %s', (query) => {
    expect(searchAddresses(query)[0]).toBe('東京都八王子市')
  })

  test('finds a name that mixes hiragana and kanji', () => {
    expect(searchAddresses('あきる野')).toEqual(['東京都あきる野市'])
  })

  test('lists the towns of a county by its code with a town letter', () => {
    expect(searchMunicipalities('18006B', 20).map(({ parentName }) => parentName)).toEqual(Array(5).fill('賀茂郡'))
  })

  test('matches a number only at the start of a code', () => {
    expect(new Set(searchMunicipalities('10', 100).map(({ prefectureCode }) => prefectureCode))).toEqual(
      new Set(['10'])
    )
  })

  test('requires every word to match', () => {
    expect(searchAddresses('fuchu tokyo')).toEqual(['東京都府中市'])
  })

  test('ranks an exact name before longer ones', () => {
    expect(searchAddresses('tsu', 1)).toEqual(['三重県津市'])
  })

  test('accepts a complete address', () => {
    expect(searchAddresses('東京都千代田区丸の内1-9-1')).toEqual(['東京都千代田区'])
  })

  test.each(['', ' ', '%', 'xyzzy'])('finds nothing for %j', (query) => {
    expect(searchAddresses(query)).toEqual([])
  })
})
