const KANJI_VARIANTS = {
  ヶ: 'ケ',
  ヵ: 'ケ',
  惠: '恵',
  檮: '梼',
  竈: '釜',
  竃: '釜',
  龍: '竜',
  﨑: '崎',
  髙: '高',
  諫: '諌',
  條: '条',
  鰺: '鯵'
}
const KANJI_VARIANT_PATTERN = new RegExp(`[${Object.keys(KANJI_VARIANTS).join('')}]`, 'g')

const HEPBURN_SPELLINGS = { m: 'n', du: 'zu', tu: 'tsu', ti: 'chi', zi: 'ji', sy: 'sh', si: 'shi', hu: 'fu' }
const OTHER_SPELLING_PATTERN = /m(?=[bmp])|du|tu|ti|zi|sy|si|(?<![sc])hu/g
const LONG_VOWEL_PATTERN = /o[ou]+|oh(?![aiueoy])|uu+/g

/** Returns `text` with each variant character replaced by its common form, so that 須惠町 equals 須恵町. */
export function getKanjiKey(text) {
  return text.replace(KANJI_VARIANT_PATTERN, (character) => KANJI_VARIANTS[character])
}

/** Returns `text` in lower case and without macrons or other diacritics. */
export function removeDiacritics(text) {
  const lowerCaseText = text.toLowerCase()
  return /[à-ž]/.test(lowerCaseText) ? lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : lowerCaseText
}

/** Returns the key that all romanizations of a name share: `Ōta`, `Oota` and `Ohta` give `ota`. */
export function getRomajiKey(text) {
  return removeDiacritics(text)
    .replace(/[^a-z]/g, '')
    .replace(OTHER_SPELLING_PATTERN, (spelling) => HEPBURN_SPELLINGS[spelling])
    .replace(LONG_VOWEL_PATTERN, (vowels) => vowels[0])
}

/** Returns `text` with its hiragana replaced by katakana. */
export function convertToKatakana(text) {
  const codePointOffset = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0)
  return text.replace(/[ぁ-ゖ]/g, (character) => String.fromCharCode(character.charCodeAt(0) + codePointOffset))
}
