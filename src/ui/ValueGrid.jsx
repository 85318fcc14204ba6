import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { Text } from './Text.jsx'

export const MISSING_VALUE = '—'

/** Labelled values in two columns. Each of `items` is `{ label, value, isMono, isMuted, isWide }`. */
export function ValueGrid({ items }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, isMono, isMuted, isWide }) => (
        <View key={label} accessible style={[styles.cell, isWide && styles.wideCell]}>
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
          <Text
            selectable
            variant={isMono && value ? 'mono' : 'body'}
            color={isMuted || !value ? 'secondaryText' : 'text'}
          >
            {value || MISSING_VALUE}
          </Text>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -spacing.sm },
  // A value that does not fit half of the row takes a whole row.
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
  wideCell: { width: '100%' }
})
