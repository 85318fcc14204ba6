import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { TONES } from '../styles/colors.js'
import { useStyles } from '../styles/useStyles.js'
import { Text } from './Text.jsx'

/** A short status label. `tone` is a key of `TONES`. */
export function Pill({ label, tone = 'neutral' }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <View style={[styles.pill, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="labelStrong" color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing, radii }) => ({
  pill: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.sm }
})
