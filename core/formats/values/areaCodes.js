import { memoizeByText } from '../../memoize.js'
import { findArea, normalizeAreaCode } from '../../municipalities/index.js'
import { restoreInteger } from './numbers.js'

// `101` is Sapporo (0101), while `1001` stays Tokyo although 01001 is a county.
const restoreLeadingZero = memoizeByText((text) => {
  const areaCode = normalizeAreaCode(restoreInteger(text))
  const hasLostZero = /^[1-9]\d{0,4}$/.test(areaCode) && !findArea(areaCode) && findArea(`0${areaCode}`)
  return hasLostZero ? `0${areaCode}` : areaCode
})

/** Returns the area code in `text`, or null. A zero that a spreadsheet dropped is restored if only that code exists. */
export function readAreaCode(text) {
  return text ? restoreLeadingZero(text) : null
}
