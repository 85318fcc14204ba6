import { isSeaOrAirCallsign, parseCallsign } from './callsignParts.js'
import { JAPAN_DXCC, resolveCountry } from './resolveCountry.js'

export const CALL_AREAS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0']

const CALL_AREA_LABELS = {
  1: { en: 'Kanto', ja: '関東' },
  2: { en: 'Tokai', ja: '東海' },
  3: { en: 'Kinki', ja: '近畿' },
  4: { en: 'Chugoku', ja: '中国' },
  5: { en: 'Shikoku', ja: '四国' },
  6: { en: 'Kyushu/Okinawa', ja: '九州・沖縄' },
  7: { en: 'Tohoku', ja: '東北' },
  8: { en: 'Hokkaido', ja: '北海道' },
  9: { en: 'Hokuriku', ja: '北陸' },
  0: { en: 'Shinetsu', ja: '信越' }
}

const KANTO_CALL_AREA = '1'
// Ogasawara and Minami Torishima are DXCC entities of their own, but belong to Tokyo.
const TOKYO_ISLAND_DXCCS = [192, 177]
// 7K1 to 7N4 were all issued in Kanto, whatever their digit.
const KANTO_PREFIX_PATTERN = /^7[K-N][1-4]/

function getPrefixCallArea(text) {
  if (KANTO_PREFIX_PATTERN.test(text)) return KANTO_CALL_AREA
  return /^..\d/.test(text) ? text[2] : null
}

/** Returns the call area ('0' to '9') in which `callsign` operates, or null if it is not on land in Japan. */
export function getCallArea(callsign) {
  const dxcc = resolveCountry(callsign)?.dxcc
  const isInJapan = dxcc === JAPAN_DXCC || TOKYO_ISLAND_DXCCS.includes(dxcc)
  if (!isInJapan || isSeaOrAirCallsign(callsign)) return null
  if (dxcc !== JAPAN_DXCC) return KANTO_CALL_AREA

  const { baseCallsign, locationPrefix, areaDigit } = parseCallsign(callsign)
  if (areaDigit) return areaDigit
  const hasJapaneseLocation = locationPrefix !== null && resolveCountry(locationPrefix)?.dxcc === JAPAN_DXCC
  return getPrefixCallArea(hasJapaneseLocation ? locationPrefix : baseCallsign)
}

/** Returns the name of the region of `callArea` in `language` ('en' or 'ja'). */
export function getCallAreaLabel(callArea, language) {
  return CALL_AREA_LABELS[callArea]?.[language] ?? null
}
