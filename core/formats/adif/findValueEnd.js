import { truncateToBytes } from '../byteWidths.js'

/** The number of characters after a value that `findValueEnd` may inspect. */
export const LOOKAHEAD_LENGTH = 256

const NON_ASCII_PATTERN = /[\u0080-\uffff]/
const TAG_PATTERN = /<(?:eo[rh]|[\w-]{1,80}:\d{1,9}(?::\w)?)>/i
const NEXT_TAG_PATTERN = new RegExp(`^\\s*(?:$|// |${TAG_PATTERN.source})`, 'i')

function isFollowedByTag(text, index) {
  return NEXT_TAG_PATTERN.test(text.slice(index, index + LOOKAHEAD_LENGTH))
}

function measureBytes(text, length, encoding) {
  return truncateToBytes(text, length, encoding).length
}

function measureCodePoints(text, length) {
  return Array.from(text).slice(0, length).join('').length
}

// What a declared length may count, in the order tried. Each returns the value's length in UTF-16 code units.
const LENGTH_RULES = [
  (text, length, encoding) =>
    encoding === 'utf-8' || encoding === 'cp932' ? measureBytes(text, length, encoding) : length,
  (text, length) => length,
  measureCodePoints
]

/**
 * Returns the end index of the value that starts at `start` and declares `length`. Programs count non-ASCII text in
 * bytes, in UTF-16 code units or in code points; the count that ends just before the next tag is the right one.
 */
export function findValueEnd(text, start, length, encoding) {
  const declaredValue = text.slice(start, start + length)
  const isAscii = !NON_ASCII_PATTERN.test(declaredValue)
  if (isAscii && !declaredValue.includes('<')) return start + length

  const remainingText = text.slice(start, start + length + LOOKAHEAD_LENGTH)
  for (const measureValue of LENGTH_RULES) {
    const valueLength = measureValue(remainingText, length, encoding)
    if (isFollowedByTag(remainingText, valueLength)) return start + valueLength
  }

  // The length is wrong, as after a change of encoding or line endings. It must not swallow the next field.
  const tagIndex = remainingText.search(TAG_PATTERN)
  const endsAtTag = tagIndex !== -1 && (tagIndex < length || !isAscii)
  return start + (endsAtTag ? tagIndex : length)
}
