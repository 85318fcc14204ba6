import { useNavigation } from '@react-navigation/native'
import { HOUR_MS, MINUTE_MS } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useGetSyncStatusQuery } from '../../store/sync/syncApi.js'
import { ListRow, Pill } from '../../ui/index.js'
import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { useSyncCondition } from './useSyncCondition.js'

export function SyncSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDateTime } = useFormatters()
  const { data: status } = useGetSyncStatusQuery()
  const condition = useSyncCondition(status)
  const nowMs = useCurrentTimeMs(MINUTE_MS)

  function formatLastSyncTime() {
    const elapsedMs = nowMs - Date.parse(status.lastSyncedAt)
    if (elapsedMs >= HOUR_MS) return formatDateTime(status.lastSyncedAt)
    const minuteCount = Math.floor(elapsedMs / MINUTE_MS)
    return minuteCount > 0 ? t('sync.minutesAgo', { count: minuteCount }) : t('sync.justNow')
  }

  function describeStatus() {
    if (condition === 'synced') return t('sync.lastSynced', { time: formatLastSyncTime() })
    const isWaiting = status.mode === 'on' && status.pendingCount > 0
    return joinSummary([
      t(`sync.status.${condition}.title`),
      isWaiting && t('sync.waitingCount', { count: status.pendingCount })
    ])
  }

  const needsAttention = condition === 'expired' || condition === 'incomplete' || status?.hasDuplicates
  return (
    <ListRow
      icon={status?.mode === 'on' ? 'cloud-sync-outline' : 'cloud-off-outline'}
      title={t('sync.title')}
      description={status && describeStatus()}
      accessory={needsAttention ? <Pill tone="warning" label={t('sync.needsAttention')} /> : undefined}
      onPress={() => navigation.navigate('Sync')}
    />
  )
}
