import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Text } from '../../ui/index.js'
import { getModeLabel } from '../components/qsoLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'

/** A contact as read from the file. The name and QTH reveal a wrong encoding. */
export function FileRow({ qso }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { getDate, formatTime, formatBand } = useFormatters()
  return (
    <View accessible>
      <View style={[styles.line, styles.wrappingLine]}>
        <Text variant="monoStrong">{qso.callsign}</Text>
        <Text variant="monoSmall" color="secondaryText">
          {`${getDate(qso.datetimeUtc)} ${formatTime(qso.datetimeUtc)}`}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.summary}>
          {joinSummary([qso.name, qso.theirQth])}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.channel}>
          {[qso.band && formatBand(qso.band), getModeLabel(qso, t)].filter(Boolean).join(' ')}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.sm },
  wrappingLine: { flexWrap: 'wrap' },
  summary: { flex: 1 },
  channel: { maxWidth: '50%' }
})
