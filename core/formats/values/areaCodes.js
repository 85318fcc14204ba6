import { findArea, normalizeAreaCode } from '../../municipalities/index.js'
import { restoreInteger } from './numbers.js'

/**
 * Returns the area code in `text`, or null. The leading zero that a spreadsheet drops is restored if only the
 * longer code exists: `101` is Sapporo (0101), while `1001` stays Tokyo although 01001 is a county.
 */
export function readAreaCode(text) {
  if (!text) return null
  const areaCode = normalizeAreaCode(restoreInteger(text))
  const hasLostZero = /^[1-9]\d{0,4}$/.test(areaCode) && !findArea(areaCode) && findArea(`0${areaCode}`)
  return hasLostZero ? `0${areaCode}` : areaCode
}
