import { Text as NativeText } from 'react-native'
import { useTheme } from 'react-native-paper'

/** `variant` is a key of the theme's `typography`, and `color` is a key of its `colors`. */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }) {
  const { typography, colors } = useTheme()
  const tokenStyle = { color: colors[color], textAlign: isCentered ? 'center' : undefined }
  return <NativeText {...textProps} style={[typography[variant], tokenStyle, style]} />
}
