import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { ProgressBar, Text } from '../../ui/index.js'

/** A title with the result of `countStatuses`, as numbers and as a bar. */
export function ProgressSummary({ title, counts }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { confirmed, total } = counts
  const worked = confirmed + counts.worked
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="monoStrong">
          {confirmed}
          <Text variant="monoSmall" color="secondaryText">{` / ${total}`}</Text>
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={title} fraction={confirmed / total} secondaryFraction={worked / total} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t('awards.summary', { confirmed, worked })}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  summary: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 }
})
