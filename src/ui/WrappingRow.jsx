import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'

/** A row of pills or chips that continues on the next line when it is full. */
export function WrappingRow({ style, ...viewProps }) {
  const styles = useStyles(createStyles)
  return <View {...viewProps} style={[styles.row, style]} />
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' }
})
