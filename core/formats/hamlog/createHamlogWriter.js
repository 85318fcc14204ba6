import Papa from 'papaparse'

import { splitTimestamp } from '../../dates.js'
import { countBytes, truncateToBytes } from '../byteWidths.js'
import { DEFAULT_REMARKS_WIDTH, deriveHamlogValues, MAX_REMARKS_WIDTH, splitRemarks } from './hamlogValues.js'
import { restrictToCp932 } from './restrictToCp932.js'

const MAX_EXAMPLE_COUNT = 3

/** The widths of HAMLOG's fields in CP932 bytes. Its user can raise a default width up to the maximum. */
const WIDTHS_BY_FIELD = {
  rstSent: { defaultWidth: 3, maxWidth: 12 },
  rstRcvd: { defaultWidth: 3, maxWidth: 12 },
  frequencyMhz: { defaultWidth: 7, maxWidth: 16 },
  mode: { defaultWidth: 4, maxWidth: 16 },
  theirAreaCode: { defaultWidth: 6, maxWidth: 6 },
  theirGrid: { defaultWidth: 6, maxWidth: 6 },
  name: { defaultWidth: 12, maxWidth: 64 },
  theirQth: { defaultWidth: 28, maxWidth: 128 },
  remarks: { defaultWidth: DEFAULT_REMARKS_WIDTH, maxWidth: MAX_REMARKS_WIDTH }
}

/** Returns the cells of `qso`, and calls `addWarning(code, field, value, writtenValue)` for each that differs. */
function buildCells(qso, addWarning) {
  function restrictCharacters(field, value) {
    const { text, isReplaced } = restrictToCp932(value)
    if (isReplaced) addWarning('replaced', field, value, text)
    return text
  }

  function restrictWidth(field, text) {
    const { defaultWidth, maxWidth } = WIDTHS_BY_FIELD[field]
    if (text.length * 2 <= defaultWidth || countBytes(text, 'cp932') <= defaultWidth) return text
    const writtenText = truncateToBytes(text, maxWidth, 'cp932')
    addWarning(writtenText === text ? 'overDefaultWidth' : 'shortened', field, text, writtenText)
    return writtenText
  }

  const fitCell = (field, value) => (value ? restrictWidth(field, restrictCharacters(field, value)) : '')

  const values = Object.assign(deriveHamlogValues(qso), qso.sourceFields?.hamlog)
  if (Number(values.frequency) < Number(qso.frequencyMhz)) {
    addWarning('shortened', 'frequencyMhz', qso.frequencyMhz, values.frequency)
  }
  const isUtc = values.timeZone === 'U'
  const { date, time } = splitTimestamp(qso.datetimeUtc, isUtc ? 'UTC' : 'JST')
  const remarksCells =
    values.remarks1 === undefined
      ? splitRemarks(restrictCharacters('remarks', qso.remarks ?? '')).map((text) => restrictWidth('remarks', text))
      : [fitCell('remarks', values.remarks1), fitCell('remarks', values.remarks2)]

  const cells = [
    qso.callsign,
    date.replaceAll('-', '/'),
    time + (isUtc ? 'U' : 'J'),
    fitCell('rstSent', qso.rstSent),
    fitCell('rstRcvd', qso.rstRcvd),
    fitCell('frequencyMhz', values.frequency),
    fitCell('mode', values.mode),
    fitCell('theirAreaCode', values.code),
    fitCell('theirGrid', qso.theirGrid),
    values.qslRoute + values.qslSent + values.qslRcvd,
    fitCell('name', qso.name),
    fitCell('theirQth', qso.theirQth),
    remarksCells[0],
    remarksCells[1],
    String(Number(values.dxFlag) | Number(values.otherFlags))
  ]
  if (values.userMarker) cells.push(values.userMarker)
  return cells
}

export function createHamlogWriter() {
  const warningsByKey = new Map()

  /** Counts a contact once for each code and field, although its remarks fill two cells. */
  function buildRow(qso) {
    const countedKeys = []
    return buildCells(qso, (code, field, value, writtenValue) => {
      const key = `${code} ${field}`
      if (countedKeys.includes(key)) return
      countedKeys.push(key)
      if (!warningsByKey.has(key)) warningsByKey.set(key, { code, field, count: 0, examples: [] })
      const warning = warningsByKey.get(key)
      warning.count++
      if (warning.count <= MAX_EXAMPLE_COUNT) {
        warning.examples.push({ callsign: qso.callsign, datetimeUtc: qso.datetimeUtc, value, writtenValue })
      }
    })
  }

  return {
    fileExtension: 'csv',
    mimeType: 'text/csv',
    encoding: 'cp932',
    formatHeader: () => '',
    formatRows: (qsos) => `${Papa.unparse(qsos.map(buildRow), { quotes: true })}\r\n`,
    getWarnings: () =>
      Array.from(warningsByKey.values(), (warning) => ({ ...warning, examples: [...warning.examples] }))
  }
}
