import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { ListRow } from './ListRow.jsx'

/** A ListRow that is one switch: the whole row is the touch target. `isCard` gives it a Card's outline. */
export function SwitchRow({ value, onChange, isCard = false, ...rowProps }) {
  const styles = useStyles(createStyles)
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      style={isCard && styles.card}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  card: { paddingVertical: spacing.lg, borderRadius: radii.lg, borderWidth: 1, borderColor: colors.divider },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary }
})
