import { normalizeSearchText } from '../../text.js'
import { parseDate, parseUnambiguousDate } from '../values/dates.js'

const ROUTE_PATTERNS = Object.entries({
  none: /^(n[ *]*|no|none|no ?(qsl|card)|なし|無|不要|ノーqsl)$/,
  bureau: /^(j[ *]*|b|m|buro|bureau|jarl|ビューロー?|ビュロー)( ?\(.*\)|経由)?$/,
  direct: /^(d[ *]*|direct|sase|ダイレクト|直送|郵送)$/
})

const STATE_PATTERNS = Object.entries({
  no: /^(n|no|i|false|0|-|×|なし|無|不要|いいえ)$/,
  queued: /^(q|r|queued|requested|to send|未|未発送|未送付|未受領|未着)$/,
  sent: /^(y|yes|v|true|1|sent|rcvd|received|ok|[*○〇◯◎●✓✔☑レ]|はい|あり|有り?|済み?|(発送|送付|発行|受領|到着)(済み?)?)$/
})

// A date that lacks its day or year, or whose order is unknown: `2005/3`, `H17.3`, `2月1日`, `Mar-05`, `01/02/26`.
const ROUGH_DATE_PATTERN = /^(?=.*[1-9])(([shr]|昭和|平成|令和)?\d{1,4}[-/.年月](\d{1,2}|[a-z]{3}$)|[a-z]{3}-\d\d$)/

function matchValue(text, patterns) {
  const normalizedText = normalizeSearchText(text)
  return patterns.find((entry) => entry[1].test(normalizedText))?.[0] ?? null
}

/**
 * Returns the QSL fields of a generic row. A cell that cannot be read is added to `otherTexts` under its field name.
 * `dateOrders` are the orders that the contact dates allow.
 */
export function readQslCells({ texts, otherTexts }, dateOrders) {
  function parseCardDate(text) {
    return dateOrders.length === 1 ? parseDate(text, dateOrders[0])?.date : parseUnambiguousDate(text)
  }

  /** A date, in either cell, says that the card was sent or received unless the state cell says otherwise. */
  function readCard(stateField, dateField) {
    const stateText = texts[stateField]
    const namedState = stateText ? matchValue(stateText, STATE_PATTERNS) : null
    const dateText = texts[dateField] ?? (namedState ? null : stateText)
    const date = dateText ? parseCardDate(dateText) : null
    const hasDate = date || (dateText && ROUGH_DATE_PATTERN.test(normalizeSearchText(dateText)))
    const state = namedState ?? (hasDate ? 'sent' : null)
    if (stateText && !namedState && !(date && dateText === stateText)) otherTexts[stateField] = stateText
    if (texts[dateField] && !(date && state === 'sent')) otherTexts[dateField] = texts[dateField]
    return { state, date }
  }

  const sentCard = readCard('qslSent', 'qslSentDate')
  const receivedCard = readCard('qslRcvd', 'qslRcvdDate')
  const route = texts.qslRoute ? matchValue(texts.qslRoute, ROUTE_PATTERNS) : null
  if (texts.qslRoute && !route) otherTexts.qslRoute = texts.qslRoute
  const isQueuedWithoutRoute = !texts.qslRoute && sentCard.state === 'queued'
  // A table made from a HAMLOG export has all three marks in one cell: `J**`.
  const hamlogMarks = route ? texts.qslRoute : ''
  return {
    qslRoute: isQueuedWithoutRoute ? 'bureau' : route,
    qslSent: hamlogMarks[1] === '*' ? 'sent' : sentCard.state,
    qslSentDate: sentCard.date,
    qslRcvd: hamlogMarks[2] === '*' || receivedCard.state === 'sent',
    qslRcvdDate: receivedCard.date
  }
}
