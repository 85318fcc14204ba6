import { normalizeFrequency } from '../bands.js'
import { normalizeReport } from '../modes.js'

/** Returns the signed decimal number in `text`, or null. It takes the minus sign and point of a Japanese keyboard. */
export function parseTypedNumber(text) {
  const numberText = normalizeReport(normalizeFrequency(text))
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(numberText) ? Number(numberText) : null
}
