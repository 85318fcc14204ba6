import { useImperativeHandle, useRef, useState } from 'react'
import { Platform, Pressable, TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles.js'
import { capitalizeTypedText } from './capitalizeTypedText.js'
import { Text } from './Text.jsx'

/** TextInput props for callsigns and other codes: an ASCII keyboard without suggestions, autofill or conversion. */
export const ASCII_INPUT_PROPS = {
  keyboardType: Platform.select({ android: 'visible-password', default: 'ascii-capable' }),
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none'
}

/**
 * The app's one text input: an outlined box with a permanent `label`, and its `error`, `warning` or `hint` below.
 * `isInvalid` marks the box for a caller that shows the error itself.
 * `accessory` is an element at the end of the box. `ref` and any other prop go to the TextInput.
 */
export function TextField({
  ref,
  label,
  error,
  isInvalid = Boolean(error),
  warning,
  hint,
  accessory,
  textVariant = 'body',
  focusColor = 'primary',
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles(createStyles)
  const { colors, typography, dark } = useTheme()
  const inputRef = useRef(null)
  const [isFocused, setIsFocused] = useState(false)
  useImperativeHandle(ref, () => inputRef.current)

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  const note = error || warning || hint
  const noteColor = (error && 'error') || (warning && 'warning') || 'secondaryText'
  const borderColor = colors[(isInvalid && 'error') || (isFocused && focusColor) || 'outline']
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...fontStyle } = typography[textVariant]
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, (isFocused || isInvalid) && styles.emphasizedBox, { borderColor }]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.content} onPress={() => inputRef.current.focus()}>
          <Text aria-hidden variant="label" color={isInvalid ? 'error' : 'secondaryText'} numberOfLines={1}>
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={note || undefined}
            keyboardAppearance={dark ? 'dark' : 'light'}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors[focusColor]}
            {...inputProps}
            style={[styles.input, fontStyle, inputProps.multiline && styles.multilineInput]}
            onChangeText={(text) => onChangeText(capitalizeTypedText(text, inputProps))}
            onFocus={handleFocus}
            onBlur={handleBlur}
          />
        </Pressable>
        {accessory}
      </View>
      {Boolean(note) && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={noteColor} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  field: { gap: spacing.xs },
  // The padding compensates for the thicker border of `emphasizedBox`, so that the text does not move on focus.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surface
  },
  emphasizedBox: { padding: 0, borderWidth: 2 },
  content: { flex: 1, paddingHorizontal: 10, paddingVertical: 6 },
  input: { minHeight: 26, padding: 0, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  multilineInput: { minHeight: 72, textAlignVertical: 'top' },
  note: { paddingHorizontal: spacing.xs }
})
