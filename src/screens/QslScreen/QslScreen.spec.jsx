import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { findButton, pressButton, pressControl } from '../../../test/screens/controls.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'

const findTab = (name) => screen.findByRole('tab', { name })

/** Ends a swipe on every row that matches `callsign`, all in one tick. */
async function swipeCards(callsign, direction) {
  const rows = await screen.findAllByText(callsign)
  await act(() => Promise.all(rows.map((row) => fireEvent(row, 'swipeableWillOpen', direction))))
}

async function openQslTab(qsos) {
  const app = await renderApp({ qsos })
  await app.user.press(await findTab(/^QSL/))
  return app
}

async function searchCards(qsos, text) {
  const app = await openQslTab(qsos)
  await pressButton('Search and check in cards')
  await app.user.type(screen.getByLabelText('Any part of the callsign'), text)
  return app
}

test('an empty queue says that there is nothing to send', async () => {
  await openQslTab([{ qslRoute: 'none' }])
  expect(await screen.findByText('No cards to send')).toBeVisible()
})

test('To send is split into Bureau and Direct', async () => {
  await openQslTab([{}, { callsign: 'VK2QRB', qslRoute: 'direct' }])
  await screen.findByText('Direct')
  const headings = screen.getAllByRole('heading', { name: /^(Bureau|Direct)/ }).map((heading) => heading.props.children)
  expect(new Set(headings)).toEqual(new Set(['Bureau · by prefix', 'Direct']))
})

test('a row shows that their card has arrived', async () => {
  await openQslTab([{ qslRcvd: true }, { callsign: 'JA3QRG' }])
  expect(within(await findButton(/Their card arrived/)).getByText('JA1ABC')).toBeVisible()
})

describe('swiping', () => {
  test.each([
    [/^To send/, {}, 'left', 'Card to JA1ABC marked sent'],
    [/^To send/, {}, 'right', 'Card to JA1ABC removed from To send'],
    ['Sent', { qslSent: 'sent' }, 'left', 'Card from JA1ABC marked received'],
    ['Sent', { qslSent: 'sent' }, 'right', 'Card to JA1ABC marked not sent'],
    ['Received', { qslRcvd: true }, 'right', 'Card from JA1ABC marked not received']
  ])('in %s, %j to the %s gives "%s"', async (segmentName, input, direction, expectedMessage) => {
    const { user } = await openQslTab([input])
    await user.press(await findTab(segmentName))
    await swipeCards('JA1ABC', direction)
    expect(await screen.findByText(expectedMessage)).toBeVisible()
  })

  test('two swipes in quick succession both count', async () => {
    await openQslTab(createDistinctInputs(3))
    await swipeCards(/^JA1AA[AB]$/, 'left')
    expect(await findTab('QSL, 1 card to send')).toBeVisible()
  })

  test('a swipe action is also an accessibility action', async () => {
    await openQslTab([{}])
    const row = await findButton(/JA1ABC/)
    const { name } = row.props.accessibilityActions.find((action) => action.label === 'Mark sent')
    await act(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }))
    expect(await screen.findByText('Card to JA1ABC marked sent')).toBeVisible()
  })

  test('a failed write is reported', async () => {
    const { services } = await openQslTab([{}])
    services.database.setFault('write')
    await swipeCards('JA1ABC', 'left')
    expect(await screen.findByText('Couldn’t save. Please try again.')).toBeVisible()
  })
})

describe('selecting', () => {
  test('a long press starts a selection that takes further cards', async () => {
    const { user } = await openQslTab(createDistinctInputs(3))
    await user.longPress(await findButton(/JA1AAA/))
    await pressControl('checkbox', /JA1AAC/)
    await pressButton('Don’t send')
    expect(await screen.findByText('2 cards removed from To send')).toBeVisible()
  })

  test('the Bureau header selects only bureau cards', async () => {
    const { user } = await openQslTab([...createDistinctInputs(2), { qslRoute: 'direct' }])
    await pressButton('Select cards')
    await user.press((await screen.findAllByRole('checkbox', { name: /^Bureau/ }))[0])
    expect(await screen.findByText('2 selected')).toBeVisible()
  })

  test('changing the segment ends the selection', async () => {
    const { user } = await openQslTab([{}])
    await user.longPress(await findButton(/JA1ABC/))
    await user.press(await findTab('Sent'))
    expect(await screen.findByText('QSL cards')).toBeVisible()
  })
})

describe('checking in', () => {
  test('one tap marks the card received', async () => {
    await searchCards([{}, { callsign: 'JA3QRG', qslRoute: 'none' }], 'qrg')
    await pressButton(/JA3QRG/)
    expect(await screen.findByText('Card from JA3QRG marked received')).toBeVisible()
  })

  test('the search is cleared for the next card', async () => {
    await searchCards([{}], 'abc')
    await pressButton(/JA1ABC/)
    await waitFor(() => expect(screen.getByLabelText('Any part of the callsign')).toHaveDisplayValue(''))
  })

  test('an unknown callsign is reported', async () => {
    await searchCards([{}], 'xy')
    expect(await screen.findByText('No callsign in your log contains “XY”.')).toBeVisible()
  })
})
