import { act, screen, waitFor } from '@testing-library/react-native'

import { createNotificationsStandIn } from '../../../dev/standIns/notifications.js'
import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'
import { createQsoEndpoint } from '../../../test/store/createQsoEndpoint.js'
import { qslApi } from '../../store/qsl/qslApi.js'
import { selectReminderSetting } from '../../store/reminder/reminderSlice.js'
import { updateDisplaySettings } from '../../store/settings/settingsSlice.js'

let notifications

beforeEach(() => {
  notifications = createNotificationsStandIn()
})

const renderQueue = () => renderApp({ services: { notifications }, qsos: createDistinctInputs(2) })
const expectReminderTitle = (title) => waitFor(() => expect(notifications.getState().reminder?.title).toBe(title))

async function openReminderScreen() {
  const app = await renderQueue()
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }))
  await app.user.press(await screen.findByRole('button', { name: /QSL reminder/ }))
  return app
}

async function enableReminder() {
  const app = await openReminderScreen()
  await app.user.press(await screen.findByRole('switch'))
  await screen.findByText(/^Next:|^To get the reminder/)
  return app
}

test('the permission is not requested until the reminder is switched on', async () => {
  await openReminderScreen()
  expect(notifications.getState().permission).toBe('undetermined')
})

describe('the notification', () => {
  test('is scheduled with the number of queued cards', async () => {
    await enableReminder()
    await expectReminderTitle('2 QSL cards to send')
  })

  test('counts a newly saved contact', async () => {
    const { store } = await enableReminder()
    await act(() => store.dispatch(createQsoEndpoint.initiate(createQsoInput())))
    await expectReminderTitle('3 QSL cards to send')
  })

  test('follows the language', async () => {
    const { store } = await enableReminder()
    act(() => store.dispatch(updateDisplaySettings({ language: 'ja' })))
    await expectReminderTitle('未発送のQSLカードが2枚あります')
  })

  test('is cancelled when the last card is sent', async () => {
    const { store, qsos } = await enableReminder()
    await expectReminderTitle('2 QSL cards to send')
    const ids = qsos.map((qso) => qso.id)
    await act(() => store.dispatch(qslApi.endpoints.applyCardAction.initiate({ action: 'markSent', ids })))
    await expectReminderTitle(undefined)
  })

  test('moves to the chosen weekday and time', async () => {
    const { user } = await enableReminder()
    await user.press(screen.getByRole('radio', { name: 'Wed' }))
    await user.paste(screen.getByLabelText('Time'), '730')
    const getFirstTime = () => new Date(notifications.getState().reminder.firstTimestampMs).toString()
    await waitFor(() => expect(getFirstTime()).toMatch(/^Wed .* 07:30:00/))
  })
})

test('an invalid time leaves the stored time unchanged', async () => {
  const { user, store } = await openReminderScreen()
  await user.clear(await screen.findByLabelText('Time'))
  await user.type(screen.getByLabelText('Time'), '2500')
  expect(selectReminderSetting(store.getState()).time).toBe('19:00')
})

describe('with the permission denied', () => {
  beforeEach(() => notifications.setState({ promptAnswer: 'denied' }))

  test('the screen leads to the system settings', async () => {
    const { user } = await enableReminder()
    await user.press(screen.getByRole('button', { name: 'Open settings' }))
    expect(notifications.getState().wereSettingsOpened).toBe(true)
  })

  test('the badge still counts', async () => {
    const { user } = await enableReminder()
    await user.press(screen.getByRole('button', { name: 'Back' }))
    expect(await screen.findByRole('tab', { name: 'QSL, 2 cards to send' })).toBeVisible()
  })
})

describe('pressing the notification opens To send', () => {
  test('from a cold start', async () => {
    notifications.pressReminder()
    await renderQueue()
    expect(await screen.findByRole('tab', { name: 'To send 2' })).toBeSelected()
  })

  test('from a screen above the tabs', async () => {
    await openReminderScreen()
    act(() => notifications.pressReminder())
    expect(await screen.findByRole('tab', { name: 'To send 2' })).toBeSelected()
  })

  test('from another segment', async () => {
    const { user } = await renderQueue()
    await user.press(screen.getByRole('tab', { name: /^QSL/ }))
    await user.press(await screen.findByRole('tab', { name: 'Received' }))
    act(() => notifications.pressReminder())
    expect(await screen.findByRole('tab', { name: 'To send 2' })).toBeSelected()
  })
})
