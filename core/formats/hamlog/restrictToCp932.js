import iconv from 'iconv-lite'

// Phones type the left form of these characters, and CP932 has the same glyph under the right one.
const EQUIVALENT_CHARACTERS = { '\u301c': '\uff5e', '\u2014': '\u2015', '\u2212': '\uff0d', '\u2016': '\u2225' }

// Only these are composed, because NFC of the whole text would replace name variants such as U+FA19.
const DECOMPOSED_PATTERN = /[\u3041-\u30fe][\u3099\u309a]/g

const replacementCache = new Map()

function isEncodable(text) {
  return iconv.decode(iconv.encode(text, 'cp932'), 'cp932') === text
}

function findReplacement(character) {
  if (character < ' ') return ' '
  if (isEncodable(character)) return character
  if (character === '¥') return '￥'
  const unaccentedText = character.normalize('NFKD').replace(/[\u0300-\u036f\ufe00-\ufe0f]/g, '')
  return isEncodable(unaccentedText) ? unaccentedText : '?'
}

/**
 * Returns `{ text, isReplaced }`, where `text` is one line of characters that CP932 has.
 * A letter loses its accent, a control character becomes a space, and any other missing character becomes `?`.
 */
export function restrictToCp932(originalText) {
  if (/^[ -~]*$/.test(originalText)) return { text: originalText, isReplaced: false }
  let text = ''
  let isReplaced = false
  for (const typedCharacter of originalText.replace(DECOMPOSED_PATTERN, (letter) => letter.normalize())) {
    const character = EQUIVALENT_CHARACTERS[typedCharacter] ?? typedCharacter
    if (!replacementCache.has(character)) replacementCache.set(character, findReplacement(character))
    const replacement = replacementCache.get(character)
    if (replacement !== character) isReplaced = true
    text += replacement
  }
  return { text, isReplaced }
}
