import { render, screen } from '@testing-library/react-native'

import { ListCell } from './ListCell.jsx'

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 64 } } }

test('passes a late layout event to the current handler', () => {
  const currentHandler = jest.fn()
  render(<ListCell onLayout={jest.fn()} />)
  const deliverEvent = screen.root.props.onLayout

  screen.rerender(<ListCell onLayout={currentHandler} />)
  deliverEvent(LAYOUT_EVENT)

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT)
})

test('drops a layout event that arrives after unmounting', () => {
  const handler = jest.fn()
  render(<ListCell onLayout={handler} />)
  const deliverEvent = screen.root.props.onLayout

  screen.unmount()
  deliverEvent(LAYOUT_EVENT)

  expect(handler).not.toHaveBeenCalled()
})
