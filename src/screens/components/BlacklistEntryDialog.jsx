import { MAX_LINE_LENGTH, normalizeCallsign, validateCallsign } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { blacklistApi, useFindBlacklistEntryQuery } from '../../store/blacklist/blacklistApi.js'
import { ASCII_INPUT_PROPS, TextField } from '../../ui/index.js'
import { useWrite } from '../hooks/useWrite.js'
import { RecordDialog } from './RecordDialog.jsx'

/** Adds `callsign` (or one that the user types) to the blacklist. For a listed callsign it edits that entry. */
export function BlacklistEntryDialog({ callsign: initialCallsign = '', onDismiss }) {
  const { t } = useTranslation()
  const [callsignText, setCallsignText] = useState(initialCallsign)
  const [typedReason, setTypedReason] = useState(null)
  const [isValidated, setIsValidated] = useState(false)
  const [saveEntry, saveState] = useWrite(blacklistApi.endpoints.saveBlacklistEntry, { hasInlineError: true })
  const [deleteEntry, deleteState] = useWrite(blacklistApi.endpoints.deleteBlacklistEntry, { hasInlineError: true })

  const callsign = normalizeCallsign(callsignText)
  const errorCode = validateCallsign(callsign)
  const { data: editedEntry, isLoading } = useFindBlacklistEntryQuery(initialCallsign)
  const { data: listedEntry } = useFindBlacklistEntryQuery(callsign)
  const reason = typedReason ?? (editedEntry ?? listedEntry)?.reason ?? ''

  async function handleSave() {
    setIsValidated(true)
    if (errorCode) return
    const { isSaved } = await saveEntry({ callsign, reason: reason.trim(), editedId: editedEntry?.id })
    if (isSaved) onDismiss()
  }

  async function handleDelete() {
    const { isSaved } = await deleteEntry(editedEntry.id)
    if (isSaved) onDismiss()
  }

  if (isLoading) return null
  return (
    <RecordDialog
      title={t(editedEntry ? 'common.editBlacklistEntry' : 'common.addToBlacklist')}
      hasUnsavedInput={callsignText !== initialCallsign || typedReason !== null}
      errorMessage={saveState.errorMessage ?? deleteState.errorMessage}
      deletion={
        editedEntry && {
          title: t('settings.blacklist.deleteTitle', { callsign: editedEntry.callsign }),
          message: t('settings.blacklist.deleteMessage'),
          confirmLabel: t('settings.blacklist.remove'),
          onConfirm: handleDelete
        }
      }
      onSave={handleSave}
      onDismiss={onDismiss}
    >
      <TextField
        {...ASCII_INPUT_PROPS}
        autoFocus={initialCallsign === ''}
        label={t('common.fields.callsign')}
        textVariant="monoStrong"
        value={callsignText}
        error={isValidated && errorCode && t(`common.validation.${errorCode}`)}
        hint={listedEntry && listedEntry.id !== editedEntry?.id && t('settings.blacklist.alreadyListed')}
        onChangeText={setCallsignText}
      />
      <TextField
        multiline
        autoFocus={initialCallsign !== '' && !editedEntry}
        label={t('settings.blacklist.reason')}
        maxLength={MAX_LINE_LENGTH}
        value={reason}
        onChangeText={setTypedReason}
      />
    </RecordDialog>
  )
}
