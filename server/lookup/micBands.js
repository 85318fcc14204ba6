import { findBandByName, getBand, normalizeText } from '@yamabiko/core'
import { sortBandNames } from '@yamabiko/core/lookup'

const CLASS_4_BANDS = [
  ...['135kHz', '475kHz', '1.9MHz', '3.5MHz', '7MHz', '21MHz', '24MHz', '28MHz', '50MHz', '144MHz', '430MHz'],
  ...['1200MHz', '2400MHz', '5600MHz', '10GHz', '24GHz', '47GHz', '77GHz', '135GHz', '248GHz']
]
const CLASS_3_BANDS = [...CLASS_4_BANDS, '18MHz']
const CLASS_1_AND_2_BANDS = [...CLASS_3_BANDS, '10MHz', '14MHz']

// The digit is the operator class, F is a fixed station, M is a mobile station, and ATR is a repeater.
const BANDS_BY_CLASS_SYMBOL = new Map([
  ['1AF', CLASS_1_AND_2_BANDS],
  ['1AM', CLASS_1_AND_2_BANDS],
  ['2AF', CLASS_1_AND_2_BANDS],
  ['2AM', CLASS_1_AND_2_BANDS],
  ['3AF', CLASS_3_BANDS],
  ['3AM', CLASS_3_BANDS],
  ['4AF', CLASS_4_BANDS],
  ['4AM', CLASS_4_BANDS],
  ['ATR', ['28MHz', '430MHz', '1200MHz', '2400MHz', '5600MHz', '10GHz']]
])

const FREQUENCY_PATTERN = /(\d+(?:\.\d+)?)\s*([kMG])Hz/g
const MHZ_EXPONENT_BY_PREFIX = { k: -3, M: 0, G: 3 }

/** Reads the format used until September 2023: one row of emission, frequency and power per assignment. */
function findListedBands(text) {
  const frequenciesMhz = [...text.matchAll(FREQUENCY_PATTERN)].map(([, digits, prefix]) =>
    Number(`${digits}e${MHZ_EXPONENT_BY_PREFIX[prefix]}`)
  )
  return frequenciesMhz.map((frequencyMhz) => findBandByName(getBand(String(frequencyMhz)))?.japaneseName)
}

/**
 * Parses MIC's `radioSpec1` into `{ licenseClass, bands }`. `bands` holds Japanese band names in ascending order,
 * and is empty for an unrecognized value.
 */
export function parseRadioSpec(radioSpec) {
  const text = normalizeText(radioSpec)
  const classBands = BANDS_BY_CLASS_SYMBOL.get(text)
  return { licenseClass: classBands ? text : null, bands: sortBandNames(classBands ?? findListedBands(text)) }
}
