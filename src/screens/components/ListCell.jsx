import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

/**
 * A FlashList cell that passes a late layout event to its current `onLayout`, and drops it after unmounting.
 * FlashList throws if the event carries the index of a row that has since been removed.
 */
export function ListCell({ onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null)

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = null
    }
  }, [onLayout])

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />
}
