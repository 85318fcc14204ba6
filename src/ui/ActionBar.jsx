import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'

/** Pads and stacks the buttons in the `footer` of a Screen or BottomSheet. */
export function ActionBar({ children }) {
  const styles = useStyles(createStyles)
  return <View style={styles.bar}>{children}</View>
}

const createStyles = ({ spacing }) => ({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
})
