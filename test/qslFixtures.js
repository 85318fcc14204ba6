import { addMilliseconds, HOUR_MS } from '@yamabiko/core'

import { qsoTable } from '../src/store/qsos/qsoRepository.js'
import { createQsoInput } from './createQsoInput.js'
import { createStoredQso } from './createStoredQso.js'

/** Returns `cardCount` inputs with distinct callsigns in packing order: JA1AAA, JA1AAB and so on. */
export function createCardInputs(cardCount, overrides) {
  const getLetter = (number) => String.fromCharCode(65 + (Math.floor(number) % 26))
  return Array.from({ length: cardCount }, (_, index) => ({
    callsign: `JA1${getLetter(index / 676)}${getLetter(index / 26)}${getLetter(index)}`,
    ...overrides
  }))
}

/** Stores a contact for each of `inputs`, one hour apart, and returns their ids. A card is queued by default. */
export async function insertCards(database, inputs) {
  const qsos = inputs.map((input, index) => {
    const datetimeUtc = addMilliseconds(createQsoInput().datetimeUtc, index * HOUR_MS)
    return createStoredQso({ datetimeUtc, ...input })
  })
  await qsoTable.writeRecords(database, qsos, { isPending: false })
  return qsos.map((qso) => qso.id)
}
