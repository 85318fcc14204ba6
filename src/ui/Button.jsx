import { ActivityIndicator } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const COLOR_TOKENS_BY_VARIANT = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'onTertiary', background: 'tertiary' },
  outlined: { foreground: 'primary', border: 'outline' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error' }
}

function getColorTokens(variant, isDisabled) {
  const tokens = COLOR_TOKENS_BY_VARIANT[variant]
  if (!isDisabled) return tokens
  return {
    foreground: 'onSurfaceDisabled',
    background: tokens.background && 'surfaceDisabled',
    border: tokens.border && 'divider'
  }
}

/** `accent` is for logging a contact. Unlike Paper's button, the label wraps at large text sizes. */
export function Button({ label, icon, variant = 'primary', isLoading = false, isDisabled = false, style, ...props }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { foreground, background = 'transparent', border = 'transparent' } = getColorTokens(variant, isDisabled)
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] }
  return (
    <Touchable
      {...props}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, colorStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ spacing, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1
  },
  label: { flexShrink: 1 }
})
