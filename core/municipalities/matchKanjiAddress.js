import { createLazyGetter, indexByKeys } from '../bundledTables.js'
import { listPrefectures } from './areaTable.js'
import { listLocalities } from './municipalityTable.js'
import { getKanjiKey } from './nameKeys.js'

const MAX_NAME_LENGTH = 12
const NAME_SUFFIXES = '市区町村郡庁'
// A postal code, `/1`, `JCC#1001`, punctuation, or a word that introduces a location.
const LEADING_NOISE_PATTERN = /^([^ぁ-ヺ一-鿿]|日本国?|移動(運用)?[地先]?|運用(地|場所)|[常設]置場所|固定|自宅)+/
// Japan Post writes the island before these two municipalities.
const ISLAND_PATTERN = /(三宅|八丈)島(?=三宅村|八丈町)/

const getLocalitiesByName = createLazyGetter(() =>
  indexByKeys(listLocalities(), ({ parentName, name }) =>
    parentName ? [getKanjiKey(parentName + name), getKanjiKey(name)] : [getKanjiKey(name)]
  )
)

const getPrefectureIndex = createLazyGetter(() => {
  const getShortName = ({ name }) => name.replace(/[都府県]$/, '')
  const prefectures = listPrefectures()
  return {
    namePattern: new RegExp(`(${prefectures.map(({ name }) => name).join('|')})`),
    shortNamePattern: new RegExp(`^(${prefectures.map(getShortName).join('|')})`),
    prefecturesByName: indexByKeys(prefectures, (prefecture) => [prefecture.name, getShortName(prefecture)])
  }
})

/** Returns the localities with the longest name that `text` starts with, within `prefectureName` if it is given. */
function matchLongestName(text, prefectureName) {
  const prefecture = getPrefectureIndex().prefecturesByName.get(prefectureName)?.[0]
  const address = text.replace(LEADING_NOISE_PATTERN, '')
  for (let length = Math.min(address.length, MAX_NAME_LENGTH); length > 1; length--) {
    if (!NAME_SUFFIXES.includes(address[length - 1])) continue
    const localities = getLocalitiesByName().get(address.slice(0, length)) ?? []
    const matches = localities.filter(({ prefectureCode }) => !prefecture || prefectureCode === prefecture.areaCode)
    if (matches.length > 0) return matches
  }
  return []
}

/** Matches an address whose prefecture lacks its suffix, such as 千葉 市川市, which is not 千葉市. */
function matchAfterShortPrefecture(text) {
  const address = text.replace(LEADING_NOISE_PATTERN, '')
  const shortName = address.match(getPrefectureIndex().shortNamePattern)?.[0]
  return shortName ? matchLongestName(address.slice(shortName.length), shortName) : []
}

/** Returns every locality that the NFKC-normalized Japanese `text` can mean. */
export function matchKanjiAddress(text) {
  const address = getKanjiKey(text).replace(/\s/g, '').replace(ISLAND_PATTERN, '')
  const shortPrefectureMatches = matchAfterShortPrefecture(address)
  if (shortPrefectureMatches.length > 0) return shortPrefectureMatches

  // The pattern captures its match, so prefecture names are at the odd indexes.
  const parts = address.split(getPrefectureIndex().namePattern)
  // The first prefecture may follow its municipality, as in 府中市(広島県).
  const matches = matchLongestName(parts[0], parts[1])
  for (let index = 1; index < parts.length; index += 2) {
    matches.push(...matchLongestName(parts[index + 1], parts[index]))
  }
  return matches
}
