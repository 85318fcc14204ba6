import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Text } from '../../ui/index.js'

const TEXT_COLORS_BY_STATUS = { confirmed: 'onPrimary', worked: 'text', needed: 'secondaryText' }

/** A square that is solid, outlined or dashed by `status`, so that colour is not the only difference. */
export function StatusTile({ status, label, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.tile, styles[status], style]}>
      {label && (
        <Text variant="monoStrong" color={TEXT_COLORS_BY_STATUS[status]} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 4, borderWidth: 1 },
  confirmed: { borderColor: colors.primary, backgroundColor: colors.primary },
  worked: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
  needed: { borderColor: colors.outline, borderStyle: 'dashed' },
  label: { fontSize: 11 }
})
