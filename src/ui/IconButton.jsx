import { useStyles } from '../styles/useStyles.js'
import { Icon } from './Icon.jsx'
import { Touchable } from './Touchable.jsx'

/** In a header, pass `color="onHeader"`. */
export function IconButton({ icon, label, color = 'secondaryText', ...touchableProps }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

const createStyles = ({ radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full
  }
})
