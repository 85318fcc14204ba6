import { getBaseCallsign } from '../countries/index.js'

/** The domestic prefix blocks in packing order. Foreign cards follow them. */
const DOMESTIC_PREFIX_PATTERNS = [/^J[A-S]/, /^7[J-N]/, /^8[J-N]/]

// The character after '9', because call area 0 is packed last.
const AREA_ZERO_SORT_CHARACTER = ':'

// `@CALL` is Turbo HAMLOG's notation. A bare "via CALL" is not matched, because it usually names a repeater.
const MANAGER_PATTERN = /(?:\B@|\bQSL +via:? *)((?:[A-Z]{1,2}|[A-Z]\d|\d[A-Z])\d[A-Z]{1,4})\b/i

/** Returns the callsign of the QSL manager that the contact's `remarks` or imported ADIF QSL_VIA name, or null. */
export function getQslManager({ remarks, sourceFields }) {
  const qslVia = sourceFields?.adif?.QSL_VIA
  const match = (remarks && MANAGER_PATTERN.exec(remarks)) || (qslVia && MANAGER_PATTERN.exec(`@${qslVia}`))
  return match ? match[1].toUpperCase() : null
}

/**
 * Returns a string whose binary order is the packing order of the card for `qso`, which needs only `callsign`:
 * JA1…JA9, JA0, JD1…JS0, then 7J…7N, then 8J…8N, then foreign prefixes. A card for a manager sorts under the manager.
 */
export function getBureauSortKey(qso) {
  const addressee = getQslManager(qso) ?? getBaseCallsign(qso.callsign)
  const blockIndex = DOMESTIC_PREFIX_PATTERNS.findIndex((pattern) => pattern.test(addressee))
  if (blockIndex === -1) return `${DOMESTIC_PREFIX_PATTERNS.length}${addressee}`
  if (addressee[2] !== '0') return `${blockIndex}${addressee}`
  return `${blockIndex}${addressee.slice(0, 2)}${AREA_ZERO_SORT_CHARACTER}${addressee.slice(3)}`
}
