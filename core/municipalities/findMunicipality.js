import { normalizeText } from '../text.js'
import { matchKanjiAddress } from './matchKanjiAddress.js'
import { matchRomajiAddress } from './matchRomajiAddress.js'

const KANJI_PATTERN = /[一-鿿]/
const MAX_ADDRESS_LENGTH = 200
const MAX_CACHE_SIZE = 10000

// A log repeats the same few thousand QTHs, and an import resolves two per contact.
const resultsByText = new Map()

function matchAddress(text) {
  const address = normalizeText(text)
  const matches = KANJI_PATTERN.test(address) ? matchKanjiAddress(address) : matchRomajiAddress(address)
  return new Set(matches).size === 1 ? matches[0] : null
}

/**
 * Returns the municipality (see `listMunicipalities`) of the Japanese address `text`, in kanji or romaji.
 * An address that ends at a county gives the county, with a null `jisCode`. Ambiguous or foreign text gives null.
 */
export function findMunicipality(text) {
  if (text.length > MAX_ADDRESS_LENGTH) return null
  if (!resultsByText.has(text)) {
    if (resultsByText.size >= MAX_CACHE_SIZE) resultsByText.clear()
    resultsByText.set(text, matchAddress(text))
  }
  return resultsByText.get(text)
}
