import { useStyles } from '../styles/useStyles.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

export function Chip({
  label,
  icon,
  iconColor = 'primary',
  trailingIcon,
  textVariant = 'caption',
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles)
  return (
    <Touchable {...touchableProps} style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : iconColor} />}
      <Text variant={textVariant} color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={isSelected ? 'onPrimary' : 'text'} />}
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radii, sizes }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 }
})
