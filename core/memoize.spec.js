import { jest } from '@jest/globals'

import { memoizeByText } from './memoize.js'

test('converts a repeated text once, also when the result is null', () => {
  const convertText = jest.fn(() => null)
  const convertCachedText = memoizeByText(convertText)
  expect([convertCachedText('CW'), convertCachedText('CW')]).toEqual([null, null])
  expect(convertText).toHaveBeenCalledTimes(1)
})

test('does not keep every text that it has seen', () => {
  const createCachedObject = memoizeByText(() => ({}))
  const firstResult = createCachedObject('first')
  for (let index = 0; index < 10_000; index++) createCachedObject(String(index))
  expect(createCachedObject('first')).not.toBe(firstResult)
})
