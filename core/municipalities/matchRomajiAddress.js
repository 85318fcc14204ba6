import { createLazyGetter, indexByKeys } from '../bundledTables.js'
import { listPrefectures } from './areaTable.js'
import { isCounty, listLocalities } from './municipalityTable.js'
import { getRomajiKey, removeDiacritics } from './nameKeys.js'

const SUFFIXES_BY_KIND = {
  prefecture: ['ken', 'to', 'fu', 'pref', 'prefecture'],
  city: ['shi', 'city'],
  ward: ['ku', 'ward'],
  county: ['gun', 'shicho', 'county', 'district'],
  town: ['machi', 'cho', 'chou', 'town'],
  village: ['mura', 'son', 'village']
}
const KINDS_BY_SUFFIX = new Map(
  Object.entries(SUFFIXES_BY_KIND).flatMap(([kind, suffixes]) => suffixes.map((suffix) => [suffix, kind]))
)
const JAPANESE_ADDRESS_PATTERN = /\bjapan\b|[a-z][- ](shi|ku|gun|machi|cho|mura)\b/
// Shorter names also exist abroad (Chino, Usa), so they need a prefecture, a Japanese suffix or "Japan" beside them.
const MIN_STANDALONE_KEY_LENGTH = 7

function parseTableName(romajiName) {
  const [stem, suffix] = romajiName.split('-')
  return { key: getRomajiKey(stem), kind: KINDS_BY_SUFFIX.get(suffix) }
}

const getEntriesByKey = createLazyGetter(() => {
  const localities = listLocalities()
  const parentNames = new Set(localities.map(({ parentName }) => parentName))
  const entries = localities.map((locality) => {
    const [name, parentName] = locality.romajiName.split(', ').map(parseTableName)
    return { locality, name, parentName, isDesignatedCity: name.kind === 'city' && parentNames.has(locality.name) }
  })
  return indexByKeys(entries, ({ name }) => [name.key])
})

const getPrefectureCodesByKey = createLazyGetter(
  () => new Map(listPrefectures().map(({ romajiName, areaCode }) => [getRomajiKey(romajiName), areaCode]))
)

function isKnownKey(key) {
  return getEntriesByKey().has(key) || getPrefectureCodesByKey().has(key)
}

function isPrefectureTerm({ key, kind }) {
  return getPrefectureCodesByKey().has(key) && (kind === null || kind === 'prefecture')
}

/** Returns the known names in one comma-separated part of an address as `{ key, kind }`. `kind` is null if unstated. */
function parseTerms(segment) {
  const terms = []
  for (const word of segment.match(/[a-z]+/g) ?? []) {
    const lastTerm = terms[terms.length - 1]
    const canExtend = lastTerm?.kind === null
    if (canExtend && KINDS_BY_SUFFIX.has(word)) lastTerm.kind = KINDS_BY_SUFFIX.get(word)
    else if (canExtend && isKnownKey(lastTerm.key + getRomajiKey(word))) lastTerm.key += getRomajiKey(word)
    else if (word !== 'japan') terms.push({ key: getRomajiKey(word), kind: null })
  }
  const knownTerms = terms.filter(({ key }) => isKnownKey(key))
  if (knownTerms.length === terms.length) return terms
  // Beside an unknown word, a name without a suffix may be half of another name: Kita-Aoyama is not in Kita-ku.
  return knownTerms.filter((term) => term.kind !== null || isPrefectureTerm(term))
}

function isNamedBy(name, term) {
  return name?.key === term.key && (term.kind === null || term.kind === name.kind)
}

function isEntryNamedBy({ locality, name, parentName }, term) {
  if (isCounty(locality)) return term.kind === 'county'
  // Tokyo's wards call themselves cities in English.
  const isTokyoWard = name.kind === 'ward' && !parentName
  return isNamedBy(name, term) || (isTokyoWard && term.kind === 'city')
}

/** Returns the entries that one of `terms` names while all the others name its county or city. */
function matchTerms(terms) {
  return terms.flatMap((term) =>
    (getEntriesByKey().get(term.key) ?? []).filter(
      (entry) =>
        isEntryNamedBy(entry, term) && terms.every((other) => other === term || isNamedBy(entry.parentName, other))
    )
  )
}

function matchWithinPrefecture(terms, prefectureTerm) {
  const prefectureCode = getPrefectureCodesByKey().get(prefectureTerm?.key)
  const entries = matchTerms(terms).filter(
    ({ locality }) => !prefectureCode || locality.prefectureCode === prefectureCode
  )
  // "Kita-ku, Osaka" is in the city of Osaka, not in Sakai.
  const capitalWards = entries.filter(({ parentName }) => prefectureTerm && isNamedBy(parentName, prefectureTerm))
  if (capitalWards.length > 0) return capitalWards
  // "Kawasaki" is the designated city, not its ward or a town of the same name.
  const hasDesignatedCity = entries.some(({ isDesignatedCity }) => isDesignatedCity)
  return hasDesignatedCity ? entries.filter(({ name }) => name.kind === 'city') : entries
}

function isDistinctive({ name, isDesignatedCity }, termCount) {
  return termCount > 1 || isDesignatedCity || (name.kind === 'city' && name.key.length >= MIN_STANDALONE_KEY_LENGTH)
}

/** Returns every locality that the romanized `text`, such as `Chiyoda-ku, Tokyo`, can mean. */
export function matchRomajiAddress(text) {
  const address = removeDiacritics(text).replaceAll("'", '')
  const allTerms = address.split(/[^a-z -]+/).flatMap(parseTerms)
  if (allTerms.length === 0) return []

  const prefectureTerm = allTerms.find(({ kind }) => kind === 'prefecture') ?? allTerms.findLast(isPrefectureTerm)
  const terms = allTerms.filter((term) => term !== prefectureTerm)
  const isJapanese = prefectureTerm !== undefined || JAPANESE_ADDRESS_PATTERN.test(address)

  let entries = matchWithinPrefecture(terms, prefectureTerm)
  if (entries.length === 0 && isJapanese) {
    // A street can share its name with a town elsewhere, as in "Sakae-cho, Tachikawa-shi".
    const cityTerms = terms.filter(({ kind }) => kind === 'city' || kind === 'ward')
    entries = matchWithinPrefecture(cityTerms, prefectureTerm)
  }
  const isReliable = isJapanese || entries.every((entry) => isDistinctive(entry, terms.length))
  return isReliable ? entries.map(({ locality }) => locality) : []
}
