import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Pill, Text, WrappingRow } from '../../ui/index.js'
import { getModeLabel } from '../components/qsoLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'

const NO_BREAK_SPACE = '\u00A0'
const TONE_BY_NOTE = { arrived: 'success', sentBefore: 'neutral', mayNotForward: 'warning', queued: 'warning' }

/** Returns the notes on `card`, except for what every card of `segment` has in common. */
function getNotes(card, segment) {
  if (segment === 'received') return card.qslSent === 'queued' ? ['queued'] : []
  return [
    card.qslRcvd && 'arrived',
    card.wasSentBefore && 'sentBefore',
    card.bureauMayNotForward && !card.manager && 'mayNotForward'
  ].filter(Boolean)
}

/**
 * What is written on a `card` (a row of `listCards` or `searchCards`), and its notes if it is listed
 * in a `segment`.
 */
export function CardSummary({ card, segment }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { getDate, formatShortDate, formatTime, formatBand, timeZone } = useFormatters()
  const notes = segment ? getNotes(card, segment) : []
  const addressee = segment === 'queued' ? (card.forwardingCallsign ?? card.manager) : null
  const time = `${formatShortDate(getDate(card.datetimeUtc))} ${formatTime(card.datetimeUtc)} ${timeZone}`
  const bandAndMode = [card.band && formatBand(card.band), getModeLabel(card, t)].filter(Boolean).join(' ')
  const signal = joinSummary([bandAndMode, card.rstSent])

  return (
    <View style={styles.summary}>
      <WrappingRow style={styles.heading}>
        <WrappingRow style={styles.station}>
          <Text variant="monoStrong">{card.callsign}</Text>
          {addressee && (
            <Text variant="captionStrong" color="primary">
              {t('qsl.via', { callsign: addressee })}
            </Text>
          )}
        </WrappingRow>
        {notes.map((note) => (
          <Pill key={note} tone={TONE_BY_NOTE[note]} label={t(`qsl.notes.${note}`)} />
        ))}
      </WrappingRow>
      <Text variant="caption" color="secondaryText">
        {joinSummary([time, signal.replaceAll(' ', NO_BREAK_SPACE)])}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  summary: { flex: 1, gap: 2 },
  heading: { justifyContent: 'flex-end', gap: spacing.xs },
  station: { flexGrow: 1, rowGap: 0 }
})
