import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Button, EmptyState, ProgressBar, Text } from '../../ui/index.js'

/**
 * Covers `children` with the `progress` of `useTask`. They stay mounted, so they keep their scroll position.
 * A task's `title` and `message` are translated under `keyPrefix` and the task's name.
 */
export function TaskView({ icon, keyPrefix, progress, onCancel, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const getText = (key) => t(`${keyPrefix}.${progress.name}.${key}`)
  return (
    <>
      <View aria-hidden={progress !== null} style={[styles.content, progress && styles.covered]}>
        {children}
      </View>
      {progress && (
        <View style={StyleSheet.absoluteFill}>
          <EmptyState icon={icon} title={getText('title')} message={getText('message')}>
            <ProgressBar label={getText('title')} fraction={progress.fraction} />
            <Text variant="mono" color="secondaryText" isCentered style={styles.percentage}>
              {`${Math.floor(progress.fraction * 100)}%`}
            </Text>
            <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
          </EmptyState>
        </View>
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  content: { flex: 1 },
  covered: { opacity: 0 },
  percentage: { marginTop: spacing.xs, marginBottom: spacing.lg }
})
