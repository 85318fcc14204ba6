import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const styleCachesByTheme = new WeakMap()

/** Returns the style sheet that the module-level function `createStyles(theme)` describes, built once per theme. */
export function useStyles(createStyles) {
  const theme = useTheme()
  if (!styleCachesByTheme.has(theme)) styleCachesByTheme.set(theme, new WeakMap())
  const styleCache = styleCachesByTheme.get(theme)
  if (!styleCache.has(createStyles)) styleCache.set(createStyles, StyleSheet.create(createStyles(theme)))
  return styleCache.get(createStyles)
}
