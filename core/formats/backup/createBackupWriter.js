import Papa from 'papaparse'

import { escapeFormula } from '../csv/formulas.js'
import { MAX_IMPORT_ROWS } from '../limits.js'
import { BACKUP_FIELDS, BACKUP_HEADERS, PRESET_HEADERS_BY_FIELD } from './backupColumns.js'

// Without it, Japanese Excel opens the file as CP932.
const BYTE_ORDER_MARK = '\uFEFF'

export function createBackupWriter(presetNames) {
  function buildRow(qso) {
    return BACKUP_FIELDS.map((field) => {
      const value = qso[field]
      if (value == null) return null
      if (field === 'sourceFields') return JSON.stringify(value)
      if (field in PRESET_HEADERS_BY_FIELD) return escapeFormula(presetNames.get(value) ?? '')
      return typeof value === 'string' ? escapeFormula(value) : value
    })
  }

  return {
    fileExtension: 'csv',
    mimeType: 'text/csv',
    encoding: 'utf-8',
    maxRowsPerFile: MAX_IMPORT_ROWS,
    formatHeader: () => `${BYTE_ORDER_MARK}${BACKUP_HEADERS.join(',')}\r\n`,
    formatRows: (qsos) => `${Papa.unparse(qsos.map(buildRow))}\r\n`
  }
}
