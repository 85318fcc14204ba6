import { validate as isUuid } from 'uuid'

import { MODES } from '../../modes.js'
import { buildQso } from '../../qsos/buildQso.js'
import { createCellCollector } from '../csv/createCellCollector.js'
import { getHeaderName } from '../csv/getHeaderName.js'
import { readQslCells } from '../generic/readQslCells.js'
import { readStationCells } from '../generic/readStationCells.js'
import { readCallsign } from '../values/callsigns.js'
import { DATE_ORDERS } from '../values/dates.js'
import { parseBand, parseFrequency } from '../values/frequencies.js'
import { parseMode } from '../values/modes.js'
import { parsePosition } from '../values/positions.js'
import { readTimestamp } from '../values/timestamps.js'
import { BACKUP_HEADERS } from './backupColumns.js'

const IDENTIFYING_HEADERS = ['id', 'callsign', 'datetimeUtc', 'sourceFields']
const HEADERS_BY_NAME = new Map(BACKUP_HEADERS.map((header) => [getHeaderName(header), header]))
const TIMESTAMP_OPTIONS = { timeZone: 'UTC' }

function findBackupHeader(cell) {
  return HEADERS_BY_NAME.get(getHeaderName(cell))
}

export function isBackupHeader(headerCells) {
  const headers = headerCells.map(findBackupHeader)
  return IDENTIFYING_HEADERS.every((header) => headers.includes(header))
}

function isIsoTimestamp(text) {
  return text?.length === 24 && new Date(text).toJSON() === text
}

/** A row that the user added in a spreadsheet has no id and is imported as a new contact. */
function readIdentity({ id, createdAt, updatedAt }) {
  if (!isUuid(id)) return null
  return {
    id: id.toLowerCase(),
    createdAt: isIsoTimestamp(createdAt) ? createdAt : null,
    updatedAt: isIsoTimestamp(updatedAt) ? updatedAt : null
  }
}

function isObjectOf(value, isMember) {
  return typeof value === 'object' && value !== null && !Array.isArray(value) && Object.values(value).every(isMember)
}

function parseSourceFields(json) {
  const isStorableText = (value) => typeof value === 'string' && !value.includes('\0')
  try {
    const sourceFields = JSON.parse(json)
    return isObjectOf(sourceFields, (values) => isObjectOf(values, isStorableText)) ? sourceFields : null
  } catch {
    return null
  }
}

/** Columns that the user added, and a damaged `sourceFields` cell, are kept as in a generic CSV. */
function readSourceFields({ texts, otherTexts }) {
  const sourceFields = texts.sourceFields ? parseSourceFields(texts.sourceFields) : null
  if (texts.sourceFields && !sourceFields) otherTexts.sourceFields = texts.sourceFields
  if (Object.keys(otherTexts).length === 0) return sourceFields
  return { ...sourceFields, csv: { ...sourceFields?.csv, ...otherTexts } }
}

/** Keeps the digits as they were typed, unless a spreadsheet has rewritten the number. */
function readStoredFrequency(text) {
  return (text && /[^\d.]/.test(text) && parseFrequency(text, ['mhz'])) || text
}

function readBackupRow(row) {
  const { texts } = row
  const { mode, submode } = MODES.includes(texts.mode) ? texts : parseMode(texts.mode, texts.submode)
  const input = Object.assign(readStationCells(texts, parsePosition), readQslCells(row, DATE_ORDERS), {
    callsign: readCallsign(texts.callsign),
    datetimeUtc: isIsoTimestamp(texts.datetimeUtc)
      ? texts.datetimeUtc
      : readTimestamp(texts.datetimeUtc, '', TIMESTAMP_OPTIONS),
    frequencyMhz: readStoredFrequency(texts.frequencyMhz),
    band: parseBand(texts.band),
    mode,
    submode,
    country: texts.country,
    remarks: texts.remarks,
    sourceFields: readSourceFields(row)
  })
  return {
    qso: buildQso(input),
    radioName: texts.radioName,
    antennaName: texts.antennaName,
    identity: readIdentity(texts)
  }
}

/** Reads our own CSV export, also after a spreadsheet has saved it again. */
export function createBackupReader(headerCells) {
  const headers = headerCells.map((cell) => cell.trim())
  const collectCells = createCellCollector(headers, headers.map(findBackupHeader))
  return { exportFormat: 'csv', readRecord: ({ cells }) => readBackupRow(collectCells(cells)) }
}
