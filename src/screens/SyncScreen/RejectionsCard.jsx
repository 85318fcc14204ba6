import { useNavigation } from '@react-navigation/native'
import { OVERSIZED_RECORD_REASON } from '@yamabiko/core/sync'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { syncApi } from '../../store/sync/syncApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Button, Card, ListRow, MISSING_VALUE, Text } from '../../ui/index.js'
import { useWrite } from '../hooks/useWrite.js'

const ROUTE_BY_LIST_NAME = { qsos: 'QsoDetail', presets: 'Presets', blacklistEntries: 'Blacklist' }

export function RejectionsCard({ status: { rejectedCount, rejections } }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [retryRejectedRecords] = useWrite(syncApi.endpoints.retryRejectedRecords)
  const unlistedCount = rejectedCount - rejections.length

  /** A `reason` is `<field name>: <English message>`. */
  function describeReason(reason) {
    if (reason === OVERSIZED_RECORD_REASON) return t('sync.rejected.tooLarge')
    const [fieldName] = reason.split(':')
    const fieldLabel = t(`importing.fields.${fieldName}`, { defaultValue: fieldName })
    return t('sync.rejected.invalid', { fieldLabel })
  }

  return (
    <Card title={t('sync.rejected.title', { count: rejectedCount })}>
      <Text color="secondaryText">{t('sync.rejected.message')}</Text>
      <View style={styles.rows}>
        {rejections.map(({ listName, id, title, reason }) => (
          <ListRow
            key={id}
            title={title ?? MISSING_VALUE}
            titleVariant={listName === 'presets' ? 'bodyStrong' : 'monoStrong'}
            description={joinSummary([t(`sync.rejected.${listName}`), describeReason(reason)])}
            onPress={() => navigation.navigate(ROUTE_BY_LIST_NAME[listName], listName === 'qsos' ? { qsoId: id } : {})}
          />
        ))}
      </View>
      {unlistedCount > 0 && <Text color="secondaryText">{t('sync.rejected.more', { count: unlistedCount })}</Text>}
      <Button variant="outlined" label={t('sync.rejected.retry')} onPress={() => retryRejectedRecords()} />
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  rows: { marginHorizontal: -spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider }
})
