import { countUnsentCards } from '@yamabiko/core/formats'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { Card, Notice, ScrollContent, SwitchRow, Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { ColumnsCard } from './ColumnsCard.jsx'
import { DateOptionsCard } from './DateOptionsCard.jsx'
import { describeFailure, FailedRowsSheet } from './FailedRowsSheet.jsx'
import { FileCard } from './FileCard.jsx'
import { FileRow } from './FileRow.jsx'

const PREVIEW_ROW_COUNT = 5

/** Tests whether the user has yet to assign a required column or to choose the order of day and month. */
export function isAwaitingAnswer({ table }, readOptions) {
  return table !== null && (table.missingFields.length > 0 || Boolean(table.dateQuestion && !readOptions.dateOrder))
}

export function ImportPreview({ preview, readOptions, queueUnsentCards, onChangeQueueUnsentCards, ...fileProps }) {
  const { t } = useTranslation()
  const { rows, failures, table, plan } = preview
  const unsentCardCount = useMemo(() => countUnsentCards(plan.newRows), [plan])
  const tableProps = { table, readOptions, onChangeOptions: fileProps.onChangeOptions }
  const isAnswered = !isAwaitingAnswer(preview, readOptions)

  return (
    <ScrollContent>
      <FileCard
        {...fileProps}
        description={joinSummary([
          t('importing.rowCount', { count: rows.length + failures.length }),
          plan.skippedRows.length > 0 && t('importing.duplicateCount', { count: plan.skippedRows.length })
        ])}
        choices={preview}
      />
      {table?.missingFields.map((field) => (
        <Notice
          key={field}
          title={t(`importing.columns.missing.${field}`)}
          message={t('importing.columns.assignBelow')}
        />
      ))}
      {table?.missingFields.length === 0 && <DateOptionsCard {...tableProps} />}
      {isAnswered && rows.length > 0 && <FirstRowsCard rows={rows.slice(0, PREVIEW_ROW_COUNT)} />}
      {isAnswered && failures.length > 0 && <FailureNotice failures={failures} />}
      {isAnswered && unsentCardCount > 0 && (
        <SwitchRow
          isCard
          title={t('importing.unsentCards.title')}
          description={t('importing.unsentCards.description', { count: unsentCardCount })}
          value={queueUnsentCards}
          onChange={onChangeQueueUnsentCards}
        />
      )}
      {table && <ColumnsCard {...tableProps} />}
    </ScrollContent>
  )
}

function FirstRowsCard({ rows }) {
  const { t } = useTranslation()
  const { timeZone } = useFormatters()
  return (
    <Card
      title={t('importing.firstRows', { count: rows.length })}
      accessory={
        <Text variant="caption" color="secondaryText">
          {timeZone}
        </Text>
      }
    >
      {rows.map((row, index) => (
        <FileRow key={index} qso={row.qso} />
      ))}
    </Card>
  )
}

function FailureNotice({ failures }) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [firstFailure] = failures
  return (
    <>
      <Notice
        title={t('importing.failures.title', { count: failures.length })}
        message={t(failures.length === 1 ? 'importing.failures.only' : 'importing.failures.first', {
          line: firstFailure.line,
          reason: describeFailure(firstFailure, t),
          otherCount: failures.length - 1
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FailedRowsSheet failures={failures} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  )
}
