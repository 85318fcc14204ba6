import { useRef } from 'react'
import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'
import { Chip } from '../../../ui/index.js'

// The distance from the row's start at which the selected chip first appears, so that its neighbours show too.
const SELECTED_CHIP_OFFSET = 160

/** One row of chips that scrolls sideways to the panel's edges, which keeps the panel short above the keyboard. */
export function ChipScroller(scrollViewProps) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  )
}

/** A single choice among `options` (`{ value, label }`) in a ChipScroller. */
export function ScrollingChoice({ label, options, value, onChange }) {
  const scrollViewRef = useRef(null)

  function scrollToChip({ x }) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_CHIP_OFFSET), animated: false })
  }

  return (
    <ChipScroller ref={scrollViewRef} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            isSelected={isSelected}
            onLayout={(event) => isSelected && scrollToChip(event.nativeEvent.layout)}
            onPress={() => !isSelected && onChange(option.value)}
          />
        )
      })}
    </ChipScroller>
  )
}

const createStyles = ({ spacing }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md }
})
