import { getQslStatus } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useListQsosInfiniteQuery } from '../../store/qsos/qsoApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Card, ListRow } from '../../ui/index.js'
import { getModeLabel } from '../components/qsoLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'

const MAX_ROW_COUNT = 3

/** The latest contacts with `baseCallsign`, if there are any. A row calls `onNavigate(routeName, params)`. */
export function EarlierContactsCard({ baseCallsign, onNavigate }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatBand, formatDateTime, timeZone } = useFormatters()
  const qsos = useListQsosInfiniteQuery({ baseCallsign, timeZone }).currentData?.pages[0].rows ?? []

  if (qsos.length === 0) return null
  return (
    <Card title={t('lookup.contacts.title')}>
      <View style={styles.rows}>
        {qsos.slice(0, MAX_ROW_COUNT).map((qso) => (
          <ListRow
            key={qso.id}
            title={formatDateTime(qso.datetimeUtc)}
            titleVariant="body"
            description={joinSummary([
              qso.callsign !== baseCallsign && qso.callsign,
              qso.band && formatBand(qso.band),
              getModeLabel(qso, t),
              qso.name,
              t(`common.qslStatuses.${getQslStatus(qso)}`)
            ])}
            style={styles.row}
            onPress={() => onNavigate('QsoDetail', { qsoId: qso.id })}
          />
        ))}
        {qsos.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('lookup.contacts.showAll')}
            style={styles.row}
            onPress={() => onNavigate('StationHistory', { callsign: baseCallsign })}
          />
        )}
      </View>
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  rows: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  row: { borderTopWidth: 1, borderTopColor: colors.divider, borderBottomWidth: 0 }
})
