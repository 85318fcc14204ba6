import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { BottomSheet, Pill, Text, WrappingRow } from '../../ui/index.js'
import { getModeLabel } from '../components/qsoLabels.js'
import { FileRow } from './FileRow.jsx'

export function SkippedRowsSheet({ skippedRows, onDismiss }) {
  const { t } = useTranslation()
  return (
    <BottomSheet isFullHeight title={t('importing.report.skipped')} onDismiss={onDismiss}>
      <FlashList data={skippedRows} renderItem={({ item }) => <SkippedRow {...item} />} />
    </BottomSheet>
  )
}

function SkippedRow({ row, matchedId, matchedMode, hasDifferentMode }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <FileRow qso={row.qso} />
      <WrappingRow>
        <Text variant="label" color="secondaryText">
          {t('importing.line', { line: row.line })}
        </Text>
        <Pill label={t(matchedId ? 'importing.skipped.inLog' : 'importing.skipped.inFile')} />
        {hasDifferentMode && (
          <Pill
            tone="warning"
            label={t('importing.skipped.otherMode', { mode: getModeLabel({ mode: matchedMode }, t) })}
          />
        )}
      </WrappingRow>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  }
})
