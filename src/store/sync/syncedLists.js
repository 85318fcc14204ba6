import { blacklistTable } from '../blacklist/blacklistRepository.js'
import { presetTable } from '../presets/presetRepository.js'
import { qsoTable } from '../qsos/qsoRepository.js'

/**
 * The protocol's record lists in push order: presets precede the contacts that refer to them.
 * `titleField` identifies a record to the user, and is null only in a purged tombstone.
 */
export const SYNCED_LISTS = [
  { listName: 'presets', table: presetTable, tag: 'Preset', titleField: 'name' },
  { listName: 'blacklistEntries', table: blacklistTable, tag: 'Blacklist', titleField: 'callsign' },
  { listName: 'qsos', table: qsoTable, tag: 'Qso', titleField: 'callsign' }
]
