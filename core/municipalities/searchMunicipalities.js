import { createLazyGetter } from '../bundledTables.js'
import { findArea, normalizeAreaCode, removeTownLetter } from './areaTable.js'
import { findMunicipality } from './findMunicipality.js'
import { isCounty, listMunicipalities } from './municipalityTable.js'
import { convertToKatakana, getKanjiKey, getRomajiKey } from './nameKeys.js'

const KANA_SUFFIX_PATTERN = /(シ|ク|チョウ|マチ|ムラ|ソン)$/

function getJapaneseKey(text) {
  return getKanjiKey(convertToKatakana(text))
}

/** In `ownNames` and `allNames`, a space precedes each name, so that a search for ` name` matches a prefix. */
function createSearchEntry(municipality) {
  const { areaCode, prefectureCode, parentName, name, address, kanaAddress, romajiAddress } = municipality
  const readings = kanaAddress.split(' ')
  const ownReading = readings[readings.length - 1]
  const romajiKeys = romajiAddress.split(', ').map(getRomajiKey)
  const stems = [
    name.slice(0, -1),
    ownReading.replace(KANA_SUFFIX_PATTERN, ''),
    getRomajiKey(romajiAddress.split('-')[0])
  ]
  const ownNames = ` ${areaCode} ${getJapaneseKey(name)} ${ownReading} ${romajiKeys[0]} ${stems.join(' ')} `
  const kanjiAddresses = getJapaneseKey(`${parentName} ${address} ${findArea(prefectureCode).name}${name}`)
  const allNames = `${ownNames}${kanjiAddresses} ${kanaAddress} ${readings.join('')} ${romajiKeys.join(' ')}`
  return { municipality, ownNames, allNames }
}

// Cities and wards come first because they have far more stations than towns.
const getSearchEntries = createLazyGetter(() => {
  const isTown = ({ areaCode }) => findArea(areaCode).kind === 'county'
  const cities = listMunicipalities().filter((municipality) => !isTown(municipality))
  return [...cities, ...listMunicipalities().filter(isTown)].map(createSearchEntry)
})

/** Returns `{ prefix, substring }`: the text that `word` must equal at the start of a name, or anywhere in one. */
function createSearchTerm(word) {
  if (/^\d/.test(word)) {
    const prefix = ` ${removeTownLetter(word)}`
    return { prefix, substring: prefix }
  }
  // While a Japanese keyboard composes a syllable, the word ends in Latin letters: よこh.
  const substring = /[ぁ-鿿]/.test(word) ? getJapaneseKey(word.replace(/[A-Z]{1,2}$/, '')) : getRomajiKey(word) || word
  return { prefix: ` ${substring}`, substring }
}

/** Returns the municipalities of a complete address, whose street part no table name contains. */
function searchByAddress(query) {
  const locality = findMunicipality(query)
  if (!locality) return []
  return isCounty(locality) ? listMunicipalities().filter(({ areaCode }) => areaCode === locality.areaCode) : [locality]
}

/** Returns 0 for an exact name, 1 for a prefix of it, 2 for a prefix of its county, city or prefecture, else 3. */
function getRank({ ownNames, allNames }, terms) {
  if (terms.some(({ prefix }) => ownNames.includes(`${prefix} `))) return 0
  if (terms.some(({ prefix }) => ownNames.includes(prefix))) return 1
  return terms.some(({ prefix }) => allNames.includes(prefix)) ? 2 : 3
}

/**
 * Returns up to `limit` municipalities that match every word of `query` by number, kanji, kana or
 * romaji, best first.
 */
export function searchMunicipalities(query, limit) {
  const terms = (normalizeAreaCode(query).match(/[^\s,、]+/g) ?? []).map(createSearchTerm)
  if (terms.length === 0) return []

  const entries = getSearchEntries().filter(({ allNames }) =>
    terms.every(({ substring }) => allNames.includes(substring))
  )
  if (entries.length === 0) return searchByAddress(query).slice(0, limit)

  const municipalitiesByRank = [[], [], [], []]
  for (const entry of entries) municipalitiesByRank[getRank(entry, terms)].push(entry.municipality)
  return municipalitiesByRank.flat().slice(0, limit)
}
