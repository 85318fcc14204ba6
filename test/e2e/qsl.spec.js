import { splitTimestamp } from '@yamabiko/core'

import { dragRow } from '../browser/dragRow.js'
import { createDistinctInputs } from '../fixtures/createDistinctInputs.js'
import { openApp } from './openApp.js'

const SENT_CARDS_SQL = "SELECT callsign, qslSentDate FROM qsos WHERE qslSent = 'sent'"

// The simulated device is in Tokyo.
const getDeviceDate = () => splitTimestamp(new Date().toISOString(), 'JST').date

async function openQueue(cardCount) {
  const app = await openApp({ qsos: createDistinctInputs(cardCount) })
  await app.openTab('Qsl')
  await app.page.getByText('Bureau · by prefix').first().waitFor()
  const waitForBadge = (count) => app.page.getByRole('tab', { name: `QSL, ${count} cards to send` }).waitFor()
  return { ...app, waitForBadge }
}

async function markAllSent({ page, pressButton }) {
  await pressButton('Select cards')
  await pressButton('Select all')
  await pressButton('Mark sent')
  await page.getByText('No cards to send').waitFor()
}

describe('acceptance checks', () => {
  test('7. QSL reminder', async () => {
    const { page, waitForBadge, queryDatabase } = await openQueue(3)
    await waitForBadge(3)
    const dateBeforeSwipe = getDeviceDate()

    await dragRow(page.getByRole('button', { name: /^JA1AAB/ }), -160)
    await page.mouse.up()

    await waitForBadge(2)
    // The swipe can straddle midnight.
    const qslSentDate = expect.stringMatching(`^(${dateBeforeSwipe}|${getDeviceDate()})$`)
    expect(await queryDatabase(SENT_CARDS_SQL)).toEqual([{ callsign: 'JA1AAB', qslSentDate }])
  })
})

test('a row opens its contact after an abandoned swipe', async () => {
  const { page } = await openQueue(1)
  const row = page.getByRole('button', { name: /^JA1AAA/ })
  await dragRow(row, -20)
  await page.mouse.up()

  await row.click()

  expect(await page.getByRole('heading', { name: /^QSL card ·/ }).textContent()).toBe('QSL card · Bureau')
})

test('300 cards are marked sent in three taps', async () => {
  const app = await openQueue(300)

  await markAllSent(app)

  expect(await app.queryDatabase(SENT_CARDS_SQL)).toHaveLength(300)
})

test('one Undo returns a whole batch to the queue', async () => {
  const app = await openQueue(300)
  await markAllSent(app)

  await app.pressButton('Undo')

  await app.waitForBadge(300)
  expect(await app.queryDatabase(SENT_CARDS_SQL)).toEqual([])
})
