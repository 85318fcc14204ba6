import { MAX_LINE_LENGTH } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { presetApi } from '../../store/presets/presetApi.js'
import { TextField } from '../../ui/index.js'
import { useWrite } from '../hooks/useWrite.js'
import { RecordDialog } from './RecordDialog.jsx'

/** Edits `preset`, or adds one if `preset` is only `{ kind }`. The optional `onSaved` receives the stored preset. */
export function PresetDialog({ preset, onSaved, onDismiss }) {
  const { t } = useTranslation()
  const { id, kind } = preset
  const [nameText, setNameText] = useState(preset.name ?? '')
  const [detailText, setDetailText] = useState(preset.detail ?? '')
  const [isValidated, setIsValidated] = useState(false)
  const saveEndpoint = id ? presetApi.endpoints.updatePreset : presetApi.endpoints.createPreset
  const [savePreset, saveState] = useWrite(saveEndpoint, { hasInlineError: true })
  const [deletePreset, deleteState] = useWrite(presetApi.endpoints.deletePreset, { hasInlineError: true })

  const name = nameText.trim()
  const detail = detailText.trim() || null
  const changes = {
    ...(name !== (preset.name ?? '') && { name }),
    ...(detail !== (preset.detail ?? null) && { detail })
  }

  async function handleSave() {
    setIsValidated(true)
    if (name === '') return
    const { isSaved, data } = await savePreset(id ? { id, changes } : { kind, name, detail })
    if (!isSaved) return
    onSaved?.(data)
    onDismiss()
  }

  async function handleDelete() {
    const { isSaved } = await deletePreset(id)
    if (isSaved) onDismiss()
  }

  return (
    <RecordDialog
      title={t(`settings.presets.${kind}.${id ? 'edit' : 'add'}`)}
      hasUnsavedInput={Object.keys(changes).length > 0}
      errorMessage={saveState.errorMessage ?? deleteState.errorMessage}
      deletion={
        id && {
          title: t('settings.presets.deleteTitle', { name: preset.name }),
          message: t('settings.presets.deleteMessage'),
          confirmLabel: t('common.delete'),
          onConfirm: handleDelete
        }
      }
      onSave={handleSave}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus={!id}
        autoCorrect={false}
        label={t('settings.presets.name')}
        maxLength={MAX_LINE_LENGTH}
        value={nameText}
        error={isValidated && name === '' && t('settings.presets.nameRequired')}
        hint={!id && t(`settings.presets.${kind}.example`)}
        onChangeText={setNameText}
        onSubmitEditing={handleSave}
      />
      <TextField
        label={t('settings.presets.detail')}
        maxLength={MAX_LINE_LENGTH}
        value={detailText}
        onChangeText={setDetailText}
        onSubmitEditing={handleSave}
      />
    </RecordDialog>
  )
}
