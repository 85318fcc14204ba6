import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler, Modal, Platform } from 'react-native'

import { mountApp, renderApp } from '../test/screens/renderApp.jsx'
import { pressButton } from '../test/screens/controls.js'
import { enterText, getField, renderNewForm } from '../test/screens/renderQsoForm.js'

afterEach(() => jest.restoreAllMocks())

/** Returns a function that calls the back button's listeners as Android does: newest first, until one returns true. */
function simulateBackButton() {
  const listeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  return () => act(async () => [...listeners].reverse().some((listener) => listener()))
}

describe('Android', () => {
  test('shows a typed callsign in upper case', async () => {
    await renderNewForm()
    jest.replaceProperty(Platform, 'OS', 'android')

    enterText('Callsign', 'ja1a')
    await screen.findByText('First QSO')

    expect(getField('Callsign')).toHaveDisplayValue('JA1A')
  })

  test('stays on the screen when the back button closes its menu', async () => {
    const pressBackButton = simulateBackButton()
    await renderApp({ qsos: [{}] })
    await pressButton(/JA1ABC/)
    const menuButton = await screen.findByRole('button', { name: 'More actions' })
    jest.replaceProperty(Platform, 'OS', 'android')
    fireEvent.press(menuButton)
    await screen.findByRole('menuitem', { name: 'Delete' })

    await pressBackButton()

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen()
  })

  test('keeps the store when the activity is recreated', async () => {
    const { services, store } = await renderApp()
    const onStoreOpen = jest.fn()

    screen.unmount()
    mountApp(services, onStoreOpen)
    await waitFor(() => expect(onStoreOpen).toHaveBeenCalled())

    expect(onStoreOpen.mock.lastCall[0]).toBe(store)
  })
})

describe('iOS', () => {
  test('confirms a deletion without presenting a second Modal', async () => {
    const { user } = await renderApp({ presets: [{ kind: 'radio', name: 'IC-705' }] })
    await user.press(screen.getByRole('tab', { name: 'Settings' }))
    await pressButton(/^Radios and antennas/)
    await pressButton(/IC-705/)

    await pressButton('Delete')

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
  })
})
