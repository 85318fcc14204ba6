import { calculateDistanceKm } from './distance.js'

test.each([
  ['Tokyo to Osaka', { lat: 35.68, lon: 139.76 }, { lat: 34.69, lon: 135.5 }, 402.5],
  ['one point to itself', { lat: 35.68, lon: 139.76 }, { lat: 35.68, lon: 139.76 }, 0],
  ['two degrees across the date line', { lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 222.4],
  ['antipodes', { lat: 35, lon: 139 }, { lat: -35, lon: -41 }, 20015.1]
])('calculateDistanceKm measures %s', (_name, from, to, expectedKm) => {
  expect(calculateDistanceKm(from, to)).toBe(expectedKm)
})
