import fc from 'fast-check'

import { calculateDistanceKm } from './distance.js'
import { calculateGreatCirclePath, splitAtDateLine } from './greatCircle.js'
import { fitViewport } from './mapViewport.js'

const TOKYO = { lat: 35.68, lon: 139.76 }
const OSAKA = { lat: 34.69, lon: 135.5 }
const SEATTLE = { lat: 47.6, lon: -122.33 }
const SAO_PAULO = { lat: -23.55, lon: -46.63 }
const FRAME = { width: 364, minHeight: 200, padding: 40 }

describe('calculateGreatCirclePath', () => {
  test('bends towards the pole', () => {
    const path = calculateGreatCirclePath({ lat: 45, lon: 0 }, { lat: 45, lon: 90 })
    // tan(vertex latitude) = tan 45° / cos 45°
    expect(Math.max(...path.map(({ lat }) => lat))).toBeCloseTo(54.7356, 4)
  })

  test('continues past 180° across the Pacific', () => {
    expect(calculateGreatCirclePath(TOKYO, SEATTLE).at(-1).lon).toBeCloseTo(237.67)
  })

  test('joins antipodes with a half circle', () => {
    const path = calculateGreatCirclePath(TOKYO, { lat: -35.68, lon: -40.24 })
    const arcLengthsKm = path.slice(1).map((point, index) => calculateDistanceKm(path[index], point))
    expect(new Set(arcLengthsKm)).toEqual(new Set([156.4]))
  })

  test('has only points that lie on the shortest path', () => {
    const createDegrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100)
    const position = fc.record({ lat: createDegrees(90), lon: createDegrees(180) })
    const property = fc.property(position, position, (from, to) =>
      calculateGreatCirclePath(from, to).every(
        (point) =>
          calculateDistanceKm(from, point) + calculateDistanceKm(point, to) < calculateDistanceKm(from, to) + 0.25
      )
    )
    fc.assert(property, { seed: 1 })
  })
})

describe('splitAtDateLine', () => {
  test('keeps a domestic path in one line', () => {
    expect(splitAtDateLine(calculateGreatCirclePath(TOKYO, OSAKA))).toHaveLength(1)
  })

  test.each([
    ['eastward', TOKYO, SEATTLE, 180],
    ['westward', SEATTLE, TOKYO, -180]
  ])('cuts an %s path into two lines that meet at the date line', (_direction, from, to, edgeLon) => {
    const [firstLine, secondLine] = splitAtDateLine(calculateGreatCirclePath(from, to))
    const [, edgeLat] = firstLine.at(-1)
    expect([firstLine.at(-1), secondLine[0]]).toEqual([
      [edgeLon, edgeLat],
      [-edgeLon, edgeLat]
    ])
  })
})

describe('fitViewport', () => {
  test('fills the padded width with an east-west path', () => {
    const path = calculateGreatCirclePath({ lat: 0, lon: 0 }, { lat: 0, lon: 45 })
    // 45° is 64 dp at zoom 0 and 256 dp at zoom 2.
    expect(fitViewport(path, { ...FRAME, width: 336 }).zoom).toBeCloseTo(2)
  })

  test('centres a path across the date line on the Pacific', () => {
    expect(fitViewport(calculateGreatCirclePath(TOKYO, SEATTLE), FRAME).center.lon).toBeCloseTo(-171.285)
  })

  test('limits the zoom for two stations at one position', () => {
    expect(fitViewport(calculateGreatCirclePath(TOKYO, TOKYO), FRAME).zoom).toBe(12)
  })

  test('increases the height for a path that is too tall at zoom 0', () => {
    expect(fitViewport(calculateGreatCirclePath(TOKYO, SAO_PAULO), FRAME).height).toBeGreaterThan(240)
  })
})
