import { decodeBase64, encodeBase64 } from './base64.js'

const BYTES = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256)
const TEXT = Buffer.from(BYTES).toString('base64')

test('encodeBase64 encodes every byte value across several chunks', () => {
  expect(encodeBase64(BYTES)).toBe(TEXT)
})

test('decodeBase64 restores every byte value', () => {
  expect(decodeBase64(TEXT)).toEqual(BYTES)
})
