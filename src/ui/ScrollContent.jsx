import { ScrollView } from 'react-native'

import { useStyles } from '../styles/useStyles.js'

/** A scrolling column of cards. With `isPadded={false}` it holds full-width list rows. */
export function ScrollContent({ isPadded = true, ...scrollViewProps }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isPadded && styles.padded]}
      {...scrollViewProps}
    />
  )
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  padded: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md }
})
