import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isEnabled, onPress) {
  const isFocused = useIsFocused()
  const notifyPress = useEffectEvent(onPress)

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyPress()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled, isFocused])
}
