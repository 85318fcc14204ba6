import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles.js'
import { KeyboardInsetView } from './KeyboardInsetView.jsx'

/**
 * The dimmed layer under a dialog, sheet or menu. It confines screen readers, avoids the keyboard, and calls
 * `onDismiss` for Android's back button and for a tap outside the content. `style` positions the content, which
 * must keep clear of the bottom safe area.
 */
export function ModalLayer({ label, onDismiss, style, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const insetStyle = { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onPress={onDismiss}
      />
      <KeyboardInsetView bottomInset={insets.bottom} style={styles.layer}>
        <View style={[styles.layer, insetStyle, style]}>{children}</View>
      </KeyboardInsetView>
    </Modal>
  )
}

const createStyles = ({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' }
})
