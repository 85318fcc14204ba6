import { truncateToBytes } from '../byteWidths.js'

/** The number of characters after a value that `findValueEnd` may inspect. */
export const LOOKAHEAD_LENGTH = 256

const NON_ASCII_PATTERN = /[\u0080-\uffff]/
const TAG_PATTERN = /<(?:eo[rh]|[\w-]{1,80}:\d{1,9}(?::\w)?)>/i
const NEXT_TAG_PATTERN = new RegExp(`^\\s*(?:$|// |${TAG_PATTERN.source})`, 'i')

function isFollowedByTag(text, index) {
  return NEXT_TAG_PATTERN.test(text.slice(index, index + LOOKAHEAD_LENGTH))
}

/**
 * Returns the end index of the value that starts at `start` and declares `length`. Programs count non-ASCII text in
 * bytes or in characters; the count that ends just before the next tag is the right one.
 * `encoding` is the file's, or null if its lengths are known to count characters.
 */
export function findValueEnd(text, start, length, encoding) {
  const remainingText = text.slice(start, start + length + LOOKAHEAD_LENGTH)
  const declaredValue = remainingText.slice(0, length)
  if (!declaredValue.includes('<') && !NON_ASCII_PATTERN.test(declaredValue)) return start + length

  // Measuring stops soon after the next tag, or a file full of wrong lengths would take quadratic time.
  const tagIndex = remainingText.search(TAG_PATTERN)
  const measuredText = tagIndex === -1 ? declaredValue : declaredValue.slice(0, tagIndex + LOOKAHEAD_LENGTH)
  if (encoding === 'utf-8' || encoding === 'cp932') {
    const valueLength = truncateToBytes(measuredText, length, encoding).length
    if (valueLength < measuredText.length && isFollowedByTag(remainingText, valueLength)) return start + valueLength
  }
  const isInsideText = length <= remainingText.length
  if (tagIndex === -1 || (isInsideText && isFollowedByTag(remainingText, length))) return start + length

  // The length counts code points, or is wrong after a change of encoding or line endings.
  return start + (tagIndex < length || NON_ASCII_PATTERN.test(measuredText) ? tagIndex : length)
}
