import { calculateGrid, getGridCenter } from './grids.js'

test.each([
  ['PM95', { lat: 35.5, lon: 139 }],
  ['pm95vq', { lat: 35.6875, lon: 139.791667 }]
])('getGridCenter finds the centre of %s', (text, expected) => {
  expect(getGridCenter(text)).toEqual(expected)
})

test.each(['PM9', 'ZZ95', 'PM95ZZ', 'Tokyo'])('getGridCenter rejects %s', (text) => {
  expect(getGridCenter(text)).toBeNull()
})

test.each([
  [{ lat: 35.68, lon: 139.76 }, 'PM95VQ'],
  [{ lat: 41.714775, lon: -72.72726 }, 'FN31PR'],
  [{ lat: 90, lon: 180 }, 'AR09AX']
])('calculateGrid locates %j in %s', (position, expected) => {
  expect(calculateGrid(position)).toBe(expected)
})
