import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, Icon, Text } from '../../ui/index.js'

const ICON_BY_FEATURE = { fill: 'crosshairs-gps', map: 'map-marker-distance', adif: 'file-export-outline' }

export function FeatureList() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <Card style={styles.card}>
      {Object.entries(ICON_BY_FEATURE).map(([feature, icon]) => (
        <View key={feature} accessible style={styles.row}>
          <Icon name={icon} color="tertiary" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`subscription.features.${feature}.title`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`subscription.features.${feature}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 }
})
