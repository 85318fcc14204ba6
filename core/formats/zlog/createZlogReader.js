import { getBand } from '../../bands.js'
import { buildQso } from '../../qsos/buildQso.js'
import { getHeaderName } from '../csv/getHeaderName.js'
import { buildSourceFields } from '../sourceFields.js'
import { readCallsign } from '../values/callsigns.js'
import { isDateText } from '../values/dates.js'
import { parseBand, parseFrequency } from '../values/frequencies.js'
import { parseMode } from '../values/modes.js'
import { restoreInteger } from '../values/numbers.js'
import { readTimestamp } from '../values/timestamps.js'

const COLUMN_NAMES = `Date Time TimeZone CallSign RSTSent NrSent RSTRcvd NrRcvd Serial Mode Band Power Multi1 Multi2
  NewMulti1 NewMulti2 Points Operator Memo CQ Dupe Reserve TX Power2 Reserve2 Reserve3 Freq QsyViolation PCName Forced
  QslState Invalid Area RbnVerified`.split(/\s+/)
const IDENTIFYING_HEADER_NAMES = ['date', 'time', 'timezone', 'callsign', 'nrsent', 'newmulti1']

const MAPPED_COLUMN_NAMES = 'Date Time TimeZone CallSign RSTSent RSTRcvd Mode Band Memo Freq QslState'.split(' ')
const CONTEST_COLUMN_NAMES = COLUMN_NAMES.filter((name) => !MAPPED_COLUMN_NAMES.includes(name))
const DEFAULT_CELL_TEXTS = new Set(['', '0', 'False', 'FALSE', 'false'])
const MIN_CELL_COUNT = 31
const FREQUENCY_UNITS = ['khz']
const CARD_REQUESTED_STATE = 1

export function isZlogHeader(cells) {
  const headerNames = cells.map(getHeaderName)
  return IDENTIFYING_HEADER_NAMES.every((name) => headerNames.includes(name))
}

export function isZlogRow(cells) {
  return (
    cells.length >= MIN_CELL_COUNT &&
    /^(JST|UTC)$/.test(cells[2]) &&
    /^(true|false)$/i.test(cells[14]) &&
    isDateText(cells[0])
  )
}

function formatExchange(sentNumber, receivedNumber) {
  if (!sentNumber && !receivedNumber) return ''
  return `NR ${sentNumber || '-'} / ${receivedNumber || '-'}`
}

/**
 * Several zLog versions write a header that does not match their rows after Freq, while the positions have never
 * changed. The header is therefore used only if someone has moved or deleted columns.
 */
function getColumnIndexes(headers) {
  const headerNames = headers.map(getHeaderName)
  const headerIndexes = COLUMN_NAMES.map((name) => headerNames.indexOf(getHeaderName(name)))
  const reliableIndexes = headerIndexes.slice(0, COLUMN_NAMES.indexOf('Freq') + 1)
  const isRearranged = headers.length > 0 && reliableIndexes.some((headerIndex, index) => headerIndex !== index)
  return new Map(COLUMN_NAMES.map((name, index) => [name, isRearranged ? headerIndexes[index] : index]))
}

function readZlogRow(getCell) {
  const callsign = readCallsign(getCell('CallSign'))
  const timeZone = getCell('TimeZone') || 'JST'
  const datetimeUtc = readTimestamp(getCell('Date'), getCell('Time'), { timeZone })
  const { mode, submode } = parseMode(getCell('Mode'))

  // Freq is the radio's last reading, which may be on another band than the contact.
  const band = parseBand(getCell('Band'))
  const frequencyText = getCell('Freq')
  const frequencyMhz = frequencyText ? parseFrequency(frequencyText, FREQUENCY_UNITS, band) : null
  const isFrequencyUsable = frequencyMhz !== null && (!band || getBand(frequencyMhz) === band)

  const sourceValues = {}
  for (const name of CONTEST_COLUMN_NAMES) {
    const text = getCell(name)
    if (!DEFAULT_CELL_TEXTS.has(text)) sourceValues[name] = text
  }
  if (frequencyText && !isFrequencyUsable) sourceValues.Freq = frequencyText
  if (!band && getCell('Band')) sourceValues.Band = getCell('Band')

  const qso = buildQso({
    callsign,
    datetimeUtc,
    frequencyMhz: isFrequencyUsable ? frequencyMhz : null,
    band,
    mode,
    submode,
    rstSent: restoreInteger(getCell('RSTSent')),
    rstRcvd: restoreInteger(getCell('RSTRcvd')),
    qslRoute: Number(getCell('QslState')) === CARD_REQUESTED_STATE ? 'bureau' : 'none',
    remarks: `${getCell('Memo')} ${formatExchange(getCell('NrSent'), getCell('NrRcvd'))}`,
    sourceFields: buildSourceFields('zlog', sourceValues)
  })
  return { qso }
}

/** Returns the `readRecord` function for the rows of a zLog CSV file with `headers`, which may be empty. */
export function createZlogReader(headers) {
  const columnIndexes = getColumnIndexes(headers)
  return { readRecord: ({ cells }) => readZlogRow((name) => cells[columnIndexes.get(name)]?.trim() ?? '') }
}
