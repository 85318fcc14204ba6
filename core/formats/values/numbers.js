import Decimal from 'decimal.js'

import { memoizeByText } from '../../memoize.js'
import { normalizeText } from '../../text.js'

const MAX_NUMBER_LENGTH = 40
const PLAIN_PATTERN = /^\d+(\.\d+)?$/
const QUANTITY_PATTERN = /^([+\-−]?)([\d.,][\d., ]*(?:e[+-]?\d{1,2})?) ?([a-z°]*)$/i
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i
const GROUPED_BY_COMMA_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/
const GROUPED_BY_POINT_PATTERN = /^[1-9]\d{0,2}((\.\d{3})+,\d+|(\.\d{3}){2,})$/
const RADIO_DISPLAY_PATTERN = /^(\d+\.\d{3})\.(\d+)$/

/** Returns each decimal string that the digits and separators in `text` can mean, the grouped reading first. */
function listDecimalReadings(text) {
  const digits = text.replaceAll(' ', '')
  return [
    GROUPED_BY_COMMA_PATTERN.test(digits) ? digits.replaceAll(',', '') : '',
    GROUPED_BY_POINT_PATTERN.test(digits) ? digits.replaceAll('.', '').replace(',', '.') : '',
    digits.replace(',', '.'),
    digits.replace(RADIO_DISPLAY_PATTERN, '$1$2')
  ]
    .filter((reading) => DECIMAL_PATTERN.test(reading))
    .map((reading) => (PLAIN_PATTERN.test(reading) ? reading : new Decimal(reading).toFixed()))
}

/**
 * Splits text such as `1,234.5 kHz` or `7,025` into `{ isNegative, readings, unit }`, or returns null.
 * `readings` holds the unsigned decimal strings that it can mean; `unit` is in lower case.
 */
export function parseQuantity(text) {
  if (text.length > MAX_NUMBER_LENGTH) return null
  if (PLAIN_PATTERN.test(text)) return { isNegative: false, readings: [text], unit: '' }
  const match = QUANTITY_PATTERN.exec(normalizeText(text))
  const readings = match ? listDecimalReadings(match[2]) : []
  if (readings.length === 0) return null
  return { isNegative: match[1] === '-' || match[1] === '−', readings, unit: match[3].toLowerCase() }
}

/** Returns the number in `text`, or null. `exponentsByUnit` maps each accepted unit to its power of ten. */
function parseNumber(text, exponentsByUnit) {
  const quantity = parseQuantity(text)
  if (!quantity || !exponentsByUnit.has(quantity.unit)) return null
  const exponent = exponentsByUnit.get(quantity.unit)
  const magnitude = Number(exponent === 0 ? quantity.readings[0] : `${quantity.readings[0]}e${exponent}`)
  return quantity.isNegative && magnitude !== 0 ? -magnitude : magnitude
}

const POWER_EXPONENTS = new Map(Object.entries({ '': 0, w: 0, watt: 0, watts: 0, kw: 3, mw: -3 }))
const ALTITUDE_EXPONENTS = new Map(Object.entries({ '': 0, m: 0 }))
const DEGREE_EXPONENTS = new Map(Object.entries({ '': 0, '°': 0 }))

/** Drops the thousands points of `1.000` if `frequencyText`, from the same row, has a decimal comma. */
export function removeThousandsPoints(text, frequencyText) {
  return text && /,\d+$/.test(frequencyText) ? text.replace(/^([1-9]\d{0,2})\.(\d{3})$/, '$1$2') : text
}

const parsePowerText = memoizeByText((text) => parseNumber(text, POWER_EXPONENTS))

export function parsePowerW(text) {
  return text ? parsePowerText(text) : null
}

export function parseAltitudeM(text) {
  return text ? parseNumber(text, ALTITUDE_EXPONENTS) : null
}

/** Degrees have no thousands, so a comma is always the decimal separator. */
export function parseDecimalDegrees(text) {
  return parseNumber(text.replace(',', '.'), DEGREE_EXPONENTS)
}

/** Restores an integer that a spreadsheet or script rewrote as `599.0` or `5.99E+02`. Other text is unchanged. */
export function restoreInteger(text) {
  if (!text?.includes('.') || !/^[+-]?\d+\.(0+|\d+e\+?\d\d?)$/i.test(text)) return text
  if (!/e/i.test(text)) return text.slice(0, text.indexOf('.'))
  return Number.isSafeInteger(Number(text)) ? String(Number(text)) : text
}
