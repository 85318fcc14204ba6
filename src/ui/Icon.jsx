import { View } from 'react-native'
import { Icon as PaperIcon, useTheme } from 'react-native-paper'

/** A Material Design icon. Without a `label` it is decoration, which screen readers skip. */
export function Icon({ name, size = 24, color = 'secondaryText', label }) {
  const { colors } = useTheme()
  const glyph = (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={colors[color]} allowFontScaling={false} />
    </View>
  )
  if (!label) return glyph
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  )
}
