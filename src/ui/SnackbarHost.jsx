import { useContext, useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles.js'
import { KeyboardInsetView } from './KeyboardInsetView.jsx'
import { SnackbarStateContext, useSnackbar } from './SnackbarProvider.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const MESSAGE_DURATION_MS = 5000
const ACTION_DURATION_MS = 10_000

/** Draws the snackbar above the tab bar, a screen's footer or the keyboard. */
export function SnackbarHost() {
  const styles = useStyles(createStyles)
  const { sizes } = useTheme()
  const insets = useSafeAreaInsets()
  const { snackbar, setHeight } = useContext(SnackbarStateContext)
  const showSnackbar = useSnackbar()

  useEffect(() => {
    if (!snackbar) return undefined
    AccessibilityInfo.announceForAccessibility(snackbar.message)
    const timer = setTimeout(() => showSnackbar(null), snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [snackbar, showSnackbar])

  function runAction() {
    showSnackbar(null)
    snackbar.action.onPress()
  }

  const offsetStyle = { marginBottom: insets.bottom + sizes.bottomBarHeight }
  return (
    <KeyboardInsetView style={[StyleSheet.absoluteFill, styles.overlay]}>
      {snackbar && (
        <View
          key={snackbar.key}
          role="status"
          style={[styles.snackbar, offsetStyle]}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          <Text color="inverseOnSurface" style={styles.message}>
            {snackbar.message}
          </Text>
          {snackbar.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="bodyStrong" color="inversePrimary">
                {snackbar.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </KeyboardInsetView>
  )
}

const createStyles = ({ colors, spacing, radii, sizes }) => ({
  overlay: {
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none'
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.md,
    backgroundColor: colors.inverseSurface
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md
  }
})
