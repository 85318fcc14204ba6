import { createContext, useContext, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { requestFocus, setActiveField, showFieldError } from '../../../store/entry/formStore.js'
import { ASCII_INPUT_PROPS, TextField } from '../../../ui/index.js'
import { useFieldState, useFormDispatch, useFormSelector } from '../hooks/formHooks.js'
import { ActivateInputContext } from '../hooks/useActiveInput.js'

/** Provides the action of the Return key. */
export const SubmitContext = createContext(null)

// The decimal pad of iOS has no minus sign and no Return key, and in some regions a comma instead of the point.
export const DECIMAL_INPUT_PROPS = {
  ...ASCII_INPUT_PROPS,
  keyboardType: Platform.select({ android: 'numeric', default: 'numbers-and-punctuation' }),
  textVariant: 'mono'
}

/** For a code that starts with digits and may end in a letter. */
export const NUMBER_AND_LETTER_INPUT_PROPS = {
  ...ASCII_INPUT_PROPS,
  keyboardType: Platform.select({ android: ASCII_INPUT_PROPS.keyboardType, default: 'numbers-and-punctuation' }),
  textVariant: 'mono'
}

/** Returns the message of the error that `fieldName` shows, or undefined. */
export function useFieldError(fieldName) {
  const { t } = useTranslation()
  const errorCode = useFormSelector((state) => state.errorCodes[fieldName])
  return errorCode && t([`entry.validation.${errorCode}`, `common.validation.${errorCode}`])
}

/**
 * Binds `component`, a TextField or a wrapper of one, to `fieldName` of the form store. Other props go to it.
 * Return submits the form, or moves to `returnFieldName` if that is given.
 * `insertText` receives the keys of the digit row while the field is active.
 */
export function FormField({ fieldName, component: Field = TextField, returnFieldName, insertText, ...fieldProps }) {
  const dispatch = useFormDispatch()
  const activateInput = useContext(ActivateInputContext)
  const submitForm = useContext(SubmitContext)
  const [value, setValue] = useFieldState(fieldName)
  const error = useFieldError(fieldName)
  const isFocusRequested = useFormSelector((state) => state.focusRequest === fieldName)
  const inputRef = useRef(null)

  useEffect(() => {
    if (!isFocusRequested) return
    dispatch(requestFocus(null))
    inputRef.current.focus()
    // An input that already has the focus emits no event, but may have been scrolled out of view.
    activateInput({ fieldName, inputRef, insertText })
  }, [isFocusRequested, fieldName, dispatch, activateInput, insertText])

  function handleFocus() {
    dispatch(setActiveField(fieldName))
    activateInput({ fieldName, inputRef, insertText })
  }

  const returnKeyProps = {
    returnKeyType: returnFieldName ? 'next' : 'done',
    blurOnSubmit: false,
    onSubmitEditing: returnFieldName ? () => dispatch(requestFocus(returnFieldName)) : submitForm
  }
  return (
    <Field
      ref={inputRef}
      value={value}
      error={error}
      onChangeText={setValue}
      onFocus={handleFocus}
      onBlur={() => value !== '' && dispatch(showFieldError(fieldName))}
      {...(!fieldProps.multiline && returnKeyProps)}
      {...fieldProps}
    />
  )
}
