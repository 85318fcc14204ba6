export const QSL_ROUTES = ['bureau', 'direct', 'none']
export const QSL_SENT_STATES = ['no', 'queued', 'sent']

/** Returns `qslSent` for a route. Without a given `qslSent`, a card that has a route is queued. */
function resolveQslSent({ qslRoute, qslSent }) {
  if (qslSent === 'sent') return 'sent'
  if (qslRoute === 'none') return 'no'
  return qslSent ?? 'queued'
}

/** Returns the consistent QSL fields for `input`. A date is kept only with its mark. */
export function resolveQslFields(input) {
  const qslRoute = input.qslRoute ?? 'none'
  const qslSent = resolveQslSent({ qslRoute, qslSent: input.qslSent })
  const qslRcvd = Boolean(input.qslRcvd)
  return {
    qslRoute,
    qslSent,
    qslSentDate: qslSent === 'sent' ? (input.qslSentDate ?? null) : null,
    qslRcvd,
    qslRcvdDate: qslRcvd ? (input.qslRcvdDate ?? null) : null
  }
}

/** Returns the one state that stands for a contact's cards: `queued`, `received`, `sent` or `none`. */
export function getQslStatus({ qslSent, qslRcvd }) {
  if (qslSent === 'queued') return 'queued'
  if (qslRcvd) return 'received'
  return qslSent === 'sent' ? 'sent' : 'none'
}

/** Returns the Qso changes for a card `action` on `localDate` (`YYYY-MM-DD`). */
export function getQslChanges(action, localDate) {
  const changesByAction = {
    markSent: { qslSent: 'sent', qslSentDate: localDate },
    enqueue: { qslSent: 'queued' },
    dequeue: { qslSent: 'no' },
    markReceived: { qslRcvd: true, qslRcvdDate: localDate },
    markNotReceived: { qslRcvd: false }
  }
  return changesByAction[action]
}
