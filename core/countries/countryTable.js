import { createLazyGetter, parseRows } from '../bundledTables.js'
import { CALLSIGN_PARTITIONS, COUNTRY_ROWS, PREFIX_PARTITIONS } from './countries.generated.js'

/** Returns every current DXCC entity as `{ dxcc, name, japaneseName, prefix, continent }`, ordered by prefix. */
export const listCountries = createLazyGetter(() =>
  parseRows(COUNTRY_ROWS).map(([dxcc, name, japaneseName, prefix, continent]) => ({
    dxcc: Number(dxcc),
    name,
    japaneseName,
    prefix,
    continent
  }))
)

const getCountriesByDxcc = createLazyGetter(() => new Map(listCountries().map((country) => [country.dxcc, country])))
const getCountriesByName = createLazyGetter(() => new Map(listCountries().map((country) => [country.name, country])))

/** Returns the current entity whose DXCC number is `dxcc`, or null. */
export function findCountry(dxcc) {
  return getCountriesByDxcc().get(dxcc) ?? null
}

/** Returns the name to display for `countryName`, a value of `Qso.country`. An unknown name is returned unchanged. */
export function getCountryLabel(countryName, language) {
  if (language !== 'ja') return countryName
  return getCountriesByName().get(countryName)?.japaneseName ?? countryName
}

function parsePartition(text) {
  const countriesByKey = new Map()
  for (const [dxcc, keys] of parseRows(text)) {
    const country = findCountry(Number(dxcc))
    for (const key of keys.split(' ')) countriesByKey.set(key, country)
  }
  return countriesByKey
}

/** Returns a function from a key to its country or null. A keystroke parses one partition, not the whole table. */
function createCountryFinder(partitions) {
  const parsedPartitions = {}
  return (key) => {
    const firstCharacter = key.charAt(0)
    if (!partitions[firstCharacter]) return null
    parsedPartitions[firstCharacter] ??= parsePartition(partitions[firstCharacter])
    return parsedPartitions[firstCharacter].get(key) ?? null
  }
}

export const findCountryByPrefix = createCountryFinder(PREFIX_PARTITIONS)
export const findCountryByExactCallsign = createCountryFinder(CALLSIGN_PARTITIONS)
