import { isLicenseExpired } from '@yamabiko/core/lookup'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Button, Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { getLicenseTypeLabel } from './licenseLabels.js'

/** One of a station's several licences. With `onUseLocation`, a button passes the licence to it. */
export function LicenseRow({ license, onUseLocation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const isExpired = isLicenseExpired(license)
  return (
    <View style={styles.row}>
      <View accessible>
        <Text variant="captionStrong">{getLicenseTypeLabel(license, t)}</Text>
        <Text variant="caption">{joinSummary([license.address, license.areaCode])}</Text>
        {license.expiry && (
          <Text variant="caption" color={isExpired ? 'error' : 'secondaryText'}>
            {t(isExpired ? 'lookup.license.expiredOnDate' : 'lookup.license.validUntilDate', {
              date: formatDate(license.expiry)
            })}
          </Text>
        )}
      </View>
      {onUseLocation && license.address && (
        <Button variant="outlined" label={t('lookup.useLocation')} onPress={() => onUseLocation(license)} />
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider }
})
