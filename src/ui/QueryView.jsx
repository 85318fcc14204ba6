import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles.js'
import { Button } from './Button.jsx'
import { EmptyState } from './EmptyState.jsx'

// Most reads finish within a frame, and a spinner shown for that long is a flicker.
const SPINNER_DELAY_MS = 200

function LoadingState() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View style={styles.loading}>
      {isSpinnerVisible && <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />}
    </View>
  )
}

/** Shows the loading or error state of the RTK Query result `query`, or else `children(query.data)`. */
export function QueryView({ query, children }) {
  const { t } = useTranslation()
  if (query.isError) {
    return (
      <EmptyState
        icon="database-alert-outline"
        tone="error"
        title={t('common.readErrorTitle')}
        message={t('common.readErrorMessage')}
      >
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    )
  }
  return query.data === undefined ? <LoadingState /> : children(query.data)
}

const createStyles = ({ spacing }) => ({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl }
})
