import { ENTITY_STATUSES } from '@yamabiko/core/awards'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, Icon, Text, Touchable } from '../../ui/index.js'
import { PrefectureMap } from './PrefectureMap.jsx'
import { StatusTile } from './StatusTile.jsx'

export function PrefectureCard({ progress: { counts, statusesByKey }, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const chevron = (
    <View style={styles.chevron}>
      <Icon name="chevron-right" />
    </View>
  )
  return (
    <Touchable onPress={onPress} style={styles.touchable}>
      <Card title={t('awards.names.waja')} accessory={chevron}>
        <PrefectureMap statusesByKey={statusesByKey}>
          <Text variant="monoDisplay">
            {counts.confirmed}
            <Text variant="monoStrong" color="secondaryText">{` / ${counts.total}`}</Text>
          </Text>
          {ENTITY_STATUSES.map((status) => (
            <View key={status} style={styles.legendRow}>
              <StatusTile status={status} style={styles.legendTile} />
              <Text variant="caption" color="secondaryText" style={styles.legendText}>
                {t(`awards.legend.${status}`, { number: counts[status] })}
              </Text>
            </View>
          ))}
        </PrefectureMap>
      </Card>
    </Touchable>
  )
}

const createStyles = ({ spacing, radii }) => ({
  touchable: { borderRadius: radii.lg },
  chevron: { marginRight: -spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendTile: { width: 14, height: 14 },
  legendText: { flex: 1 }
})
