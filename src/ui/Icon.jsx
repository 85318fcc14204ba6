import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

/** The icon font's character, hidden from screen readers. Paper's own components draw their icons with it too. */
export function IconGlyph({ name, size, color }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} allowFontScaling={false} />
}

/** A Material Design icon. Without a `label` it is decoration, which screen readers skip. */
export function Icon({ name, size = 24, color = 'secondaryText', label }) {
  const { colors } = useTheme()
  const glyph = <IconGlyph name={name} size={size} color={colors[color]} />
  if (!label) return glyph
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  )
}
