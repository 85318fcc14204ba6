const MAX_CACHE_SIZE = 5000
const MAX_KEY_LENGTH = 32

/**
 * Returns `convertText` with a bounded cache, for a pure function of one string that never returns undefined.
 * A log repeats the same modes, reports, dates and locators thousands of times. Callers must not modify a result.
 */
export function memoizeByText(convertText) {
  const resultsByText = new Map()
  return (text) => {
    const cachedResult = resultsByText.get(text)
    if (cachedResult !== undefined) return cachedResult
    const result = convertText(text)
    if (resultsByText.size >= MAX_CACHE_SIZE) resultsByText.clear()
    if (text.length <= MAX_KEY_LENGTH) resultsByText.set(text, result)
    return result
  }
}
