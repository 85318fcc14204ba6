import { addMilliseconds, HOUR_MS } from '@yamabiko/core'

import { qsoTable } from '../../src/store/qsos/qsoRepository.js'
import { createQsoInput } from '../fixtures/createQsoInput.js'
import { createStoredQso } from '../fixtures/createStoredQso.js'

/** Stores a contact for each of `inputs`, one hour apart, and returns their ids. A card is queued by default. */
export async function insertCards(database, inputs) {
  const qsos = inputs.map((input, index) => {
    const datetimeUtc = addMilliseconds(createQsoInput().datetimeUtc, index * HOUR_MS)
    return createStoredQso({ datetimeUtc, ...input })
  })
  await qsoTable.writeRecords(database, qsos, { isPending: false })
  return qsos.map((qso) => qso.id)
}
