import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'
import { Chip, IconButton, WrappingRow } from '../../../ui/index.js'
import { ChipScroller } from './ChipScroller.jsx'

// The distance from the row's start at which the selected chip first appears, so that its neighbours show too.
const SELECTED_CHIP_OFFSET = 160

/** A single choice among `options` (`{ value, label }`) in one scrolling row, which a button expands to show all. */
export function ScrollingChoice({ label, options, value, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const scrollViewRef = useRef(null)

  function scrollToChip({ x }) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_CHIP_OFFSET), animated: false })
  }

  function renderOption(option) {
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
  }

  const groupProps = {
    role: 'radiogroup',
    'aria-label': label,
    style: styles.group,
    children: options.map(renderOption)
  }
  return (
    <View style={styles.row}>
      {isExpanded ? <WrappingRow {...groupProps} /> : <ChipScroller {...groupProps} ref={scrollViewRef} />}
      <IconButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t('entry.showAllOptions', { label })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  group: { flex: 1, marginRight: 0 }
})
