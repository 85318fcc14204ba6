import { hasFormChanges, normalizeCallsign, pinFormTime } from '@yamabiko/core'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { completeDraft, createNextForm, discardDraft, selectDraft } from '../../store/entry/entrySlice.js'
import { replaceForm, requestFocus, setFieldValue } from '../../store/entry/formStore.js'
import { ConfirmDialog } from '../../ui/index.js'
import { FormLayout } from './FormLayout.jsx'
import { useFormStore } from './hooks/formHooks.js'
import { useDraft } from './hooks/useDraft.js'
import { useFormExit } from './hooks/useFormExit.js'
import { useSaveForm } from './hooks/useSaveForm.jsx'
import { SavedStatus, FormStatus } from './panel/SavedStatus.jsx'

/** Returns the characters typed after `savedText` while the contact was being written: they start the next callsign. */
function getTypeAhead(text, savedText) {
  return text.startsWith(savedText) ? text.slice(savedText.length) : ''
}

/** The form for a run of new contacts. `requestedCallsign` is the callsign that opened it, or ''. */
export function NewQsoForm({ presets, requestedCallsign }) {
  const { t } = useTranslation()
  const store = useStore()
  const formStore = useFormStore()
  const { saveForm, errorMessage, duplicateDialog } = useSaveForm()
  const [lastSaved, setLastSaved] = useState(null)
  const [resumedDraft, setResumedDraft] = useState(() => selectDraft(store.getState()))
  useDraft(presets)

  const startNextForm = useCallback(
    (values) => formStore.dispatch(replaceForm(createNextForm(store.getState(), { presets, values }))),
    [store, formStore, presets]
  )

  const saveContact = useCallback(async () => {
    const saved = await saveForm()
    if (!saved) return null
    const typeAhead = getTypeAhead(formStore.getState().form.values.callsign, saved.form.values.callsign)
    store.dispatch(completeDraft({ form: saved.form, nowMs: Date.now() }))
    startNextForm()
    formStore.dispatch(setFieldValue({ fieldName: 'callsign', value: typeAhead }))
    setLastSaved(saved)
    return saved
  }, [store, formStore, saveForm, startNextForm])

  const hasSaved = lastSaved !== null
  const saveAndContinue = useCallback(async () => {
    // The second tap of a double tap finds the next form untouched, and must not report its missing callsign.
    const isRepeatedTap = hasSaved && !hasFormChanges(formStore.getState().form)
    formStore.dispatch(requestFocus('callsign'))
    // The duplicate question may take the focus in between.
    if (!isRepeatedTap && (await saveContact())) formStore.dispatch(requestFocus('callsign'))
  }, [formStore, hasSaved, saveContact])

  const { saveAndClose, discardDialog } = useFormExit(saveContact, () => store.dispatch(discardDraft()))

  function reopenUndoneContact() {
    setLastSaved({ ...lastSaved, isUndone: true })
    if (hasFormChanges(formStore.getState().form)) return
    formStore.dispatch(replaceForm(pinFormTime(lastSaved.form, Date.parse(lastSaved.qso.datetimeUtc))))
  }

  function replaceDraft() {
    setResumedDraft(null)
    startNextForm({ callsign: requestedCallsign })
  }

  function renderStatus() {
    // Beside a failed write, the previous contact's confirmation would read as this one's.
    if (errorMessage) return null
    if (lastSaved) return <SavedStatus key={lastSaved.qso.id} {...lastSaved} onUndo={reopenUndoneContact} />
    return resumedDraft && <FormStatus icon="history" message={t('entry.draft.restored')} />
  }

  const draftCallsign = resumedDraft && normalizeCallsign(resumedDraft.form.values.callsign)
  return (
    <>
      <FormLayout
        title={t('entry.newTitle')}
        status={renderStatus()}
        errorMessage={errorMessage}
        onSave={saveAndClose}
        onSaveAndNext={saveAndContinue}
      />
      {duplicateDialog}
      {discardDialog}
      {resumedDraft && requestedCallsign !== '' && requestedCallsign !== draftCallsign && (
        <ConfirmDialog
          isDestructive
          title={t('entry.draft.conflictTitle')}
          message={t('entry.draft.conflictMessage', { callsign: requestedCallsign })}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={replaceDraft}
          onCancel={() => setResumedDraft(null)}
        />
      )}
    </>
  )
}
