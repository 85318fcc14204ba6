/**
 * Splits the `text` of a field in which Space moves to the next field. `previousText` is the text before the change.
 * `overflowText` is null without a space. Otherwise it holds what was typed after the space before the focus moved.
 */
export function splitAtSpace(text, previousText) {
  if (!/\s/.test(text)) return { fieldText: text, overflowText: null }
  const [firstWord, ...otherWords] = text.trim().split(/\s+/)
  const overflowText = otherWords.join('')
  const isOnlySpaceTyped = firstWord === '' || firstWord + overflowText === previousText
  return isOnlySpaceTyped ? { fieldText: previousText, overflowText: '' } : { fieldText: firstWord, overflowText }
}
