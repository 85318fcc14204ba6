import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { accountApi } from '../../store/sync/accountApi.js'
import { Button, ButtonRow, Card, Text, useSnackbar } from '../../ui/index.js'
import { MutationDialog } from '../components/MutationDialog.jsx'

export function AccountCard({ status: { mode, email, pendingCount, rejectedCount } }) {
  const { t } = useTranslation()
  const showSnackbar = useSnackbar()
  // `signOut`, `delete` or null
  const [dialogName, setDialogName] = useState(null)

  const unsentCount = pendingCount + rejectedCount
  const propsByDialogName = {
    signOut: {
      endpoint: accountApi.endpoints.signOut,
      message:
        unsentCount > 0
          ? t('sync.account.signOut.waitingMessage', { count: unsentCount })
          : t('sync.account.signOut.message')
    },
    delete: {
      endpoint: accountApi.endpoints.deleteAccount,
      message: t('sync.account.delete.message', { email }),
      isDestructive: true
    }
  }

  function handleSuccess() {
    setDialogName(null)
    showSnackbar({ message: t(`sync.account.${dialogName}.done`) })
  }

  return (
    <Card title={t('sync.account.title')}>
      <Text selectable>{email}</Text>
      <ButtonRow>
        <Button variant="outlined" label={t('sync.account.signOut.action')} onPress={() => setDialogName('signOut')} />
        {mode !== 'expired' && (
          <Button
            variant="destructive"
            label={t('sync.account.delete.action')}
            onPress={() => setDialogName('delete')}
          />
        )}
      </ButtonRow>
      {dialogName && (
        <MutationDialog
          {...propsByDialogName[dialogName]}
          title={t(`sync.account.${dialogName}.title`)}
          confirmLabel={t(`sync.account.${dialogName}.action`)}
          onSuccess={handleSuccess}
          onCancel={() => setDialogName(null)}
        />
      )}
    </Card>
  )
}
