import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, MISSING_VALUE, Text } from '../../ui/index.js'
import { QsoMap } from '../components/map/QsoMap.jsx'
import { getDistanceLabel } from '../components/qsoLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'

export function DistanceCard({ qso }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const formatters = useFormatters()
  const myLocation = qso.myQth ?? qso.myGrid
  const theirLocation = qso.theirQth ?? qso.theirGrid
  const distanceLabel = getDistanceLabel(qso, t, formatters)
  const hasPath = Boolean(distanceLabel && myLocation && theirLocation)
  return (
    <Card style={styles.card}>
      <QsoMap qso={qso} />
      <View accessible style={styles.caption}>
        <Text variant="caption" color="secondaryText" numberOfLines={3} style={styles.path}>
          {hasPath ? `${myLocation} → ${theirLocation}` : t('common.fields.distance')}
        </Text>
        <Text variant="monoStrong">{distanceLabel ?? MISSING_VALUE}</Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { padding: 0, gap: 0 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  path: { maxWidth: '100%' }
})
