import { useTranslation } from 'react-i18next'

import { Card, EmptyState, Text } from '../../ui/index.js'

/** `isConfirmed` says that the share completed, so the contacts of `output` are marked as exported. */
export function ExportResult({ output: { qsoCount, fileNames }, isConfirmed }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={isConfirmed ? 'check' : 'file-send-outline'}
      tone={isConfirmed ? 'success' : 'primary'}
      title={isConfirmed ? t('exporting.done.title', { count: qsoCount }) : t('exporting.unconfirmed.title')}
      message={t(isConfirmed ? 'exporting.done.message' : 'exporting.unconfirmed.message')}
    >
      <Card>
        {fileNames.map((fileName) => (
          <Text key={fileName} variant="caption" isCentered>
            {fileName}
          </Text>
        ))}
      </Card>
    </EmptyState>
  )
}
