import { CSV_COLUMN_FIELDS } from '@yamabiko/core/formats'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Button, Card, SelectChip, Text } from '../../ui/index.js'

const MAX_COLLAPSED_COLUMN_COUNT = 12

/** Assigns the columns of a generic CSV to fields. Until it is expanded, it lists only unrecognized columns. */
export function ColumnsCard({ table: { columns, missingFields }, readOptions, onChangeOptions }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(missingFields.length > 0)
  const unrecognizedColumns = columns.filter((column) => !column.isRecognized)
  const visibleColumns = isExpanded ? columns : unrecognizedColumns.slice(0, MAX_COLLAPSED_COLUMN_COUNT)
  const unassignedCount = columns.filter((column) => column.field === null).length
  const fieldOptions = [null, ...CSV_COLUMN_FIELDS].map((value) => ({
    value,
    label: t(`importing.fields.${value ?? 'none'}`)
  }))

  /** Only remarks can come from several columns. Any other field is taken from the column that had it. */
  function assignColumn(index, field) {
    const previousColumn = field !== 'remarks' && columns.find((column) => column.field === field)
    const releasedFields = previousColumn ? { [previousColumn.index]: null } : {}
    onChangeOptions({ columnFields: { ...readOptions.columnFields, ...releasedFields, [index]: field } })
  }

  return (
    <Card title={t('importing.columns.title')}>
      <Text variant="caption" color="secondaryText">
        {unassignedCount > 0
          ? t('importing.columns.unassigned', { count: unassignedCount })
          : t('importing.columns.allAssigned')}
      </Text>
      {visibleColumns.map(({ index, header, sample, field }) => {
        const name = header || t('importing.columns.unnamed', { number: index + 1 })
        return (
          <View key={index} style={styles.row}>
            <View accessible style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {sample}
              </Text>
            </View>
            <View style={styles.choice}>
              <SelectChip
                label={name}
                options={fieldOptions}
                value={field}
                onChange={(nextField) => assignColumn(index, nextField)}
              />
            </View>
          </View>
        )
      })}
      {visibleColumns.length < columns.length && (
        <Button variant="outlined" label={t('importing.columns.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  choice: { maxWidth: '60%' }
})
