import { normalizeCallsign, validateCallsign } from '../../callsigns.js'
import { RowFailure } from '../errors.js'

/** Returns the normalized callsign in `text`, or throws a `RowFailure`. Operators write zero as `Ø` or `φ`. */
export function readCallsign(text) {
  if (!text) throw new RowFailure('callsignMissing')
  if (validateCallsign(text) === null) return text
  const callsign = normalizeCallsign(text)
    .replace(/[ØΦ∅]/g, '0')
    .replace(/ ?\/ ?/g, '/')
  if (validateCallsign(callsign) !== null) throw new RowFailure('callsignInvalid', text)
  return callsign
}
