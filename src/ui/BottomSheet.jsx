import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles.js'
import { IconButton } from './IconButton.jsx'
import { ModalLayer } from './ModalLayer.jsx'
import { Text } from './Text.jsx'

/**
 * Visible while it is mounted. Its `children` do their own scrolling. It is as tall as its content, or with
 * `isFullHeight`, which a FlashList needs, nearly as tall as the screen.
 */
export function BottomSheet({ title, footer, isFullHeight = false, onDismiss, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer label={title} onDismiss={onDismiss} style={styles.layer}>
      <View style={[styles.sheet, isFullHeight && styles.fullHeightSheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  layer: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: sizes.headerHeight },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '100%',
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    // In the dark theme, the backdrop alone does not show the sheet's edge.
    boxShadow: `0 0 0 1px ${colors.divider}`,
    backgroundColor: colors.background,
    overflow: 'hidden'
  },
  fullHeightSheet: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider }
})
