import { useIsFocused, useNavigation } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query/react'
import { useTranslation } from 'react-i18next'

import { useGetExportCountsQuery, useGetLastExportFormatQuery } from '../../store/exporting/exportApi.js'
import { ListRow } from '../../ui/index.js'

export function ExportSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { data: lastFormat } = useGetLastExportFormatQuery()
  // The tab stays mounted, and counting again after each saved contact would delay the log's own refresh.
  const { data: counts } = useGetExportCountsQuery(isFocused && lastFormat ? lastFormat : skipToken)

  function describeExport() {
    if (!counts) return t('exporting.settingsRow.formats')
    if (counts.unexportedCount === 0) return t('exporting.settingsRow.upToDate')
    return t('exporting.settingsRow.unexported', { count: counts.unexportedCount })
  }

  return (
    <ListRow
      icon="tray-arrow-up"
      title={t('exporting.title')}
      description={describeExport()}
      onPress={() => navigation.navigate('Export')}
    />
  )
}
