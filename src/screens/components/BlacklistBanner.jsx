import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { useFindBlacklistEntryQuery } from '../../store/blacklist/blacklistApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Icon, Text } from '../../ui/index.js'

/** The red banner with the stored reason. It renders nothing unless the normalized `callsign` is blacklisted. */
export function BlacklistBanner({ callsign }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { data: entry } = useFindBlacklistEntryQuery(callsign)
  const announcement = entry ? `${t('common.onBlacklist')} ${entry.reason}` : null

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement])

  if (!entry) return null
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="alert-octagon" color="onError" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onError">
          {t('common.onBlacklist')}
        </Text>
        {Boolean(entry.reason) && (
          <Text variant="caption" color="onError">
            {entry.reason}
          </Text>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.error
  },
  texts: { flex: 1 }
})
