import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, Text, Touchable } from '../../ui/index.js'
import { ProgressSummary } from './ProgressSummary.jsx'

/** A prefecture or continent that unfolds to its entities. */
export function EntityGroupRow({ group: { code, title, counts, isExpanded }, onPress }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Text variant="monoStrong" color="primary">
        {code}
      </Text>
      <View style={styles.summary}>
        <ProgressSummary title={title} counts={counts} />
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  summary: { flex: 1 }
})
