import { View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

/** A settings-style row. A pressable row ends in a chevron unless `accessory` (an element or null) replaces it. */
export function ListRow({
  icon,
  title,
  titleVariant = 'bodyStrong',
  description,
  accessory,
  style,
  ...containerProps
}) {
  const styles = useStyles(createStyles)
  const isPressable = Boolean(containerProps.onPress)
  const Container = isPressable ? Touchable : View
  return (
    <Container {...containerProps} style={[styles.row, style]}>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {accessory === undefined && isPressable ? <Icon name="chevron-right" /> : accessory}
    </Container>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  texts: { flex: 1 }
})
