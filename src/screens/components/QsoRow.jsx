import { getQslStatus } from '@yamabiko/core'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Icon, MISSING_VALUE, Pill, Text, Touchable } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { getModeLabel } from './qsoLabels.js'

const ICON_BY_QSL_STATUS = {
  queued: { name: 'email-arrow-right-outline', color: 'warning' },
  sent: { name: 'email-check-outline', color: 'secondaryText' },
  received: { name: 'check-decagram', color: 'success' },
  none: { name: 'email-off-outline', color: 'secondaryText' }
}

// Neighbouring bands differ in tone, so that a band change stands out in the list.
const TONE_BY_BAND = new Map([
  ['80m', 'accent'],
  ['40m', 'primary'],
  ['20m', 'success'],
  ['15m', 'warning'],
  ['10m', 'primary'],
  ['6m', 'accent'],
  ['2m', 'success']
])

/** One contact in a list. `qso` is a row of `selectQsoPage`, and `onPress` receives its id. */
export const QsoRow = memo(function QsoRow({ qso, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatTime, formatBand, formatCountry } = useFormatters()
  const qslStatus = getQslStatus(qso)
  const reports = (qso.rstSent || qso.rstRcvd) && `${qso.rstSent ?? MISSING_VALUE}/${qso.rstRcvd ?? MISSING_VALUE}`

  return (
    <Touchable style={styles.row} onPress={() => onPress(qso.id)}>
      <Text variant="monoSmall" color="secondaryText">
        {formatTime(qso.datetimeUtc)}
      </Text>
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.station}>
            <Text variant="monoStrong" style={styles.shrinkable}>
              {qso.callsign}
            </Text>
            {Boolean(qso.isBlacklisted) && (
              <Icon name="alert-octagon" size={16} color="error" label={t('common.onBlacklist')} />
            )}
          </View>
          <View style={styles.lineEnd}>
            {qso.band && <Pill label={formatBand(qso.band)} tone={TONE_BY_BAND.get(qso.band)} />}
            <Text variant="labelStrong" numberOfLines={1} style={styles.mode}>
              {getModeLabel(qso, t)}
            </Text>
          </View>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.summary}>
            {joinSummary([qso.name, qso.theirQth ?? (qso.country && formatCountry(qso.country))])}
          </Text>
          <View style={styles.lineEnd}>
            <Text variant="monoSmall" color="secondaryText" numberOfLines={1} style={styles.signal}>
              {[qso.frequencyMhz, reports].filter(Boolean).join(' ')}
            </Text>
          </View>
        </View>
      </View>
      <Icon {...ICON_BY_QSL_STATUS[qslStatus]} label={t(`common.qslStatuses.${qslStatus}`)} />
    </Touchable>
  )
})

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  station: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
  lineEnd: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto', maxWidth: '100%' },
  mode: { flexShrink: 1, minWidth: 26, textAlign: 'right' },
  summary: { flex: 1, minWidth: 56 },
  signal: { flexShrink: 1, fontSize: 12 }
})
