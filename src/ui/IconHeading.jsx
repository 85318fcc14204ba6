import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { TONES } from '../styles/colors.js'
import { useStyles } from '../styles/useStyles.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

/** A large icon in a tinted circle above a centred title and one sentence. */
export function IconHeading({ icon, tone = 'primary', title, message }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <View style={styles.heading}>
      <View style={[styles.circle, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={icon} size={56} color={TONES[tone].foreground} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ spacing, radii, sizes }) => ({
  heading: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.lg
  },
  circle: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full }
})
