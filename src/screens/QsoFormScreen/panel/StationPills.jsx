import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles/useStyles.js'
import { Pill, WrappingRow } from '../../../ui/index.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useBand, useEditedQso } from '../hooks/formHooks.js'

function CardPills({ history: { hasQueuedCard, hasSentCard, hasReceivedCard } }) {
  const { t } = useTranslation()
  if (!hasQueuedCard && !hasSentCard && !hasReceivedCard) return <Pill label={t('common.qslStatuses.none')} />
  return (
    <>
      {hasQueuedCard && <Pill label={t('common.qslStatuses.queued')} />}
      {hasSentCard && <Pill label={t('common.qslStatuses.sent')} />}
      {hasReceivedCard && <Pill label={t('common.qslStatuses.received')} />}
    </>
  )
}

function HistoryPills({ history }) {
  const { t } = useTranslation()
  const { formatBand, formatShortDate, getDate } = useFormatters()
  const band = useBand()
  const isNew = !useEditedQso()
  if (history.qsoCount === 0) return <Pill label={t('entry.station.firstContact')} />

  const date = formatShortDate(getDate(history.lastDatetimeUtc))
  return (
    <>
      <Pill
        label={t(isNew ? 'entry.station.history' : 'entry.station.otherHistory', { count: history.qsoCount, date })}
      />
      {isNew && history.isWorkedToday && <Pill tone="warning" label={t('entry.station.workedToday')} />}
      {isNew && history.isNewOnBand && (
        <Pill tone="success" label={t('entry.station.newOnBand', { band: formatBand(band) })} />
      )}
      <CardPills history={history} />
    </>
  )
}

export function StationPills({ historyQuery }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { data: history, isError } = historyQuery
  return (
    <WrappingRow style={styles.row}>
      {isError && <Pill tone="error" label={t('common.readErrorTitle')} />}
      {!isError && history && <HistoryPills history={history} />}
    </WrappingRow>
  )
}

const createStyles = ({ spacing }) => ({ row: { gap: spacing.xs } })
