import { IconButton } from './IconButton.jsx'
import { ASCII_INPUT_PROPS, TextField } from './TextField.jsx'

/** A TextField for digits that ends in the button of a picker. `pickerButton` is `{ icon, label, onPress }`. */
export function PickerField({ pickerButton, ...fieldProps }) {
  return (
    <TextField
      {...ASCII_INPUT_PROPS}
      keyboardType="number-pad"
      textVariant="mono"
      accessory={<IconButton {...pickerButton} />}
      {...fieldProps}
    />
  )
}
