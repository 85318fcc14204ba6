import { Platform } from 'react-native'

/** Applies an input's `autoCapitalize="characters"`, which Android ignores for the `visible-password` keyboard. */
export function capitalizeTypedText(text, { autoCapitalize }) {
  return Platform.OS === 'android' && autoCapitalize === 'characters' ? text.toUpperCase() : text
}
