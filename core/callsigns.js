import { normalizeText } from './text.js'

export const MAX_CALLSIGN_LENGTH = 15
const MIN_CALLSIGN_LENGTH = 3

export function normalizeCallsign(text) {
  return normalizeText(text).toUpperCase()
}

/** Returns the error code for a normalized `callsign`, or null if it is valid. */
export function validateCallsign(callsign) {
  if (callsign === '') return 'callsignRequired'
  if (!/^[A-Z0-9/]+$/.test(callsign)) return 'callsignCharacters'
  if (callsign.length < MIN_CALLSIGN_LENGTH || callsign.length > MAX_CALLSIGN_LENGTH) return 'callsignLength'
  if (!/[A-Z]/.test(callsign) || !/[0-9]/.test(callsign)) return 'callsignLetterAndDigit'
  return null
}
