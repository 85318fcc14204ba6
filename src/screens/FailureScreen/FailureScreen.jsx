import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles/useStyles.js'
import { Button, EmptyState, Text } from '../../ui/index.js'

/** Replaces the whole app after a failure. It needs neither the store nor the navigator. `detail` is for support. */
export function FailureScreen({ titleKey, messageKey, detail, onRetry }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Text variant="title" color="onHeader" style={styles.title}>
          {t('common.appName')}
        </Text>
      </View>
      <EmptyState icon="alert-circle-outline" tone="error" title={t(titleKey)} message={t(messageKey)}>
        <Button label={t('common.retry')} onPress={onRetry} />
        <Text selectable variant="monoSmall" color="secondaryText" isCentered style={styles.detail}>
          {detail}
        </Text>
      </EmptyState>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  detail: { marginTop: spacing.lg }
})
