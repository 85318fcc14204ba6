import { isJapaneseCallsign } from '../../countries/index.js'
import { countBytes, truncateToBytes } from '../byteWidths.js'
import { getJapaneseBandLabel } from '../values/frequencies.js'

export const DX_FLAG = 8
export const DEFAULT_REMARKS_WIDTH = 54
export const MAX_REMARKS_WIDTH = 254
const FREQUENCY_WIDTH = 7

const QSL_ROUTE_LETTERS = { bureau: 'J', direct: 'D', none: 'N' }

// HAMLOG takes the band from the leading digits, so it would read `10G` as 10 MHz. These labels are in plain MHz.
const MHZ_LABELS_BY_BAND = {
  '2190m': '0.136',
  '630m': '0.475',
  '560m': '0.501',
  '3cm': '10000',
  '1.25cm': '24000',
  '6mm': '47000',
  '4mm': '77000',
  '2.5mm': '122000',
  '2mm': '135000',
  '1mm': '248000',
  submm: '300000'
}

/** Drops the decimals that do not fit HAMLOG's default width. */
function formatFrequency({ frequencyMhz, band }) {
  if (frequencyMhz === null) return MHZ_LABELS_BY_BAND[band] ?? getJapaneseBandLabel(band)
  if (frequencyMhz.length <= FREQUENCY_WIDTH || !/^\d{1,7}\.\d+$/.test(frequencyMhz)) return frequencyMhz
  return frequencyMhz.slice(0, FREQUENCY_WIDTH).replace(/\.$/, '')
}

/** Returns the values of a HAMLOG row that are converted on import, as an export derives them from `qso`. */
export function deriveHamlogValues(qso) {
  return {
    timeZone: 'J',
    frequency: formatFrequency(qso),
    mode: qso.mode === 'other' ? (qso.submode ?? '') : (qso.mode === 'DV' && qso.submode) || qso.mode,
    code: qso.theirAreaCode ?? '',
    qslRoute: QSL_ROUTE_LETTERS[qso.qslRoute],
    qslSent: qso.qslSent === 'sent' ? '*' : ' ',
    qslRcvd: qso.qslRcvd ? '*' : ' ',
    dxFlag: isJapaneseCallsign(qso.callsign) ? '0' : String(DX_FLAG),
    otherFlags: '0',
    userMarker: ''
  }
}

/** Joins the two remarks cells. An empty `%%` is a card text marker without text. */
export function joinRemarks(remarks1, remarks2) {
  return `${remarks1} ${remarks2}`.replace(/(^| )%%(?= |$)/g, '').trim()
}

/** Returns the two remarks cells. A split at a space is preferred, because `joinRemarks` puts one there. */
export function splitRemarks(remarks) {
  const byteCount = countBytes(remarks, 'cp932')
  if (byteCount <= DEFAULT_REMARKS_WIDTH) return [remarks, '']

  const width = byteCount < DEFAULT_REMARKS_WIDTH + MAX_REMARKS_WIDTH ? DEFAULT_REMARKS_WIDTH : MAX_REMARKS_WIDTH
  const head = truncateToBytes(remarks, width, 'cp932')
  const spaceIndex = remarks.lastIndexOf(' ', head.length)
  const tailWidth = byteCount <= 2 * DEFAULT_REMARKS_WIDTH ? DEFAULT_REMARKS_WIDTH : MAX_REMARKS_WIDTH
  if (spaceIndex > 0 && countBytes(remarks.slice(spaceIndex + 1), 'cp932') <= tailWidth) {
    return [remarks.slice(0, spaceIndex), remarks.slice(spaceIndex + 1)]
  }
  return [head, remarks.slice(head.length)]
}
