import { Children } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'

/** Fields side by side, which wrap when they do not fit. `widths` has each one's minimum at the normal text size. */
export function FieldRow({ widths, children }) {
  const styles = useStyles(createStyles)
  const { fontScale } = useWindowDimensions()
  const getCellStyle = (width) => ({ flexBasis: width * fontScale, flexGrow: width, flexShrink: 1 })
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => child && <View style={getCellStyle(widths[index])}>{child}</View>)}
    </View>
  )
}

const createStyles = ({ spacing }) => ({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } })
