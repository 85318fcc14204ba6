import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { BottomSheet, ListRow } from '../../ui/index.js'

export function describeFailure({ reason, value }, t) {
  return t(`importing.failures.reasons.${reason}`, { value })
}

export function FailedRowsSheet({ failures, onDismiss }) {
  const { t } = useTranslation()
  return (
    <BottomSheet isFullHeight title={t('importing.failures.sheetTitle')} onDismiss={onDismiss}>
      <FlashList
        data={failures}
        renderItem={({ item: failure }) => (
          <ListRow title={t('importing.line', { line: failure.line })} description={describeFailure(failure, t)} />
        )}
      />
    </BottomSheet>
  )
}
