import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { syncApi, useCountDuplicatesQuery } from '../../store/sync/syncApi.js'
import { Button, ButtonRow, Card, Text, useSnackbar } from '../../ui/index.js'
import { MutationDialog } from '../components/MutationDialog.jsx'

const ENDPOINT_BY_CHOICE = { merge: syncApi.endpoints.mergeDuplicates, keep: syncApi.endpoints.dismissDuplicates }

export function DuplicatesCard() {
  const { t } = useTranslation()
  const showSnackbar = useSnackbar()
  const { data: duplicateCount } = useCountDuplicatesQuery()
  const [choice, setChoice] = useState(null)

  function handleSuccess(mergedCount) {
    if (choice === 'merge') showSnackbar({ message: t('sync.duplicates.merged', { count: mergedCount }) })
    setChoice(null)
  }

  if (!duplicateCount) return null
  return (
    <Card title={t('sync.duplicates.title', { count: duplicateCount })}>
      <Text color="secondaryText">{t('sync.duplicates.message')}</Text>
      <ButtonRow>
        <Button variant="outlined" label={t('sync.duplicates.keep')} onPress={() => setChoice('keep')} />
        <Button icon="call-merge" label={t('sync.duplicates.merge')} onPress={() => setChoice('merge')} />
      </ButtonRow>
      {choice && (
        <MutationDialog
          endpoint={ENDPOINT_BY_CHOICE[choice]}
          title={t(`sync.duplicates.${choice}Title`)}
          message={t(`sync.duplicates.${choice}Message`)}
          confirmLabel={t(`sync.duplicates.${choice}`)}
          onSuccess={handleSuccess}
          onCancel={() => setChoice(null)}
        />
      )}
    </Card>
  )
}
