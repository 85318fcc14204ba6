import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

// The heading does not scroll, and at 200% text it would take a third of the screen.
const MAX_FONT_SCALE = 1.4

export function DetailHeading({ qso }) {
  const styles = useStyles(createStyles)
  const { formatCountry, formatDateTime } = useFormatters()
  const stationSummary = joinSummary([qso.name, qso.country && formatCountry(qso.country)])
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="monoDisplay"
        color="onHeader"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {qso.callsign}
      </Text>
      <View style={styles.summary}>
        {stationSummary !== '' && (
          <Text
            variant="caption"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.station}
          >
            {stationSummary}
          </Text>
        )}
        <Text variant="caption" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
