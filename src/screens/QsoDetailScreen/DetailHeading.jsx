import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

export function DetailHeading({ qso }) {
  const styles = useStyles(createStyles)
  const { formatCountry, formatDateTime } = useFormatters()
  const stationSummary = joinSummary([qso.name, qso.country && formatCountry(qso.country)])
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="monoDisplay" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
        {qso.callsign}
      </Text>
      <View style={styles.summary}>
        {stationSummary !== '' && (
          <Text variant="caption" color="onHeader" numberOfLines={1} style={styles.station}>
            {stationSummary}
          </Text>
        )}
        <Text variant="caption" color="onHeader">
          {formatDateTime(qso.datetimeUtc)}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  station: { flexShrink: 1 }
})
