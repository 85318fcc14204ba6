import { createBlacklistEntry, reviseRecord } from './records.js'

describe('reviseRecord', () => {
  const record = { name: 'IC-705', updatedAt: '2026-01-05T00:00:00.000Z' }

  test('stamps the current time', () => {
    expect(reviseRecord(record, {}, Date.parse('2026-02-01T00:00:00Z')).updatedAt).toBe('2026-02-01T00:00:00.000Z')
  })

  test('adds one millisecond when the clock is behind the record', () => {
    expect(reviseRecord(record, {}, Date.parse('2025-01-01T00:00:00Z')).updatedAt).toBe('2026-01-05T00:00:00.001Z')
  })
})

test('a blacklist entry’s id depends only on its callsign', () => {
  const entry = createBlacklistEntry({ callsign: 'JA1ABC', reason: 'QRM' })
  const otherDeviceEntry = createBlacklistEntry({ callsign: 'JA1ABC', reason: 'Jamming' }, '2020-01-01T00:00:00.000Z')
  expect(entry.id).toBe(otherDeviceEntry.id)
})
