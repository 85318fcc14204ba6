import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CARD_SEGMENTS } from '../../store/qsl/cardPages.js'
import { useCountQueuedCardsQuery } from '../../store/qsl/qslApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Text, Touchable } from '../../ui/index.js'

export function SegmentBar({ value, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { data: queuedCardCount } = useCountQueuedCardsQuery()

  function getLabel(segment) {
    const hasCount = segment === 'queued' && queuedCardCount > 0
    return hasCount ? t('qsl.queuedWithCount', { cardCount: queuedCardCount }) : t(`qsl.segments.${segment}`)
  }

  return (
    <View role="tablist" style={styles.bar}>
      {CARD_SEGMENTS.map((segment) => {
        const isSelected = segment === value
        return (
          <Touchable
            key={segment}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(segment)}
          >
            <Text
              isCentered
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'onHeader' : 'onHeaderMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {getLabel(segment)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  bar: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '29%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent
  },
  selectedSegment: { borderBottomColor: colors.headerIndicator }
})
