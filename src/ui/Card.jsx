import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { Text } from './Text.jsx'

/** `accessory` is an element at the end of the title's line, such as a Pill. */
export function Card({ title, accessory, style, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" color="primary" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden'
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm
  },
  title: { flexShrink: 1 }
})
