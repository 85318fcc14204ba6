import Decimal from 'decimal.js'

import { normalizeText } from './text.js'

const MIN_FREQUENCY_MHZ = '0.1356'
const MAX_FREQUENCY_MHZ = '250000'
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/

/** ADIF band names with their inclusive edges in MHz and their Japanese names, in ascending order. */
export const BANDS = [
  ['2190m', '0.1357', '0.1378', '135kHz'],
  ['630m', '0.472', '0.479', '475kHz'],
  ['560m', '0.501', '0.504', '501kHz'],
  ['160m', '1.8', '2', '1.9MHz'],
  ['80m', '3.5', '4', '3.5MHz'],
  ['60m', '5.06', '5.45', '5MHz'],
  ['40m', '7', '7.3', '7MHz'],
  ['30m', '10.1', '10.15', '10MHz'],
  ['20m', '14', '14.35', '14MHz'],
  ['17m', '18.068', '18.168', '18MHz'],
  ['15m', '21', '21.45', '21MHz'],
  ['12m', '24.89', '24.99', '24MHz'],
  ['10m', '28', '29.7', '28MHz'],
  ['8m', '40', '45', '40MHz'],
  ['6m', '50', '54', '50MHz'],
  ['5m', '54.000001', '69.9', '60MHz'],
  ['4m', '70', '71', '70MHz'],
  ['2m', '144', '148', '144MHz'],
  ['1.25m', '222', '225', '222MHz'],
  ['70cm', '420', '450', '430MHz'],
  ['33cm', '902', '928', '902MHz'],
  ['23cm', '1240', '1300', '1200MHz'],
  ['13cm', '2300', '2450', '2400MHz'],
  ['9cm', '3300', '3500', '3400MHz'],
  ['6cm', '5650', '5925', '5600MHz'],
  ['3cm', '10000', '10500', '10GHz'],
  ['1.25cm', '24000', '24250', '24GHz'],
  ['6mm', '47000', '47200', '47GHz'],
  ['4mm', '75500', '81000', '77GHz'],
  ['2.5mm', '119980', '123000', '122GHz'],
  ['2mm', '134000', '149000', '135GHz'],
  ['1mm', '241000', '250000', '248GHz'],
  ['submm', '300000', '7500000', '300GHz']
].map(([name, lowerMhz, upperMhz, japaneseName]) => ({ name, lowerMhz, upperMhz, japaneseName }))

const BANDS_BY_NAME = new Map(BANDS.map((band) => [band.name, band]))

// Operators log these Japanese band names as the frequency, although they lie outside the band's edges.
const BAND_NAMES_BY_NOMINAL_MHZ = new Map([
  ['10', '30m'],
  ['18', '17m'],
  ['24', '12m'],
  ['1200', '23cm'],
  ['5600', '6cm']
])

const NUMERIC_BANDS = BANDS.map(({ name, lowerMhz, upperMhz }) => ({
  name,
  lower: new Decimal(lowerMhz),
  upper: new Decimal(upperMhz),
  lowerFloat: Number(lowerMhz),
  upperFloat: Number(upperMhz)
}))

/** Returns the lowest row of `NUMERIC_BANDS` that does not end below `frequencyFloat`, or else the last row. */
function findCandidateEdges(frequencyFloat) {
  let lowIndex = 0
  let highIndex = NUMERIC_BANDS.length - 1
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1
    if (frequencyFloat > NUMERIC_BANDS[middleIndex].upperFloat) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return NUMERIC_BANDS[lowIndex]
}

/** Keeps the digits as typed. A Japanese keyboard types the decimal point as `。`. */
export function normalizeFrequency(text) {
  return normalizeText(text).replace('。', '.')
}

/** Returns the error code for a normalized `frequencyMhz`, or null if it is valid. */
export function validateFrequency(frequencyMhz) {
  if (frequencyMhz === '') return 'frequencyRequired'
  if (!DECIMAL_PATTERN.test(frequencyMhz)) return 'frequencyFormat'
  const frequency = new Decimal(frequencyMhz)
  return frequency.lt(MIN_FREQUENCY_MHZ) || frequency.gt(MAX_FREQUENCY_MHZ) ? 'frequencyRange' : null
}

/** Returns the ADIF band name for the decimal string `frequencyMhz`, or null if it lies in no band. */
export function getBand(frequencyMhz) {
  if (!DECIMAL_PATTERN.test(frequencyMhz ?? '')) return null
  // Rounding to a float preserves order, so decimals are needed only at a band's edges.
  const frequencyFloat = Number(frequencyMhz)
  const candidate = findCandidateEdges(frequencyFloat)
  if (frequencyFloat > candidate.lowerFloat && frequencyFloat < candidate.upperFloat) return candidate.name
  const isAtEdge = frequencyFloat === candidate.lowerFloat || frequencyFloat === candidate.upperFloat
  if (!isAtEdge && !BAND_NAMES_BY_NOMINAL_MHZ.has(String(frequencyFloat))) return null
  const frequency = new Decimal(frequencyMhz)
  if (frequency.gte(candidate.lower) && frequency.lte(candidate.upper)) return candidate.name
  return BAND_NAMES_BY_NOMINAL_MHZ.get(frequency.toString()) ?? null
}

/** Returns the row of `BANDS` with the ADIF name `bandName`, or null. */
export function findBandByName(bandName) {
  return BANDS_BY_NAME.get(bandName) ?? null
}

/** Returns `40m` for English and `7MHz` for Japanese. */
export function getBandLabel(bandName, language) {
  return language === 'ja' ? (findBandByName(bandName)?.japaneseName ?? bandName) : bandName
}
