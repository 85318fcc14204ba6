import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'

function getPercentage(fraction) {
  return Math.min(1, fraction || 0) * 100
}

/** `fraction` (0 to 1) is drawn solid. The optional, larger `secondaryFraction` is drawn lighter behind it. */
export function ProgressBar({ label, fraction, secondaryFraction = 0 }) {
  const styles = useStyles(createStyles)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercentage(fraction))}
      style={styles.track}
    >
      <View style={[styles.fill, styles.secondaryFill, { width: `${getPercentage(secondaryFraction)}%` }]} />
      <View style={[styles.fill, { width: `${getPercentage(fraction)}%` }]} />
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  track: { height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary },
  secondaryFill: { backgroundColor: colors.primaryMuted }
})
