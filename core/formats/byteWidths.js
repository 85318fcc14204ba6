function getUtf8Width(codePoint) {
  if (codePoint < 0x80) return 1
  if (codePoint < 0x800) return 2
  return codePoint < 0x10000 ? 3 : 4
}

function getCp932Width(codePoint) {
  const isHalfWidthKana = codePoint >= 0xff61 && codePoint <= 0xff9f
  return codePoint <= 0x80 || isHalfWidthKana ? 1 : 2
}

const WIDTH_FUNCTIONS = { 'utf-8': getUtf8Width, cp932: getCp932Width }

/** Returns the byte count of `text` in `encoding` (`utf-8` or `cp932`). */
export function countBytes(text, encoding) {
  const getWidth = WIDTH_FUNCTIONS[encoding]
  let byteCount = 0
  for (const character of text) byteCount += getWidth(character.codePointAt(0))
  return byteCount
}

/** Returns the longest prefix of `text` that takes at most `maxByteCount` bytes in `encoding`. */
export function truncateToBytes(text, maxByteCount, encoding) {
  const getWidth = WIDTH_FUNCTIONS[encoding]
  let byteCount = 0
  let index = 0
  while (index < text.length) {
    const codePoint = text.codePointAt(index)
    byteCount += getWidth(codePoint)
    if (byteCount > maxByteCount) break
    index += codePoint > 0xffff ? 2 : 1
  }
  return text.slice(0, index)
}
