import { findArea, LOCATION_FIELDS_BY_SIDE, normalizeAreaCode } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { pickArea } from '../../../store/entry/formStore.js'
import { ASCII_INPUT_PROPS, IconButton } from '../../../ui/index.js'
import { FieldRow } from '../fields/FieldRow.jsx'
import { FormField, NUMBER_AND_LETTER_INPUT_PROPS } from '../fields/FormField.jsx'
import { useFieldValue, useFormDispatch, useFormSelector } from '../hooks/formHooks.js'
import { AreaPicker } from './AreaPicker.jsx'

/** Returns the `hint` that names a typed area code, or the `warning` for one that is not in the current list. */
function useAreaNote(fieldName) {
  const { t, i18n } = useTranslation()
  const areaCode = normalizeAreaCode(useFieldValue(fieldName))
  const isActive = useFormSelector((state) => state.activeFieldName === fieldName)
  if (areaCode === '') return {}
  const area = findArea(areaCode)
  if (!area) return { warning: !isActive && t('entry.area.unknown') }
  const name = i18n.language === 'ja' ? area.name : area.romajiName
  if (area.isDeleted) return { warning: t('entry.area.deleted', { name }) }
  return { hint: isActive && name }
}

function AreaCodeField({ side }) {
  const { t } = useTranslation()
  const dispatch = useFormDispatch()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const fieldName = LOCATION_FIELDS_BY_SIDE[side].areaCode
  const label = t(`entry.fields.${fieldName}`)
  const noteProps = useAreaNote(fieldName)

  function selectArea({ areaCode, address }) {
    setIsPickerOpen(false)
    dispatch(pickArea({ side, areaCode, address }))
  }

  return (
    <>
      <FormField
        {...NUMBER_AND_LETTER_INPUT_PROPS}
        {...noteProps}
        fieldName={fieldName}
        label={label}
        accessory={
          <IconButton icon="magnify" label={t(`entry.area.open.${side}`)} onPress={() => setIsPickerOpen(true)} />
        }
      />
      {isPickerOpen && <AreaPicker title={label} onSelect={selectArea} onDismiss={() => setIsPickerOpen(false)} />}
    </>
  )
}

/** The QTH, area code and grid of `side`: `their` or `my`. */
export function LocationFields({ side }) {
  const { t } = useTranslation()
  const { qth, grid } = LOCATION_FIELDS_BY_SIDE[side]
  return (
    <>
      <FormField fieldName={qth} label={t(`entry.fields.${qth}`)} autoComplete="off" />
      <FieldRow widths={[152, 100]}>
        <AreaCodeField side={side} />
        <FormField {...ASCII_INPUT_PROPS} fieldName={grid} label={t(`entry.fields.${grid}`)} textVariant="mono" />
      </FieldRow>
    </>
  )
}
