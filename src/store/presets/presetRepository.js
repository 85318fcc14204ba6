import { createRecord, PRESET_FIELDS, reviseRecord } from '@yamabiko/core'

import { createRecordTable } from '../db/createRecordTable.js'

export const presetTable = createRecordTable({ tableName: 'presets', fieldNames: PRESET_FIELDS })

export function listPresets(executor) {
  return presetTable.selectRecords(executor, 'WHERE deleted = 0 ORDER BY name COLLATE NOCASE, id')
}

export async function insertPreset(transaction, { kind, name, detail = null }) {
  const preset = createRecord({ kind, name, detail })
  await presetTable.writeRecords(transaction, [preset])
  return preset
}

/** Applies `changes` (`name`, `detail`). If another device deleted the preset meanwhile, this edit restores it. */
export async function updatePreset(transaction, { id, changes }) {
  const [storedPreset] = await presetTable.getRecords(transaction, [id])
  if (Object.keys(changes).length === 0) return storedPreset
  const preset = reviseRecord(storedPreset, { ...changes, deleted: false })
  await presetTable.writeRecords(transaction, [preset])
  return preset
}
