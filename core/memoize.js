/**
 * Returns `convertText` with a bounded cache, for a pure function of one string that never returns undefined.
 * A log repeats the same modes, reports, dates and locators thousands of times. Callers must not modify a result.
 */
export function memoizeByText(convertText, { maxCacheSize = 5000, maxKeyLength = 32 } = {}) {
  const resultsByText = new Map()
  return (text) => {
    const cachedResult = resultsByText.get(text)
    if (cachedResult !== undefined) return cachedResult
    const result = convertText(text)
    if (resultsByText.size >= maxCacheSize) resultsByText.clear()
    if (text.length <= maxKeyLength) resultsByText.set(text, result)
    return result
  }
}
