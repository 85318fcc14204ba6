import { View } from 'react-native'

import { Icon } from './Icon.jsx'
import { ListRow } from './ListRow.jsx'

/**
 * A single choice among `options` (`{ value, label, description }`).
 * An option's `accessory` replaces its radio icon.
 */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            description={option.description}
            accessory={
              option.accessory ?? (
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              )
            }
            onPress={() => onChange(option.value)}
          />
        )
      })}
    </View>
  )
}
