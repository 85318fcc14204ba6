import { attachIdentity, createRecord, reviseRecord } from '../../records.js'
import { normalizeSearchText } from '../../text.js'

/** Returns the number of `rows` whose card would join the To send list. */
export function countUnsentCards(rows) {
  return rows.filter((row) => row.qso.qslSent === 'queued').length
}

/** The route stays, so HAMLOG's marks are unchanged. ADIF has a value for a queued card, which is kept for export. */
function dequeueCard({ sourceFields }) {
  return { qslSent: 'no', sourceFields: { ...sourceFields, adif: { QSL_SENT: 'Q', ...sourceFields?.adif } } }
}

/**
 * Turns the new rows of an import into records. `presets` are the stored presets, to which rows refer by name.
 * With `queueUnsentCards` false, no imported card joins the To send list.
 */
export function createRecordBuilder({ presets = [], queueUnsentCards = true, nowMs = Date.now() } = {}) {
  const timestamp = new Date(nowMs).toISOString()
  const livePresets = presets.filter((preset) => !preset.deleted)
  const presetIdsByName = new Map(livePresets.map(({ id, kind, name }) => [`${kind} ${name}`, id]))
  // `ic-705` in a file means the stored IC-705.
  const storedPresetIdsBySearchText = new Map(
    livePresets.map(({ id, kind, name }) => [normalizeSearchText(`${kind} ${name}`), id])
  )

  function resolvePresetId(kind, name, newPresets) {
    if (!name) return null
    const key = `${kind} ${name}`
    const knownId = presetIdsByName.get(key) ?? storedPresetIdsBySearchText.get(normalizeSearchText(key))
    if (knownId) return knownId
    const preset = createRecord({ kind, name, detail: null }, timestamp)
    newPresets.push(preset)
    presetIdsByName.set(key, preset.id)
    return preset.id
  }

  /** A backup keeps its `updatedAt`, so that restoring it cannot overwrite a later edit on another device. */
  function restoreRecord({ qso, identity, deletedAt }) {
    const updatedAt = identity.updatedAt && identity.updatedAt < timestamp ? identity.updatedAt : timestamp
    const record = attachIdentity(qso, { id: identity.id, createdAt: identity.createdAt ?? timestamp, updatedAt })
    return deletedAt ? reviseRecord({ ...record, updatedAt: deletedAt }, {}, nowMs) : record
  }

  /** Returns the `qsos` for `rows`, and the `presets` that they are the first to name. */
  function buildRecords(rows) {
    const newPresets = []
    const qsos = rows.map((row) => {
      const record = row.identity ? restoreRecord(row) : createRecord(row.qso, timestamp)
      record.radioPresetId = resolvePresetId('radio', row.radioName, newPresets)
      record.antennaPresetId = resolvePresetId('antenna', row.antennaName, newPresets)
      return !queueUnsentCards && record.qslSent === 'queued' ? Object.assign(record, dequeueCard(record)) : record
    })
    return { qsos, presets: newPresets }
  }

  return { buildRecords }
}
