import { removeStaleSourceFields } from '../formats/sourceFields.js'
import { resolveQslFields } from '../qsos/qslStates.js'
import { reviseRecord } from '../records.js'

/** The Qso fields that a card action can change. With `id` and `qslRoute` they make up a card. */
export const EDITABLE_CARD_FIELDS = ['qslSent', 'qslSentDate', 'qslRcvd', 'qslRcvdDate', 'sourceFields', 'updatedAt']

const PRECONDITION_BY_ACTION = {
  markSent: (card) => card.qslSent !== 'sent',
  enqueue: (card) => card.qslSent === 'sent',
  dequeue: (card) => card.qslSent === 'queued',
  markReceived: (card) => !card.qslRcvd,
  markNotReceived: (card) => Boolean(card.qslRcvd)
}

/** Tests whether `action` of `getQslChanges` applies to `card`. A card that is already marked keeps its date. */
export function canApplyQslAction(card, action) {
  return PRECONDITION_BY_ACTION[action](card)
}

/** Does what `editQso` does for `changes` to QSL fields only. Deriving nothing else keeps a batch of thousands fast. */
export function editCard(card, changes, nowMs = Date.now()) {
  const qslFields = resolveQslFields({ ...card, ...changes })
  if (Object.keys(qslFields).every((fieldName) => qslFields[fieldName] === card[fieldName])) return card
  const editedCard = reviseRecord(card, qslFields, nowMs)
  editedCard.sourceFields = removeStaleSourceFields(card, editedCard)
  return editedCard
}

/** Reverses the edit from `previousCard` to `editedCard` on the stored `card`, and keeps any later change to it. */
export function revertCardEdit(card, { previousCard, editedCard }, nowMs = Date.now()) {
  if (card.updatedAt === editedCard.updatedAt) return reviseRecord(card, previousCard, nowMs)
  const { qslSent, qslSentDate, qslRcvd, qslRcvdDate } = previousCard
  return editCard(card, qslSent === editedCard.qslSent ? { qslRcvd, qslRcvdDate } : { qslSent, qslSentDate }, nowMs)
}
