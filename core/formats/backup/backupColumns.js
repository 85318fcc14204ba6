import { QSO_CONTENT_FIELDS } from '../../qsos/qsoFields.js'

/** The Qso fields in the order of the backup's columns. */
export const BACKUP_FIELDS = [...QSO_CONTENT_FIELDS, 'id', 'createdAt', 'updatedAt']

/** Presets travel by name, because their ids mean nothing in another log. */
export const PRESET_HEADERS_BY_FIELD = { radioPresetId: 'radioName', antennaPresetId: 'antennaName' }

export const BACKUP_HEADERS = BACKUP_FIELDS.map((field) => PRESET_HEADERS_BY_FIELD[field] ?? field)
