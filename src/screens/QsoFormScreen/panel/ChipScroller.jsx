import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'

/** One row of chips that scrolls sideways to the panel's edges, which keeps the panel short above the keyboard. */
export function ChipScroller({ style, ...scrollViewProps }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  )
}

const createStyles = ({ spacing }) => ({
  scroller: { marginLeft: -spacing.md, marginRight: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md }
})
