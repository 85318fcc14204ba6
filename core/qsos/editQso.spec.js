import { createStoredQso } from '../../test/fixtures/createStoredQso.js'
import { editQso } from './editQso.js'
import { getQslChanges } from './qslStates.js'

test('returns the same record when no value differs', () => {
  const qso = createStoredQso({ name: '山田' })
  expect(editQso(qso, { name: ' 山田 ' })).toBe(qso)
})

test('derives the country of a changed callsign', () => {
  expect(editQso(createStoredQso(), { callsign: 'VK2QRB' }).country).toBe('Australia')
})

test('clears the band when the frequency moves outside every band', () => {
  expect(editQso(createStoredQso(), { frequencyMhz: '4.63' }).band).toBeNull()
})

describe('coordinates', () => {
  const geocodedQso = createStoredQso({ myQth: '35.68,139.76', theirQth: 'Sydney', theirLat: -33.87, theirLon: 151.21 })

  test('are cleared, with the distance, by a new QTH', () => {
    expect(editQso(geocodedQso, { theirQth: 'Perth' })).toMatchObject({
      theirLat: null,
      theirLon: null,
      distanceKm: null
    })
  })

  test('survive an edit of another field', () => {
    expect(editQso(geocodedQso, { name: 'Bob' }).theirLat).toBe(-33.87)
  })

  test('survive an added grid, which is less precise', () => {
    expect(editQso(geocodedQso, { theirGrid: 'QF56' }).theirLat).toBe(-33.87)
  })

  test('follow the grid from which they were derived', () => {
    expect(editQso(createStoredQso({ theirGrid: 'PM95' }), { theirGrid: 'PM74' }).theirLat).toBe(34.5)
  })
})

describe('QSL state', () => {
  test('route none takes the card out of the queue', () => {
    expect(editQso(createStoredQso(), { qslRoute: 'none' }).qslSent).toBe('no')
  })

  test('a new route queues an unsent card', () => {
    expect(editQso(createStoredQso({ qslRoute: 'none' }), { qslRoute: 'direct' }).qslSent).toBe('queued')
  })

  test('a route change keeps a sent card sent', () => {
    expect(editQso(createStoredQso({ qslSent: 'sent' }), { qslRoute: 'none' }).qslSent).toBe('sent')
  })

  test('a card removed from the queue stays out after an unrelated edit', () => {
    expect(editQso(createStoredQso({ qslSent: 'no' }), { name: 'Bob' }).qslSent).toBe('no')
  })

  test('marking sent stores the date', () => {
    expect(editQso(createStoredQso(), getQslChanges('markSent', '2026-02-01'))).toMatchObject({
      qslSent: 'sent',
      qslSentDate: '2026-02-01'
    })
  })

  test('queueing a sent card again clears its date', () => {
    const qso = createStoredQso({ qslSent: 'sent', qslSentDate: '2026-02-01' })
    expect(editQso(qso, getQslChanges('enqueue'))).toMatchObject({ qslSent: 'queued', qslSentDate: null })
  })

  test('marking received leaves the outgoing card queued', () => {
    expect(editQso(createStoredQso(), getQslChanges('markReceived', '2026-02-01'))).toMatchObject({
      qslSent: 'queued',
      qslRcvd: true
    })
  })
})
