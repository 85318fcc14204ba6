import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Keyboard } from 'react-native'

import { KeyboardInsetView } from './KeyboardInsetView.jsx'

const KEYBOARD_METRICS = { screenY: 500, height: 300 }

const emitKeyboardEvent = (eventName) =>
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_METRICS }))

function renderFullScreenView() {
  render(<KeyboardInsetView bottomInset={20} />)
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y: 0, height: 800 } } })
}

afterEach(() => jest.restoreAllMocks())

test('avoids a keyboard that opens', () => {
  renderFullScreenView()
  emitKeyboardEvent('keyboardWillShow')
  expect(screen.root).toHaveStyle({ paddingBottom: 280 })
})

test('avoids a keyboard that was open before it mounted', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true)
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS)
  renderFullScreenView()
  expect(screen.root).toHaveStyle({ paddingBottom: 280 })
})

test('removes its padding when the keyboard closes', () => {
  renderFullScreenView()
  emitKeyboardEvent('keyboardWillShow')
  emitKeyboardEvent('keyboardWillHide')
  expect(screen.root).toHaveStyle({ paddingBottom: 0 })
})
