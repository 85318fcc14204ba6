import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useCountQueuedCardsQuery } from '../store/qsl/qslApi.js'
import { useStyles } from '../styles/useStyles.js'
import { Icon, Text, Touchable } from '../ui/index.js'

const MAX_BADGE_COUNT = 999
const MAX_FONT_SCALE = 1.4

const ICON_BY_ROUTE_NAME = {
  Log: 'notebook-outline',
  Lookup: 'account-search-outline',
  Qsl: 'email-outline',
  Settings: 'cog-outline'
}

export function TabBar({ state, navigation }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { data: queuedCardCount = 0 } = useCountQueuedCardsQuery()

  function selectTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name)
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            badgeCount={route.name === 'Qsl' ? queuedCardCount : 0}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  )
}

function TabButton({ routeName, isSelected, badgeCount, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const label = t(`common.tabs.${routeName}`)
  const color = isSelected ? 'primary' : 'secondaryText'
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common.tabs.badge', { label, count: badgeCount }) : label}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={ICON_BY_ROUTE_NAME[routeName]} color={color} />
      </View>
      <Text variant={isSelected ? 'labelStrong' : 'label'} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="labelStrong" color="onError" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radii, sizes }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '52%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.error
  }
})
