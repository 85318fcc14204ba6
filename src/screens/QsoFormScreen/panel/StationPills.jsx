import { normalizeAreaCode } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { useFindNewAwardKindsQuery } from '../../../store/awards/awardApi.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Pill, WrappingRow } from '../../../ui/index.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useBand, useEditedQso, useFieldValue } from '../hooks/formHooks.js'

function CardPills({ history: { hasQueuedCard, hasSentCard, hasReceivedCard } }) {
  const { t } = useTranslation()
  if (!hasQueuedCard && !hasSentCard && !hasReceivedCard) return <Pill label={t('common.qslStatuses.none')} />
  return (
    <>
      {hasQueuedCard && !hasSentCard && <Pill label={t('common.qslStatuses.queued')} />}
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
  const labelValues = { count: history.qsoCount, date }
  if (!isNew) return <Pill label={t('entry.station.otherHistory', labelValues)} />
  return (
    <>
      <Pill label={t('entry.station.history', labelValues)} />
      <CardPills history={history} />
      {history.isWorkedToday && <Pill tone="warning" label={t('entry.station.workedToday')} />}
      {history.isNewOnBand && <Pill tone="success" label={t('entry.station.newOnBand', { band: formatBand(band) })} />}
    </>
  )
}

function AwardPills({ callsign }) {
  const { t } = useTranslation()
  const theirAreaCode = normalizeAreaCode(useFieldValue('theirAreaCode'))
  const { data: kinds = [] } = useFindNewAwardKindsQuery({ callsign, theirAreaCode })
  return kinds.map((kind) => <Pill key={kind} tone="success" label={t(`entry.station.newAwardKinds.${kind}`)} />)
}

export function StationPills({ callsign, historyQuery }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const isNew = !useEditedQso()
  const { data: history, isError } = historyQuery
  return (
    <WrappingRow style={styles.row}>
      {isError && <Pill tone="error" label={t('common.readErrorTitle')} />}
      {!isError && history && <HistoryPills history={history} />}
      {!isError && isNew && <AwardPills callsign={callsign} />}
    </WrappingRow>
  )
}

const createStyles = ({ spacing }) => ({ row: { gap: spacing.xs } })
