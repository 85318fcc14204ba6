import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'
import { Icon, Text } from '../../../ui/index.js'

const DASH_INDEXES = [0, 1, 2, 3]

/** Two stations with `icon` on the path between them, above a `message` and the next action, which is the child. */
export function MapPlaceholder({ icon, message, children }) {
  const styles = useStyles(createStyles)
  const dashes = DASH_INDEXES.map((index) => <View key={index} style={styles.dash} />)
  return (
    <View style={[styles.placeholder, children && styles.withAction]}>
      <View style={styles.path}>
        <View style={[styles.station, styles.myStation]} />
        {dashes}
        <Icon name={icon} size={28} />
        {dashes}
        <View style={[styles.station, styles.theirStation]} />
      </View>
      <Text variant="caption" color="secondaryText" isCentered aria-live="polite">
        {message}
      </Text>
      {children}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  placeholder: { alignItems: 'center', padding: spacing.lg, backgroundColor: colors.surfaceVariant },
  withAction: { paddingBottom: spacing.xs },
  path: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.sm },
  dash: { width: spacing.sm, height: 2, borderRadius: radii.full, backgroundColor: colors.outline },
  station: { width: 18, height: 18, borderRadius: radii.full, borderWidth: 3, borderColor: colors.surface },
  myStation: { backgroundColor: colors.primary },
  theirStation: { backgroundColor: colors.tertiary }
})
