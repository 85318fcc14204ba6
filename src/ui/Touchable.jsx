import { Pressable, StyleSheet, View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'

/** A pressable area that darkens while it is pressed. */
export function Touchable({ role = 'button', style, children, ...pressableProps }) {
  const styles = useStyles(createStyles)
  return (
    <Pressable {...pressableProps} role={role} style={[styles.touchable, style]}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.pressedOverlay} />}
        </>
      )}
    </Pressable>
  )
}

const createStyles = ({ colors }) => ({
  touchable: { overflow: 'hidden' },
  pressedOverlay: {
    ...StyleSheet.flatten(StyleSheet.absoluteFill),
    backgroundColor: colors.pressed,
    pointerEvents: 'none'
  }
})
