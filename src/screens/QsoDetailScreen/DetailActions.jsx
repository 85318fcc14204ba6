import { useNavigation } from '@react-navigation/native'
import { getBaseCallsign } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFindBlacklistEntryQuery } from '../../store/blacklist/blacklistApi.js'
import { qsoApi } from '../../store/qsos/qsoApi.js'
import { ConfirmDialog, IconButton, OverflowMenu, useSnackbar } from '../../ui/index.js'
import { BlacklistEntryDialog } from '../components/BlacklistEntryDialog.jsx'
import { useFormatters } from '../hooks/useFormatters.js'
import { useWrite } from '../hooks/useWrite.js'

/** The header's Edit button and menu, with the dialogs that the menu opens. */
export function DetailActions({ qso }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { formatDateTime } = useFormatters()
  const [dialogName, setDialogName] = useState(null)
  const [setQsoDeleted] = useWrite(qsoApi.endpoints.setQsoDeleted)
  const { data: blacklistEntry } = useFindBlacklistEntryQuery(qso.callsign)

  const closeDialog = () => setDialogName(null)

  async function deleteQso() {
    // The dialog stays open during the write. A second tap on a QSL button behind it would restore the contact.
    const { isSaved } = await setQsoDeleted({ id: qso.id, deleted: true })
    closeDialog()
    if (!isSaved) return
    navigation.goBack()
    showSnackbar({
      message: t('detail.deleted', { callsign: qso.callsign }),
      action: { label: t('common.undo'), onPress: () => setQsoDeleted({ id: qso.id, deleted: false }) }
    })
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        color="onHeader"
        onPress={() => navigation.navigate('QsoForm', { qsoId: qso.id })}
      />
      <OverflowMenu
        items={[
          {
            icon: 'alert-octagon-outline',
            label: t(blacklistEntry ? 'common.editBlacklistEntry' : 'common.addToBlacklist'),
            onPress: () => setDialogName('blacklist')
          },
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setDialogName('delete')
          }
        ]}
      />
      {dialogName === 'blacklist' && (
        <BlacklistEntryDialog callsign={getBaseCallsign(qso.callsign)} onDismiss={closeDialog} />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('detail.deleteTitle')}
          message={t('detail.deleteMessage', { callsign: qso.callsign, dateTime: formatDateTime(qso.datetimeUtc) })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteQso}
          onCancel={closeDialog}
        />
      )}
    </>
  )
}
