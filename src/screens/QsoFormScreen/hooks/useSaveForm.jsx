import { validateForm } from '@yamabiko/core'
import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { entryApi } from '../../../store/entry/entryApi.js'
import { showErrors } from '../../../store/entry/formStore.js'
import { geocodeQso } from '../../../store/geo/geocodeActions.js'
import { ConfirmDialog } from '../../../ui/index.js'
import { getModeLabel } from '../../components/qsoLabels.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useWrite } from '../../hooks/useWrite.js'
import { useFormStore } from './formHooks.js'

function hasNewQth(qso, editedQso) {
  return qso.theirQth !== editedQso?.theirQth || qso.myQth !== editedQso?.myQth
}

/**
 * Returns `saveForm`, which validates the form, asks about a duplicate and writes the contact. It resolves to the
 * stored `{ qso, form }`, or to null if nothing was stored, as for a call while another is running.
 * The caller renders `duplicateDialog` and `errorMessage`.
 */
export function useSaveForm() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formStore = useFormStore()
  const { formatDateTime, formatBand } = useFormatters()
  const [writeForm, { errorMessage }] = useWrite(entryApi.endpoints.saveForm, { hasInlineError: true })
  const [duplicatePrompt, setDuplicatePrompt] = useState(null)
  const isSavingRef = useRef(false)

  const writeUnlessDeclined = useCallback(
    async (request) => {
      const { data } = await writeForm(request)
      if (!data?.duplicateQso) return data?.qso
      const isConfirmed = await new Promise((resolve) => setDuplicatePrompt({ qso: data.duplicateQso, resolve }))
      setDuplicatePrompt(null)
      return isConfirmed ? (await writeForm({ ...request, allowsDuplicate: true })).data?.qso : null
    },
    [writeForm]
  )

  const saveForm = useCallback(async () => {
    if (isSavingRef.current) return null
    const { form } = formStore.getState()
    const errorCodes = validateForm(form)
    if (Object.keys(errorCodes).length > 0) {
      formStore.dispatch(showErrors(errorCodes))
      return null
    }

    isSavingRef.current = true
    const qso = await writeUnlessDeclined({ form, nowMs: Date.now() })
    isSavingRef.current = false
    if (!qso) return null
    if (hasNewQth(qso, form.editedQso)) dispatch(geocodeQso(qso.id))
    return { qso, form }
  }, [dispatch, formStore, writeUnlessDeclined])

  function renderDuplicateDialog({ qso, resolve }) {
    const summary = joinSummary([
      formatDateTime(qso.datetimeUtc),
      qso.band && formatBand(qso.band),
      getModeLabel(qso, t)
    ])
    return (
      <ConfirmDialog
        title={t('entry.duplicate.title')}
        message={t('entry.duplicate.message', { callsign: qso.callsign, summary })}
        confirmLabel={t('entry.duplicate.confirm')}
        onConfirm={() => resolve(true)}
        onCancel={() => resolve(false)}
      />
    )
  }

  return { saveForm, errorMessage, duplicateDialog: duplicatePrompt && renderDuplicateDialog(duplicatePrompt) }
}
