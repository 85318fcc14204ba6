import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles.js'
import { IconButton } from './IconButton.jsx'
import { KeyboardInsetView } from './KeyboardInsetView.jsx'
import { Text } from './Text.jsx'

const ICON_BY_LEADING_ACTION = { back: 'arrow-left', close: 'close' }

/**
 * The frame of every screen: header, content and optional `footer`, clear of the safe areas and the keyboard.
 * `leadingAction` is `back` or `close` and goes back unless `onLeadingAction` is given. `actions` are IconButtons at
 * the header's end, and `headerContent` continues the header below the title.
 */
export function Screen({ title, leadingAction, onLeadingAction, actions, headerContent, footer, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  // Below a tab, the tab bar covers the bottom inset.
  const bottomInset = navigation.getState().type === 'tab' ? 0 : insets.bottom
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <KeyboardInsetView bottomInset={bottomInset} style={styles.screen}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.column}>
          <View style={styles.titleRow}>
            {leadingAction && (
              <IconButton
                icon={ICON_BY_LEADING_ACTION[leadingAction]}
                label={t(`common.${leadingAction}`)}
                color="onHeader"
                onPress={onLeadingAction ?? (() => navigation.goBack())}
              />
            )}
            <View style={[styles.title, !leadingAction && styles.titleAtEdge]}>
              {title && (
                <Text role="heading" variant="title" color="onHeader" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
              )}
            </View>
            {actions}
          </View>
          {headerContent}
        </View>
      </View>
      <View style={[styles.body, sideInsets]}>
        <View style={[styles.body, styles.column]}>{children}</View>
      </View>
      <View style={[footer && styles.footer, sideInsets, { paddingBottom: bottomInset }]}>
        <View style={styles.column}>{footer}</View>
      </View>
    </KeyboardInsetView>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { backgroundColor: colors.header },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.xs
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  titleAtEdge: { paddingLeft: spacing.md },
  body: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider }
})
