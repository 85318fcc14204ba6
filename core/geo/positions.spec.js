import { findAreaCenter, findMunicipality } from '../municipalities/index.js'
import { getGridCenter } from './grids.js'
import { isApproximatePosition, resolvePosition } from './positions.js'

describe('resolvePosition', () => {
  test.each(['35.68,139.76', '35.68, 139.76', '３５．６８，１３９．７６'])('reads the coordinates %s', (qth) => {
    expect(resolvePosition({ qth })).toEqual({ lat: 35.68, lon: 139.76 })
  })

  test.each(['95.0,139.0', '1,2', 'A hut in the hills', null])('finds no position in %j', (qth) => {
    expect(resolvePosition({ qth })).toBeNull()
  })

  test('reads a grid locator typed as the QTH', () => {
    expect(resolvePosition({ qth: 'PM95' })).toEqual({ lat: 35.5, lon: 139 })
  })

  test('prefers a municipality to a 4-character locator', () => {
    const { lat, lon } = findMunicipality('東京都八王子市')
    expect(resolvePosition({ qth: '東京都八王子市', grid: 'PM95' })).toEqual({ lat, lon })
  })

  test('prefers a 6-character locator to a municipality', () => {
    expect(resolvePosition({ qth: '東京都八王子市', grid: 'PM95OP' })).toEqual(getGridCenter('PM95OP'))
  })

  test('uses the area code when the QTH names no municipality', () => {
    expect(resolvePosition({ qth: '高尾山', areaCode: '1002' })).toEqual(findAreaCenter('1002'))
  })
})

test.each([
  ['東京都八王子市', true],
  ['PM95', true],
  ['35.68,139.76', false]
])('isApproximatePosition for the position of %s is %s', (qth, expected) => {
  expect(isApproximatePosition({ qth, ...resolvePosition({ qth }) })).toBe(expected)
})
