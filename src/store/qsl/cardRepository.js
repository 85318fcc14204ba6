import {
  canApplyQslAction,
  EDITABLE_CARD_FIELDS,
  editCard,
  getLocalDate,
  getQslChanges,
  revertCardEdit
} from '@yamabiko/core'

import { StoreError } from '../errors.js'
import { qsoTable } from '../qsos/qsoRepository.js'

/** Bounds the memory of one batch, whose edits are kept for Undo. */
export const MAX_BATCH_CARD_COUNT = 20_000

// `callsign` and `remarks` are inputs of `bureauSortKey`.
const CARD_FIELDS = ['id', 'deleted', 'callsign', 'remarks', 'qslRoute', ...EDITABLE_CARD_FIELDS]
const EDITED_COLUMNS = [...EDITABLE_CARD_FIELDS, 'bureauSortKey']

async function getCards(executor, ids) {
  const cards = await qsoTable.getRecords(executor, ids, CARD_FIELDS)
  return cards.filter((card) => !card.deleted)
}

/** Applies `action` to those of the contacts `ids` that it changes. Returns the edits, for `revertCardEdits`. */
export async function applyCardAction(transaction, { ids, action }) {
  if (ids.length > MAX_BATCH_CARD_COUNT) {
    throw new StoreError('tooManyCards', `ids has ${ids.length} elements; the limit is ${MAX_BATCH_CARD_COUNT}`)
  }
  const changes = getQslChanges(action, getLocalDate())
  const cards = await getCards(transaction, ids)
  const edits = cards
    .filter((card) => canApplyQslAction(card, action))
    .map((card) => ({ previousCard: card, editedCard: editCard(card, changes) }))
  const editedCards = edits.map((edit) => edit.editedCard)
  await qsoTable.writeColumns(transaction, editedCards, EDITED_COLUMNS)
  return edits
}

export async function revertCardEdits(transaction, edits) {
  const editsById = new Map(edits.map((edit) => [edit.editedCard.id, edit]))
  const cards = await getCards(transaction, [...editsById.keys()])
  const revertedCards = cards.map((card) => revertCardEdit(card, editsById.get(card.id)))
  await qsoTable.writeColumns(transaction, revertedCards, EDITED_COLUMNS)
}
