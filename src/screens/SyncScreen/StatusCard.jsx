import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { runSync } from '../../store/sync/runSync.js'
import { selectSyncRun } from '../../store/sync/syncSlice.js'
import { Button, Card, Notice, ProgressBar, Text, ValueGrid } from '../../ui/index.js'
import { getSyncErrorMessage } from '../components/syncLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { useSyncCondition } from './useSyncCondition.js'

const APPEARANCE_BY_CONDITION = {
  off: { icon: 'cloud-off-outline', tone: 'neutral' },
  expired: { icon: 'account-alert-outline', tone: 'warning' },
  offline: { icon: 'wifi-off', tone: 'neutral' },
  running: { icon: 'cloud-sync-outline', tone: 'primary' },
  failed: { icon: 'cloud-alert-outline', tone: 'error' },
  waiting: { icon: 'cloud-upload-outline', tone: 'primary' },
  incomplete: { icon: 'cloud-alert-outline', tone: 'warning' },
  synced: { icon: 'cloud-check-outline', tone: 'success' }
}

export function StatusCard({ status, onSignIn }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDateTime, formatNumber } = useFormatters()
  const { progress, error } = useSelector(selectSyncRun)
  const condition = useSyncCondition(status)

  const isPushing = progress?.phase === 'push'
  const progressLabel = progress && t(`sync.progress.${progress.phase}`, progress)
  // The stored count is refetched only occasionally during a large push.
  const pendingCount = isPushing ? progress.totalCount - progress.recordCount : status.pendingCount
  const lastSyncLabel = status.lastSyncedAt ? formatDateTime(status.lastSyncedAt) : t('sync.neverSynced')

  return (
    <Card>
      <Notice
        {...APPEARANCE_BY_CONDITION[condition]}
        title={t(`sync.status.${condition}.title`)}
        message={t(`sync.status.${condition}.message`, { reason: error && getSyncErrorMessage(error, t) })}
      />
      {isPushing && <ProgressBar label={progressLabel} fraction={progress.recordCount / progress.totalCount} />}
      {progress && <Text variant="captionStrong">{progressLabel}</Text>}
      <ValueGrid
        items={[
          { label: t('sync.lastSync'), value: lastSyncLabel, isWide: true },
          { label: t('sync.waitingChanges'), value: formatNumber(pendingCount), isWide: true }
        ]}
      />
      {condition === 'expired' ? (
        <Button icon="login" label={t('sync.signInAgain')} onPress={onSignIn} />
      ) : (
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={condition === 'running'}
          isDisabled={condition === 'off' || condition === 'offline'}
          onPress={() => dispatch(runSync())}
        />
      )}
    </Card>
  )
}
