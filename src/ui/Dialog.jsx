import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles.js'
import { ModalLayer } from './ModalLayer.jsx'
import { Text } from './Text.jsx'

/**
 * Visible while it is mounted. `actions` are its Buttons. With `hasUnsavedInput`, only those buttons close it,
 * so that a stray tap or the back button cannot discard typed text.
 */
export function Dialog({ title, actions, hasUnsavedInput = false, onDismiss, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()

  function handleDismiss() {
    if (!hasUnsavedInput) onDismiss()
  }

  return (
    <ModalLayer label={title} onDismiss={handleDismiss} style={styles.layer}>
      <View style={[styles.dialog, { marginBottom: insets.bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </ModalLayer>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  layer: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: spacing.xl,
    backgroundColor: colors.surfaceRaised
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.md }
})
