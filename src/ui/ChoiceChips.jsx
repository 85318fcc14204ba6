import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { Chip } from './Chip.jsx'
import { Text } from './Text.jsx'
import { WrappingRow } from './WrappingRow.jsx'

/** A labelled single choice among `options` (`{ value, label }`), all visible at once. */
export function ChoiceChips({ label, options, value, onChange }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.group}>
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <WrappingRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </WrappingRow>
    </View>
  )
}

const createStyles = ({ spacing }) => ({ group: { gap: spacing.sm } })
