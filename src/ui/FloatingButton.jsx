import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { Button } from './Button.jsx'
import { useSnackbarHeight } from './SnackbarProvider.jsx'

/** The bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 88

/** A screen's main action, above its content. It moves up while a snackbar shows. */
export function FloatingButton(buttonProps) {
  const styles = useStyles(createStyles)
  const offsetStyle = { marginBottom: useSnackbarHeight() }
  return (
    <View style={[styles.container, offsetStyle]}>
      <Button {...buttonProps} style={styles.button} />
    </View>
  )
}

const createStyles = ({ spacing, radii }) => ({
  container: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.lg,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)'
  },
  button: { minHeight: 56, paddingHorizontal: 20, borderRadius: radii.lg }
})
