const ASCII_PATTERN = /^[ -~]*$/
const KANJI_PATTERN = /[\u4e00-\u9fff]/

/** Applies NFKC, so that full-width `ｊａ１` equals `ja1`, and trims white space. */
export function normalizeText(text) {
  return (ASCII_PATTERN.test(text) ? text : text.normalize('NFKC')).trim()
}

/** Returns the form in which both a search query and the searched text are compared. */
export function normalizeSearchText(text) {
  return normalizeText(text).toLowerCase()
}

export function hasKanji(text) {
  return KANJI_PATTERN.test(text)
}
