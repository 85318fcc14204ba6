import { Children } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' }
})
