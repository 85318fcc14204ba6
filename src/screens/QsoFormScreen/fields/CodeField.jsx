import { useEffect, useRef, useState } from 'react'

import { requestFocus, setFieldValue } from '../../../store/entry/formStore.js'
import { ASCII_INPUT_PROPS } from '../../../ui/index.js'
import { useEditedQso, useFieldState, useFormSelector, useFormStore } from '../hooks/formHooks.js'
import { FormField } from './FormField.jsx'
import { splitAtSpace } from './splitAtSpace.js'

/**
 * The callsign or a report: a large ASCII field that takes the digit row's keys and in which Space moves to
 * `nextFieldName`. Its error is left to the caller. The text is not normalized during typing, because a keyboard that
 * composes words drops or repeats characters when a controlled input differs from what it sent.
 */
export function CodeField({ fieldName, nextFieldName, ...fieldProps }) {
  const formStore = useFormStore()
  const [value, setValue] = useFieldState(fieldName)
  const isInvalid = useFormSelector((state) => fieldName in state.errorCodes)
  const focusColor = useEditedQso() ? 'primary' : 'tertiary'
  const [requestedSelection, setRequestedSelection] = useState(undefined)
  const typedTextRef = useRef(value)
  // Null stands for a caret at the end of the text.
  const selectionRef = useRef(null)

  useEffect(() => {
    if (value !== typedTextRef.current) selectionRef.current = null
  }, [value])

  // The selection is controlled for one render only; afterwards the keyboard moves the caret again.
  useEffect(() => {
    if (requestedSelection) setRequestedSelection(undefined)
  }, [requestedSelection])

  const getValue = (name) => formStore.getState().form.values[name]

  function handleChangeText(text) {
    const { fieldText, overflowText } = splitAtSpace(text, getValue(fieldName))
    typedTextRef.current = fieldText
    setValue(fieldText)
    if (overflowText === null) return
    if (overflowText.startsWith(getValue(nextFieldName))) {
      formStore.dispatch(setFieldValue({ fieldName: nextFieldName, value: overflowText }))
    }
    formStore.dispatch(requestFocus(nextFieldName))
  }

  function insertText(insertedText) {
    const text = getValue(fieldName)
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length }
    const caretIndex = start + insertedText.length
    selectionRef.current = end >= text.length ? null : { start: caretIndex, end: caretIndex }
    handleChangeText(text.slice(0, start) + insertedText + text.slice(end))
    setRequestedSelection({ start: caretIndex, end: caretIndex })
    formStore.dispatch(requestFocus(fieldName))
  }

  function handleSelectionChange(event) {
    selectionRef.current = event.nativeEvent.selection
  }

  return (
    <FormField
      {...ASCII_INPUT_PROPS}
      fieldName={fieldName}
      textVariant="monoLarge"
      focusColor={focusColor}
      error={undefined}
      isInvalid={isInvalid}
      selection={requestedSelection}
      insertText={insertText}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      {...fieldProps}
    />
  )
}
