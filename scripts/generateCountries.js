// Usage: node scripts/generateCountries.js
import { createRequire } from 'node:module'

import { BIGCTY } from '@ham2k/lib-country-files'
import { DXCC_BY_CODE } from '@ham2k/lib-dxcc-data'

import { formatLines, writeGeneratedModule } from './tables/writeGeneratedModule.js'

const require = createRequire(import.meta.url)
const CLDR_NAMES = require('cldr-localenames-full/main/ja/territories.json').main.ja.localeDisplayNames.territories
// Entities that are not an ISO country, or whose CLDR name is not the one in common use.
const JAPANESE_NAMES = require('./tables/japaneseEntityNames.json')

const COMMON_ENGLISH_NAMES = {
  'Asiatic Turkey': 'Turkey',
  'DPR of Korea': 'North Korea',
  'Fed. Rep. of Germany': 'Germany',
  'Kingdom of Eswatini': 'Eswatini',
  'Republic of Korea': 'South Korea',
  'Republic of Kosovo': 'Kosovo',
  'Republic of South Sudan': 'South Sudan',
  'Timor - Leste': 'Timor-Leste'
}

function formatCountryRow({ dxccCode, name, entityPrefix, continent }) {
  const japaneseName = JAPANESE_NAMES[name] ?? CLDR_NAMES[DXCC_BY_CODE[dxccCode].countryCode.toUpperCase()]
  if (!japaneseName) throw new Error(`Entity ${name} needs an entry in japaneseEntityNames.json`)
  // An entity without a prefix of its own has a lower-case qualifier, as in `JD/m`.
  const [prefix] = entityPrefix.split('/')
  return [dxccCode, COMMON_ENGLISH_NAMES[name] ?? name, japaneseName, prefix, continent].join('|')
}

/** Returns the source of an object that partitions the keys of `entriesByKey` by their first character. */
function formatPartitions(entriesByKey) {
  const partitions = {}
  for (const key of Object.keys(entriesByKey).sort()) {
    const { dxccCode } = BIGCTY.entities[entriesByKey[key].p]
    partitions[key[0]] ??= {}
    partitions[key[0]][dxccCode] ??= []
    partitions[key[0]][dxccCode].push(key)
  }
  const properties = Object.entries(partitions).map(([firstCharacter, keysByDxcc]) => {
    const lines = Object.entries(keysByDxcc).map(([dxcc, keys]) => `${dxcc}|${keys.join(' ')}`)
    return `${firstCharacter}: ${formatLines(lines)}`
  })
  return `{\n${properties.join(',\n')}\n}`
}

// A leading asterisk marks a contest multiplier, such as Sicily, that is part of another DXCC entity.
const dxccEntities = Object.values(BIGCTY.entities).filter(({ entityPrefix }) => !entityPrefix.startsWith('*'))

writeGeneratedModule('core/countries/countries.generated.js', 'generateCountries', [
  {
    name: 'COUNTRY_ROWS',
    description: 'Rows of `dxcc|name|japaneseName|prefix|continent`.',
    source: formatLines(dxccEntities.map(formatCountryRow))
  },
  {
    name: 'PREFIX_PARTITIONS',
    description: 'Rows of `dxcc|prefix prefix …`, keyed by the first character of the prefixes.',
    source: formatPartitions(BIGCTY.prefix)
  },
  {
    name: 'CALLSIGN_PARTITIONS',
    description: 'Rows of `dxcc|callsign callsign …`, keyed by the first character of the callsigns.',
    source: formatPartitions(BIGCTY.exact)
  }
])
