import { buildQso, createRecord } from '@yamabiko/core'

import { createQsoInput } from './createQsoInput.js'

/** Returns the Qso record for `createQsoInput(overrides)`, created at the ISO `timestamp` or else now. */
export function createStoredQso(overrides, timestamp) {
  return createRecord(buildQso(createQsoInput(overrides)), timestamp)
}
