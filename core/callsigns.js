import { normalizeText } from './text.js'

export const MAX_CALLSIGN_LENGTH = 15
const MIN_CALLSIGN_LENGTH = 3
// Passes most valid callsigns with one test, which matters in an import.
const ORDINARY_CALLSIGN_PATTERN = /^[A-Z]{1,2}\d[A-Z]{1,3}$/

export function normalizeCallsign(text) {
  return normalizeText(text).toUpperCase()
}

/** Returns the error code for a normalized `callsign`, or null if it is valid. */
export function validateCallsign(callsign) {
  if (ORDINARY_CALLSIGN_PATTERN.test(callsign)) return null
  if (callsign === '') return 'callsignRequired'
  if (!/^[A-Z0-9/]+$/.test(callsign)) return 'callsignCharacters'
  if (callsign.length < MIN_CALLSIGN_LENGTH || callsign.length > MAX_CALLSIGN_LENGTH) return 'callsignLength'
  if (!/[A-Z]/.test(callsign) || !/[0-9]/.test(callsign)) return 'callsignLetterAndDigit'
  return null
}
