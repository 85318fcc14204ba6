import { memoizeByText } from '../memoize.js'
import { hasKanji, normalizeText } from '../text.js'
import { matchKanjiAddress } from './matchKanjiAddress.js'
import { matchRomajiAddress } from './matchRomajiAddress.js'

const MAX_ADDRESS_LENGTH = 200

function matchAddress(text) {
  const address = normalizeText(text)
  const matches = hasKanji(address) ? matchKanjiAddress(address) : matchRomajiAddress(address)
  return new Set(matches).size === 1 ? matches[0] : null
}

// A log repeats the same few thousand QTHs, and an import resolves two per contact.
const matchCachedAddress = memoizeByText(matchAddress, { maxCacheSize: 10_000, maxKeyLength: MAX_ADDRESS_LENGTH })

/**
 * Returns the municipality (see `listMunicipalities`) of the Japanese address `text`, in kanji or romaji.
 * An address that ends at a county gives the county, with a null `jisCode`. Ambiguous or foreign text gives null.
 */
export function findMunicipality(text) {
  return text.length > MAX_ADDRESS_LENGTH ? null : matchCachedAddress(text)
}
