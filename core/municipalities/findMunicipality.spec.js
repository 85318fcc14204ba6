import { findMunicipality, listMunicipalities } from './index.js'

function findAddress(text) {
  return findMunicipality(text)?.address
}

describe('findMunicipality in Japanese', () => {
  test('returns the codes and position of an address', () => {
    expect(findMunicipality('東京都千代田区')).toMatchObject({
      areaCode: '100101',
      jisCode: '13101',
      romajiAddress: 'Chiyoda-ku, Tokyo',
      lat: expect.closeTo(35.69, 1),
      lon: expect.closeTo(139.75, 1)
    })
  })

  test('finds every municipality by its address followed by a street', () => {
    expect(listMunicipalities().filter((row) => findMunicipality(`${row.address}本町1-2`) !== row)).toEqual([])
  })

  test('prefers the ward to its city', () => {
    expect(findMunicipality('神奈川県横浜市中区山下町').areaCode).toBe('110104')
  })

  test('falls back to the city when the ward no longer exists', () => {
    expect(findAddress('静岡県浜松市中区')).toBe('静岡県浜松市')
  })

  test.each([
    ['静岡県東伊豆町', '静岡県賀茂郡東伊豆町'],
    ['四日市市諏訪町', '三重県四日市市'],
    ['杵島郡大町町', '佐賀県杵島郡大町町'],
    ['都筑区', '神奈川県横浜市都筑区'],
    ['広島 府中市', '広島県府中市'],
    ['千葉 市川市', '千葉県市川市'],
    ['大阪狭山市', '大阪府大阪狭山市'],
    ['府中市(広島県)', '広島県府中市']
  ])('completes the abbreviated address %s', (text, expectedAddress) => {
    expect(findAddress(text)).toBe(expectedAddress)
  })

  test.each([
    '〒１９２－００５１ 東京都　八王子市',
    '/1 八王子市',
    '移動地：八王子市',
    '日本、八王子市',
    '高尾山(東京都八王子市)'
  ])('ignores the text before the address in %s', (text) => {
    expect(findAddress(text)).toBe('東京都八王子市')
  })

  test.each([
    ['茅ケ崎市', '14207'],
    ['茅ヶ崎市', '14207'],
    ['須惠町', '40344'],
    ['檮原町', '39405'],
    ['梼原町', '39405'],
    ['塩釜市', '04203'],
    ['竜ヶ崎市', '08208']
  ])('accepts the spelling %s', (text, expectedJisCode) => {
    expect(findMunicipality(text).jisCode).toBe(expectedJisCode)
  })

  test('returns the county when the address names no town', () => {
    expect(findMunicipality('静岡県賀茂郡')).toMatchObject({
      areaCode: '18006',
      jisCode: null,
      address: '静岡県賀茂郡'
    })
  })

  test('separates the parts of a divided Hokkaido county by the town', () => {
    expect(['北海道上川郡清水町', '北海道上川郡美瑛町'].map((text) => findMunicipality(text).areaCode)).toEqual([
      '01022',
      '01023'
    ])
  })

  test.each(['府中市', '伊達市', '港区', '神奈川県緑区', '北海道上川郡', '東京都', '東京都府中市→長野県松本市'])(
    'returns null for the ambiguous %s',
    (text) => {
      expect(findMunicipality(text)).toBeNull()
    }
  )

  test.each(['', '台北市中山区', '香港中西区', '埼玉県浦和市', '大阪府横浜市'])(
    'returns null for the unknown %j',
    (text) => {
      expect(findMunicipality(text)).toBeNull()
    }
  )
})

describe('findMunicipality in romaji', () => {
  test('finds every municipality by its romaji address', () => {
    expect(listMunicipalities().filter((row) => findMunicipality(row.romajiAddress) !== row)).toEqual([])
  })

  test.each(['Ōta-ku, Tōkyō', 'OHTA-KU TOKYO', 'Toukyou-to Oota-ku', 'Ota City, Tokyo, Japan'])(
    'accepts the spelling %s',
    (text) => {
      expect(findAddress(text)).toBe('東京都大田区')
    }
  )

  test.each([
    ['Yokohama', '神奈川県横浜市'],
    ['Hachioji', '東京都八王子市'],
    ['Chino, Japan', '長野県茅野市'],
    ['Nishi-Tokyo', '東京都西東京市'],
    ['Kita-ku, Osaka', '大阪府大阪市北区'],
    ['Kita-ku, Sakai, Osaka', '大阪府堺市北区'],
    ['1-2 Sakae-cho, Tachikawa-shi, Tokyo 190-0003', '東京都立川市']
  ])('resolves %s', (text, expectedAddress) => {
    expect(findAddress(text)).toBe(expectedAddress)
  })

  test.each(['Tokyo', 'Osaka, Japan', 'Fuchu-shi', 'Chuo-ku', 'Kita-Aoyama, Tokyo'])(
    'returns null for the ambiguous %s',
    (text) => {
      expect(findMunicipality(text)).toBeNull()
    }
  )

  test.each(['USA', 'Chino, CA', 'Kochi, India', 'Newington, CT', 'PM95vq'])(
    'returns null for %s, which is no Japanese address',
    (text) => {
      expect(findMunicipality(text)).toBeNull()
    }
  )
})
