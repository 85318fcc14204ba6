import { createLazyGetter, parseRows } from '../bundledTables.js'
import { normalizeText } from '../text.js'
import { AREA_ROWS } from './municipalities.generated.js'

export const PREFECTURE_CODE_LENGTH = 2
export const CITY_CODE_LENGTH = 4
const KINDS_BY_CODE_LENGTH = { 2: 'prefecture', 4: 'city', 5: 'county', 6: 'ward' }

/** Returns `text` as an area code is stored: `ｊｃｇ＃１８００６ｂ` gives `18006B`. Unknown codes are kept. */
export function normalizeAreaCode(text) {
  return normalizeText(text)
    .toUpperCase()
    .replace(/^(JCC|JCG|AJA)?[#:\s]*(?=\d)/, '')
}

/** Returns a normalized `areaCode` without the letters by which Turbo HAMLOG numbers the towns of a county. */
export function removeTownLetter(areaCode) {
  return areaCode.match(/^(\d+)[A-Z]+$/)?.[1] ?? areaCode
}

/** Returns every current and deleted JARL code as `{ areaCode, kind, name, romajiName, isDeleted }`, in code order. */
export const listAreas = createLazyGetter(() =>
  parseRows(AREA_ROWS).map(([areaCode, name, romajiName, status]) => ({
    areaCode,
    kind: KINDS_BY_CODE_LENGTH[areaCode.length],
    name,
    romajiName,
    isDeleted: status === 'deleted'
  }))
)

export const listPrefectures = createLazyGetter(() => listAreas().filter(({ kind }) => kind === 'prefecture'))

const getAreasByCode = createLazyGetter(() => new Map(listAreas().map((area) => [area.areaCode, area])))

/** Returns the area (see `listAreas`) with the normalized `areaCode`, ignoring a town letter, or null. */
export function findArea(areaCode) {
  return getAreasByCode().get(areaCode) ?? getAreasByCode().get(removeTownLetter(areaCode)) ?? null
}
