import { validateCallsign } from '../callsigns.js'
import { getBaseCallsign, isJapaneseCallsign } from '../countries/index.js'

// Prefix, digit and suffix, within the 12 characters that MIC accepts.
const SEARCHABLE_PATTERN = /^..\d[A-Z\d]{1,9}$/
const THREE_LETTER_SUFFIX_PATTERN = /^[J7].\d[A-Z]{3}$/
// Two-letter suffixes were issued under JA and JR6 only. Event stations (8J to 8N) have suffixes of any length.
const AMBIGUOUS_PATTERN = /^(JA\d|JR6)[A-Z]{2}$|^8/

/** Tests whether MIC and JARL can be asked about the base callsign within the normalized `callsign`. */
export function isSearchableCallsign(callsign) {
  if (validateCallsign(callsign) || !isJapaneseCallsign(callsign)) return false
  return SEARCHABLE_PATTERN.test(getBaseCallsign(callsign))
}

/**
 * Classifies a normalized `callsign` that is being typed: `complete` for a full Japanese callsign, `ambiguous` for
 * one that can also be the start of a longer one (JA1RL), and `incomplete` for any other text.
 */
export function getCallsignCompleteness(callsign) {
  if (!isSearchableCallsign(callsign)) return 'incomplete'
  const baseCallsign = getBaseCallsign(callsign)
  if (THREE_LETTER_SUFFIX_PATTERN.test(baseCallsign)) return 'complete'
  return AMBIGUOUS_PATTERN.test(baseCallsign) ? 'ambiguous' : 'incomplete'
}
