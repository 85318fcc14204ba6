import { isJapaneseCallsign } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, Text } from '../../ui/index.js'

/** One finding on a card. Without an `icon` it shows a spinner. */
export function StatusLine({ icon, iconColor, text, detail }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <View accessible aria-live="polite" style={styles.line}>
      <View style={styles.icon}>
        {icon ? <Icon name={icon} color={iconColor} /> : <ActivityIndicator aria-hidden color={colors.primary} />}
      </View>
      <View style={styles.texts}>
        <Text>{text}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
    </View>
  )
}

/** Explains why a source has given no answer about `callsign`. */
export function NoAnswerLine({ callsign, status }) {
  const { t } = useTranslation()
  if (status === 'loading') return <StatusLine text={t('lookup.status.loading')} />
  if (status === 'unavailable') return <StatusLine icon="cloud-off-outline" text={t('lookup.status.unavailable')} />
  if (status === 'disabled') return <StatusLine icon="minus-circle-outline" text={t('lookup.status.disabled')} />
  if (isJapaneseCallsign(callsign)) return <StatusLine icon="pencil-outline" text={t('lookup.status.incomplete')} />
  return <StatusLine icon="earth" text={t('lookup.status.foreign')} />
}

const createStyles = ({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.md },
  icon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 }
})
