import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { Text } from './Text.jsx'

/** The tinted strip above a group of rows in a long list, such as a day of the log. */
export function GroupHeader({ title, detail }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.header}>
      <Text role="heading" variant="captionStrong" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {detail}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.surfaceVariant
  },
  title: { flex: 1 }
})
