const ASCII_PATTERN = /^[ -~]*$/

/** Applies NFKC, so that full-width `ｊａ１` equals `ja1`, and trims white space. */
export function normalizeText(text) {
  return (ASCII_PATTERN.test(text) ? text : text.normalize('NFKC')).trim()
}

/** Returns the form in which both a search query and the searched text are compared. */
export function normalizeSearchText(text) {
  return normalizeText(text).toLowerCase()
}
