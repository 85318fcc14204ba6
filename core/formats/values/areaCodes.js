import { memoizeByText } from '../../memoize.js'
import { findArea, normalizeAreaCode } from '../../municipalities/index.js'
import { restoreInteger } from './numbers.js'

// `101` is Sapporo (0101), while `1001` stays Tokyo although 01001 is a county.
const restoreLeadingZero = memoizeByText((text) => {
  const areaCode = normalizeAreaCode(restoreInteger(text))
  const hasLostZero = /^[1-9]\d{0,4}$/.test(areaCode) && !findArea(areaCode) && findArea(`0${areaCode}`)
  return hasLostZero ? `0${areaCode}` : areaCode
})

/** Tests for a county's code that has lost its zero and thereby become the code of a city. */
function isShortenedCountyCode(areaCode, qth) {
  const county = areaCode.length === 4 && qth?.includes('郡') && findArea(`0${areaCode}`)
  return Boolean(county) && qth.includes(county.name)
}

/**
 * Returns the area code in `text`, or null. A zero that a spreadsheet dropped is restored if only the longer code
 * exists, or if `qth` names its county.
 */
export function readAreaCode(text, qth) {
  if (!text) return null
  const areaCode = restoreLeadingZero(text)
  return isShortenedCountyCode(areaCode, qth) ? `0${areaCode}` : areaCode
}
