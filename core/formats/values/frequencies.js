import Decimal from 'decimal.js'

import { BANDS, findBandByName, getBand } from '../../bands.js'
import { memoizeByText } from '../../memoize.js'
import { normalizeText } from '../../text.js'
import { parseQuantity } from './numbers.js'

const MHZ_EXPONENTS_BY_UNIT = new Map(Object.entries({ hz: -6, k: -3, khz: -3, m: 0, mhz: 0, g: 3, ghz: 3 }))

// No band lies below 100 kHz, so a smaller number cannot be in kHz or Hz.
const MIN_KHZ_VALUE = 100

/** Returns the label that Japanese logs have in place of a frequency: `7`, `430`, `10G`. */
export function getJapaneseBandLabel(bandName) {
  return findBandByName(bandName)?.japaneseName.replace(/M?Hz$/, '') ?? ''
}

const BAND_NAMES_BY_LABEL = new Map([
  ...BANDS.map(({ name }) => [name, name]),
  ...BANDS.map(({ name }) => [getJapaneseBandLabel(name).toLowerCase(), name]),
  ...Object.entries({ 1.8: '160m', 3.8: '80m', '1.2g': '23cm', '2.4g': '13cm', '5.6g': '6cm' }),
  ...Object.entries({ '10.1g': '3cm', '10.4g': '3cm' })
])

function findLabelledBand(text) {
  const bandName = BAND_NAMES_BY_LABEL.get(text.toLowerCase())
  if (bandName || !Number.isNaN(Number(text))) return bandName ?? null
  const label = normalizeText(text).toLowerCase().replaceAll(' ', '')
  return BAND_NAMES_BY_LABEL.get(label) ?? BAND_NAMES_BY_LABEL.get(label.replace(/(mhz|hz|m)$/, '')) ?? null
}

/** Tests for a number such as 10 or 1200, which names the band `bandName` but lies below its edges. */
export function isNominalFrequency(frequencyMhz, bandName) {
  return Number(frequencyMhz) < Number(findBandByName(bandName).lowerMhz)
}

function convertToMhz(decimal, unit) {
  const exponent = MHZ_EXPONENTS_BY_UNIT.get(unit)
  if (exponent === 0) return decimal
  const scaledText = `${decimal}e${exponent}`
  // A float prints up to 15 digits exactly as they were read, and is many times faster than a Decimal.
  const floatText = String(Number(scaledText))
  return decimal.length <= 15 && !floatText.includes('e') ? floatText : new Decimal(scaledText).toFixed()
}

/**
 * Returns the frequency in `text` as a decimal string in MHz, or null. Where the separators or the unit leave a
 * choice, the first reading inside `band` wins, then the first inside any band. `units` lists the units to try
 * if `text` has none.
 */
export function parseFrequency(text, units, band = null) {
  // A satellite contact has an uplink and a downlink: `145/435`.
  const quantity = parseQuantity(text.includes('/') ? text.slice(0, text.indexOf('/')) : text)
  if (!quantity || quantity.isNegative || (quantity.unit && !MHZ_EXPONENTS_BY_UNIT.has(quantity.unit))) return null

  const candidateUnits = quantity.unit ? [quantity.unit] : units
  const defaultUnit = candidateUnits.includes('mhz') ? 'mhz' : candidateUnits[0]
  // `7,025` is more often 7.025 than 7025.
  const readings = quantity.readings.reverse()
  let frequencyInOtherBand = null
  for (const reading of readings) {
    for (const unit of candidateUnits) {
      if (unit !== defaultUnit && Number(reading) < MIN_KHZ_VALUE) continue
      const frequencyMhz = convertToMhz(reading, unit)
      const frequencyBand = getBand(frequencyMhz)
      if (!frequencyBand) continue
      if (band ? frequencyBand === band : !isNominalFrequency(frequencyMhz, frequencyBand)) return frequencyMhz
      frequencyInOtherBand ??= frequencyMhz
    }
  }
  return frequencyInOtherBand ?? convertToMhz(readings[0], defaultUnit)
}

/** Returns the value of `frequencyMhz` for `text`: the frequency, null for zero, or text that is no number. */
export function readFrequency(text, units, band) {
  if (!text) return null
  if (band && units.includes('mhz') && getBand(text) === band) return text
  const frequencyMhz = parseFrequency(text, units, band) ?? text
  return Number(frequencyMhz) === 0 ? null : frequencyMhz
}

const findBandByText = memoizeByText((text) => findLabelledBand(text) ?? getBand(parseFrequency(text, ['mhz'])))

/** Returns the ADIF band name for `40M`, `7MHz`, `430`, `10.1G` or a frequency in MHz, or null. */
export function parseBand(text) {
  return text ? findBandByText(text) : null
}

/** Returns `{ frequencyMhz, band }` for a cell that holds a frequency or a band label, which gives no frequency. */
export function readFrequencyOrBand(text, units, band = null) {
  const labelledBand = text ? findLabelledBand(text) : null
  if (labelledBand) return { frequencyMhz: null, band: labelledBand }
  return { frequencyMhz: readFrequency(text, units, band), band }
}
