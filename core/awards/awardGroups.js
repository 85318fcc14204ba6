import { createLazyGetter, indexByKeys } from '../bundledTables.js'
import { CALL_AREAS, getCallAreaLabel } from '../countries/callAreas.js'
import { listCountries } from '../countries/countryTable.js'
import { listAreas, listPrefectures, PREFECTURE_CODE_LENGTH } from '../municipalities/areaTable.js'
import { getAreaAward } from './areaCredits.js'

export const AWARDS = ['waja', 'ajd', 'jcc', 'jcg', 'waku', 'countries']

// JARL numbers the prefectures call area by call area, from north to south.
const PREFECTURE_RANGES = [
  { callArea: '8', firstCode: '01', lastCode: '01' },
  { callArea: '7', firstCode: '02', lastCode: '07' },
  { callArea: '0', firstCode: '08', lastCode: '09' },
  { callArea: '1', firstCode: '10', lastCode: '17' },
  { callArea: '2', firstCode: '18', lastCode: '21' },
  { callArea: '3', firstCode: '22', lastCode: '27' },
  { callArea: '9', firstCode: '28', lastCode: '30' },
  { callArea: '4', firstCode: '31', lastCode: '35' },
  { callArea: '5', firstCode: '36', lastCode: '39' },
  { callArea: '6', firstCode: '40', lastCode: '47' }
]
const CONTINENT_LABELS = {
  AS: { en: 'Asia', ja: 'アジア' },
  OC: { en: 'Oceania', ja: 'オセアニア' },
  EU: { en: 'Europe', ja: 'ヨーロッパ' },
  NA: { en: 'North America', ja: '北アメリカ' },
  SA: { en: 'South America', ja: '南アメリカ' },
  AF: { en: 'Africa', ja: 'アフリカ' }
}
const JAPAN_LABELS = { en: 'Japan', ja: '日本' }

function getCallAreaLabels(callArea) {
  return { en: getCallAreaLabel(callArea, 'en'), ja: getCallAreaLabel(callArea, 'ja') }
}

function createAreaEntity({ areaCode, name, romajiName }) {
  return { key: areaCode, code: areaCode, labels: { en: romajiName, ja: name } }
}

function createCallAreaGroups() {
  const entities = CALL_AREAS.map((callArea) => ({
    key: callArea,
    code: callArea,
    labels: getCallAreaLabels(callArea)
  }))
  return [{ key: 'japan', code: null, labels: JAPAN_LABELS, entities }]
}

function createPrefectureGroups() {
  return PREFECTURE_RANGES.map(({ callArea, firstCode, lastCode }) => ({
    key: callArea,
    code: null,
    labels: getCallAreaLabels(callArea),
    entities: listPrefectures()
      .filter(({ areaCode }) => areaCode >= firstCode && areaCode <= lastCode)
      .map(createAreaEntity)
  }))
}

function createCountryGroups() {
  return Object.entries(CONTINENT_LABELS).map(([continent, labels]) => ({
    key: continent,
    code: continent,
    labels,
    entities: listCountries()
      .filter((country) => country.continent === continent)
      .map(({ name, japaneseName, prefix }) => ({ key: name, code: prefix, labels: { en: name, ja: japaneseName } }))
  }))
}

const getAreasByAward = createLazyGetter(() => indexByKeys(listAreas(), (area) => [getAreaAward(area)]))

function createAreaGroups(award) {
  const currentAreas = getAreasByAward()
    .get(award)
    .filter(({ isDeleted }) => !isDeleted)
  const areasByPrefecture = indexByKeys(currentAreas, ({ areaCode }) => [areaCode.slice(0, PREFECTURE_CODE_LENGTH)])
  return listPrefectures()
    .filter(({ areaCode }) => areasByPrefecture.has(areaCode))
    .map((prefecture) => ({
      ...createAreaEntity(prefecture),
      entities: areasByPrefecture.get(prefecture.areaCode).map(createAreaEntity)
    }))
}

const getGroupsByAward = createLazyGetter(() => ({
  waja: createPrefectureGroups(),
  ajd: createCallAreaGroups(),
  jcc: createAreaGroups('jcc'),
  jcg: createAreaGroups('jcg'),
  waku: createAreaGroups('waku'),
  countries: createCountryGroups()
}))

/**
 * Returns the current entities of `award` in groups of `{ key, code, labels, entities }`.
 * An entity is `{ key, code, labels }`. `code` is its displayed number or prefix, and `labels` is keyed by language.
 */
export function listAwardGroups(award) {
  return getGroupsByAward()[award]
}

export function listAwardEntities(award) {
  return listAwardGroups(award).flatMap(({ entities }) => entities)
}

/** Returns the entities of `award` that no longer exist. */
export function listDeletedEntities(award) {
  return (getAreasByAward().get(award) ?? []).filter(({ isDeleted }) => isDeleted).map(createAreaEntity)
}
