import { useTranslation } from 'react-i18next'

import { accountApi } from '../../store/sync/accountApi.js'
import { MutationDialog } from '../components/MutationDialog.jsx'

/** Asks before a log that was synced with one account is added to another. */
export function AccountSwitchDialog({ accountSwitch: { session, previousEmail }, onClose }) {
  const { t } = useTranslation()
  const [cancelAccountSwitch] = accountApi.endpoints.cancelAccountSwitch.useMutation()
  const { email } = session
  const wasAccountDeleted = previousEmail === null || previousEmail === email

  function handleCancel() {
    cancelAccountSwitch(session)
    onClose()
  }

  return (
    <MutationDialog
      endpoint={accountApi.endpoints.confirmAccountSwitch}
      argument={session}
      title={t('sync.accountSwitch.title')}
      message={t(`sync.accountSwitch.${wasAccountDeleted ? 'deletedMessage' : 'message'}`, { email, previousEmail })}
      confirmLabel={t('sync.accountSwitch.confirm')}
      cancelLabel={t('sync.accountSwitch.cancel')}
      onSuccess={onClose}
      onCancel={handleCancel}
    />
  )
}
