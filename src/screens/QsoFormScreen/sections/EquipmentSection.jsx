import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { useListPresetsQuery } from '../../../store/presets/presetApi.js'
import { useStyles } from '../../../styles/useStyles.js'
import { ChoiceChips, IconButton } from '../../../ui/index.js'
import { PresetDialog } from '../../components/PresetDialog.jsx'
import { DECIMAL_INPUT_PROPS, FormField } from '../fields/FormField.jsx'
import { useFieldState, useFieldValue } from '../hooks/formHooks.js'
import { FoldingSection } from './FoldingSection.jsx'

/** Returns the ChoiceChips props for the presets of `kind`, and the `selectedLabel`, which is null without a preset. */
function usePresetChoice(kind) {
  const { t } = useTranslation()
  const { data: presets = [] } = useListPresetsQuery()
  const [presetId, setPresetId] = useFieldState(`${kind}PresetId`)
  const options = presets.filter((preset) => preset.kind === kind).map(({ id, name }) => ({ value: id, label: name }))
  if (presetId && !options.some((option) => option.value === presetId)) {
    options.push({ value: presetId, label: t('common.deletedPreset') })
  }
  return {
    selectedLabel: options.find((option) => option.value === presetId)?.label ?? null,
    options: [{ value: null, label: t('entry.noPreset') }, ...options],
    value: presetId,
    onChange: setPresetId
  }
}

function PresetChoice({ kind, options, value, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <View style={styles.choice}>
      <View style={styles.chips}>
        <ChoiceChips label={t(`common.fields.${kind}`)} options={options} value={value} onChange={onChange} />
      </View>
      <IconButton
        icon="plus-circle-outline"
        color="primary"
        label={t(`settings.presets.${kind}.add`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PresetDialog
          preset={{ kind }}
          onSaved={(preset) => onChange(preset.id)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  )
}

export function EquipmentSection() {
  const { t } = useTranslation()
  const radioChoice = usePresetChoice('radio')
  const antennaChoice = usePresetChoice('antenna')
  const powerW = useFieldValue('powerW')
  const summary = joinSummary([radioChoice.selectedLabel, antennaChoice.selectedLabel, powerW && `${powerW} W`])
  return (
    <FoldingSection sectionName="equipment" summary={summary}>
      <PresetChoice kind="radio" {...radioChoice} />
      <PresetChoice kind="antenna" {...antennaChoice} />
      <FormField {...DECIMAL_INPUT_PROPS} fieldName="powerW" label={t('entry.fields.powerW')} />
    </FoldingSection>
  )
}

const createStyles = ({ spacing }) => ({
  choice: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -spacing.md, marginBottom: spacing.xs },
  chips: { flex: 1 }
})
