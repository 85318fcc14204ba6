import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, Icon, IconHeading, ListRow, Notice, ScrollContent, Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { FailedRowsSheet } from './FailedRowsSheet.jsx'
import { SkippedRowsSheet } from './SkippedRowsSheet.jsx'

export function ImportReport({ file, report: { addedQsoIds, skippedRows, failures }, onAddSkippedRows }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [openList, setOpenList] = useState(null)
  const differentModeCount = useMemo(() => skippedRows.filter((row) => row.hasDifferentMode).length, [skippedRows])
  const hasAddedQsos = addedQsoIds.length > 0
  const closeList = () => setOpenList(null)

  return (
    <ScrollContent>
      <View role="status" aria-live="polite" style={styles.heading}>
        <IconHeading
          icon={hasAddedQsos ? 'check' : 'content-duplicate'}
          tone={hasAddedQsos ? 'success' : 'primary'}
          title={t(hasAddedQsos ? 'importing.report.title' : 'importing.report.nothingNew')}
          message={file.name}
        />
      </View>
      <Card style={styles.counts}>
        <CountRow icon="plus-circle-outline" label={t('importing.report.added')} count={addedQsoIds.length} />
        <CountRow
          icon="content-duplicate"
          label={t('importing.report.skipped')}
          count={skippedRows.length}
          onPress={() => setOpenList('skipped')}
        />
        <CountRow
          icon="alert-outline"
          label={t('importing.report.failed')}
          count={failures.length}
          onPress={() => setOpenList('failed')}
        />
      </Card>
      {differentModeCount > 0 && (
        <Notice
          tone="primary"
          title={t('importing.report.differentMode.title', { count: differentModeCount })}
          message={t('importing.report.differentMode.message')}
          action={{
            label: t('importing.report.differentMode.action', { count: differentModeCount }),
            onPress: onAddSkippedRows
          }}
        />
      )}
      {openList === 'skipped' && <SkippedRowsSheet skippedRows={skippedRows} onDismiss={closeList} />}
      {openList === 'failed' && <FailedRowsSheet failures={failures} onDismiss={closeList} />}
    </ScrollContent>
  )
}

function CountRow({ icon, label, count, onPress }) {
  const styles = useStyles(createStyles)
  const { formatNumber } = useFormatters()
  const hasList = Boolean(onPress) && count > 0
  return (
    <ListRow
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      icon={icon}
      title={label}
      onPress={hasList ? onPress : undefined}
      accessory={
        <View style={styles.count}>
          <Text variant="monoLarge" color={count > 0 ? 'text' : 'secondaryText'}>
            {formatNumber(count)}
          </Text>
          <View style={styles.chevron}>{hasList && <Icon name="chevron-right" />}</View>
        </View>
      }
    />
  )
}

const createStyles = ({ spacing }) => ({
  heading: { padding: spacing.md },
  counts: { gap: 0, padding: 0, borderBottomWidth: 0 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.sm },
  chevron: { width: spacing.xl }
})
