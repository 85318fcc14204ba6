import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, Text, Touchable } from '../../ui/index.js'
import { ProgressSummary } from './ProgressSummary.jsx'

export function AwardRow({ award, progress: { counts, deletedCounts }, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const deletedCount = deletedCounts.confirmed + deletedCounts.worked
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <ProgressSummary title={t(`awards.names.${award}`)} counts={counts} />
        {deletedCount > 0 && (
          <Text variant="label" color="secondaryText">
            {t('awards.deletedSummary', { worked: deletedCount, confirmed: deletedCounts.confirmed })}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  )
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md
  },
  content: { flex: 1, gap: spacing.xs }
})
