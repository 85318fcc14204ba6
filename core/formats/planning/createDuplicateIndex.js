import { DUPLICATE_WINDOW_MS } from '../../qsos/duplicates.js'

/**
 * Finds duplicates, as `isDuplicate` defines them, in constant time. Contacts are grouped by callsign, band and a
 * time slot as long as the duplicate window, so a match can only be in the same slot or a neighbouring one.
 */
export function createDuplicateIndex() {
  const slotsByStation = new Map()

  /** A slot keeps the earliest and the latest contact of each mode: one of them is the nearest to any other slot. */
  function addQso({ id = null, callsign, band, datetimeUtc, mode }) {
    const stationKey = `${callsign} ${band}`
    if (!slotsByStation.has(stationKey)) slotsByStation.set(stationKey, new Map())
    const slots = slotsByStation.get(stationKey)

    const entry = { id, mode, timeMs: Date.parse(datetimeUtc) }
    const slotIndex = Math.floor(entry.timeMs / DUPLICATE_WINDOW_MS)
    if (!slots.has(slotIndex)) slots.set(slotIndex, [])
    const range = slots.get(slotIndex).find(({ earliest }) => earliest.mode === mode)
    if (!range) slots.get(slotIndex).push({ earliest: entry, latest: entry })
    else if (entry.timeMs < range.earliest.timeMs) range.earliest = entry
    else if (entry.timeMs > range.latest.timeMs) range.latest = entry
  }

  /** Returns the `{ id, mode }` of a duplicate of the contact, in the same mode if there is one, or null. */
  function findDuplicate({ callsign, band, datetimeUtc, mode }) {
    const slots = slotsByStation.get(`${callsign} ${band}`)
    if (!slots) return null
    const timeMs = Date.parse(datetimeUtc)
    const slotIndex = Math.floor(timeMs / DUPLICATE_WINDOW_MS)
    const matches = [slotIndex, slotIndex - 1, slotIndex + 1]
      .flatMap((index) => slots.get(index) ?? [])
      .flatMap(({ earliest, latest }) => [earliest, latest])
      .filter((entry) => Math.abs(entry.timeMs - timeMs) <= DUPLICATE_WINDOW_MS)
    return matches.find((entry) => entry.mode === mode) ?? matches[0] ?? null
  }

  return { addQso, findDuplicate }
}
