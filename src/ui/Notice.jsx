import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { TONES } from '../styles/colors.js'
import { useStyles } from '../styles/useStyles.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const ICON_BY_TONE = { warning: 'alert-outline', error: 'alert-circle-outline', success: 'check-circle-outline' }

/** A tinted message. It takes either `onPress`, which makes all of it a button, or `action` (`{ label, onPress }`). */
export function Notice({ tone = 'warning', icon, title, message, action, onPress }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  const Container = onPress ? Touchable : View
  const containerProps = onPress ? { onPress } : { role: tone === 'error' ? 'alert' : 'status', 'aria-live': 'polite' }
  return (
    <Container
      {...containerProps}
      style={[styles.notice, onPress && styles.pressableNotice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone] ?? 'information-outline'} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </Container>
  )
}

const createStyles = ({ spacing, radii, sizes }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg
  },
  pressableNotice: { alignItems: 'center' },
  texts: { flex: 1, alignSelf: 'center' },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm
  },
  actionLabel: { textDecorationLine: 'underline' }
})
