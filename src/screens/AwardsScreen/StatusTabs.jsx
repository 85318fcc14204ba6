import { ENTITY_STATUSES } from '@yamabiko/core/awards'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Text, Touchable } from '../../ui/index.js'

/** The `counts` of an award as tabs. `value` is the selected status, or null for all. */
export function StatusTabs({ counts, value, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View role="tablist" style={styles.tabs}>
      {[null, ...ENTITY_STATUSES].map((status) => {
        const countKey = status ?? 'total'
        const isSelected = status === value
        const color = isSelected ? 'primary' : 'secondaryText'
        return (
          <Touchable
            key={countKey}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(status)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="monoStrong" color={color}>
              {counts[countKey]}
            </Text>
            <Text variant="labelStrong" color={color}>
              {t(`awards.statuses.${countKey}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '20%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent
  },
  selectedTab: { borderBottomColor: colors.primary }
})
