// Japanese Excel also starts a formula at the full-width signs. Leading apostrophes are matched so that escaping
// is reversible for text that already starts with one.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/
const SIGNED_NUMBER_PATTERN = /^[+-]\d+(\.\d+)?$/

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. A report such as `-12` stays as it is. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) && !SIGNED_NUMBER_PATTERN.test(text) ? `'${text}` : text
}

/** Reverses `escapeFormula`. */
export function unescapeFormula(text) {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text
}
