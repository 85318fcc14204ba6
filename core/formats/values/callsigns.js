import { normalizeCallsign, validateCallsign } from '../../callsigns.js'
import { RowFailure } from '../errors.js'

/** Returns the normalized callsign in `text`, or throws a `RowFailure`. Operators write zero as `Ø`. */
export function readCallsign(text) {
  if (!text) throw new RowFailure('callsignMissing')
  if (validateCallsign(text) === null) return text
  const callsign = normalizeCallsign(text).replaceAll('Ø', '0')
  if (validateCallsign(callsign) !== null) throw new RowFailure('callsignInvalid', text)
  return callsign
}
