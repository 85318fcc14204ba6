import { formatHamlogRow } from './logFiles.js'

/** Returns a Turbo HAMLOG CSV file. An empty object in `rows` duplicates the default contact of `createQsoInput`. */
export function createHamlogText(rows) {
  return rows.map(({ callsign = 'JA1ABC', ...cells }) => formatHamlogRow({ call: callsign, ...cells })).join('')
}

/** Returns `rowCount` objects with distinct callsigns: JA1AAA, JA1AAB and so on. */
export function createDistinctRows(rowCount) {
  const getLetter = (number) => String.fromCharCode(65 + (Math.floor(number) % 26))
  return Array.from({ length: rowCount }, (_, index) => ({
    callsign: `JA${1 + Math.floor(index / 26 ** 3)}${getLetter(index / 26 ** 2)}${getLetter(index / 26)}${getLetter(index)}`
  }))
}
