import { useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'

/** Returns the screen position of the keyboard's top edge, or null while the keyboard is closed. */
function useKeyboardTop() {
  const [metrics, setMetrics] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : null))

  useEffect(() => {
    function animateMetrics(event, nextMetrics) {
      Keyboard.scheduleLayoutAnimation(event)
      setMetrics(nextMetrics)
    }
    // Only iOS reports the keyboard before it moves.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => animateMetrics(event, event.endCoordinates)),
      Keyboard.addListener('keyboardWillHide', (event) => animateMetrics(event, null)),
      Keyboard.addListener('keyboardDidShow', (event) => setMetrics(event.endCoordinates)),
      Keyboard.addListener('keyboardDidHide', () => setMetrics(null))
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  // With Prefer Cross-Fade Transitions, iOS reports a closed keyboard at `screenY` 0.
  return metrics?.screenY > 0 ? metrics.screenY : null
}

/**
 * A View that pads its bottom by the height that the keyboard covers, less the `bottomInset` that its content already
 * keeps free. Its parent must start at the top of the screen. Unlike KeyboardAvoidingView, which waits for an event,
 * it also avoids a keyboard that was open before it mounted.
 */
export function KeyboardInsetView({ bottomInset = 0, style, children }) {
  const keyboardTop = useKeyboardTop()
  const [viewBottom, setViewBottom] = useState(0)
  const paddingBottom = keyboardTop === null ? 0 : Math.max(0, viewBottom - keyboardTop - bottomInset)
  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent: { layout } }) => setViewBottom(layout.y + layout.height)}
    >
      {children}
    </View>
  )
}
