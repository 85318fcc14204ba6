import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useRefreshStationMutation } from '../../store/lookup/lookupApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Button, Notice, Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

export function RefreshRow({ baseCallsign, fetchedAt }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const [refreshStation, { isLoading, isError }] = useRefreshStationMutation()
  return (
    <View>
      <View style={styles.row}>
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {t('lookup.checkedAt', { dateTime: formatDateTime(fetchedAt) })}
        </Text>
        <Button
          variant="text"
          icon="refresh"
          label={t('lookup.refresh')}
          isLoading={isLoading}
          onPress={() => refreshStation(baseCallsign)}
        />
      </View>
      {isError && <Notice message={t('lookup.refreshFailed')} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  time: { flex: 1 }
})
