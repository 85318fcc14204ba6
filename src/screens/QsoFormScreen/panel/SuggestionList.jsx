import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { pickSuggestion } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Icon, Pill, Text, Touchable } from '../../../ui/index.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useBand, useCallsign, useFormDispatch } from '../hooks/formHooks.js'
import { useSuggestions } from '../hooks/useStationQueries.js'

const MIN_TEXTS_WIDTH = 140

/** Shows the one fact that matters most when deciding whether to call the station. */
function SuggestionPill({ history }) {
  const { t } = useTranslation()
  const { formatBand } = useFormatters()
  const band = useBand()
  if (history.isNewOnBand)
    return <Pill tone="success" label={t('entry.station.newOnBand', { band: formatBand(band) })} />
  if (history.isWorkedToday) return <Pill tone="warning" label={t('entry.station.workedToday')} />
  return <Pill label={t('entry.station.qsoCount', { count: history.qsoCount })} />
}

function SuggestionRow({ suggestion, matchedText }) {
  const styles = useStyles(createStyles)
  const dispatch = useFormDispatch()
  const { callsign, name, theirQth, theirAreaCode, history } = suggestion
  const matchIndex = callsign.lastIndexOf(matchedText)
  const summary = joinSummary([name, theirQth ?? theirAreaCode])
  const widthStyle = { flexBasis: MIN_TEXTS_WIDTH * useWindowDimensions().fontScale }
  return (
    <Touchable style={styles.row} onPress={() => dispatch(pickSuggestion(suggestion))}>
      <Icon name="history" />
      <View style={styles.content}>
        <View style={[styles.texts, widthStyle]}>
          <Text variant="monoStrong" color="secondaryText">
            {callsign.slice(0, matchIndex)}
            <Text variant="monoStrong">{matchedText}</Text>
            {callsign.slice(matchIndex + matchedText.length)}
          </Text>
          {summary !== '' && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {summary}
            </Text>
          )}
        </View>
        <SuggestionPill history={history} />
      </View>
    </Touchable>
  )
}

export function SuggestionList() {
  const { t } = useTranslation()
  const matchedText = useCallsign()
  const suggestions = useSuggestions()
  if (suggestions.length === 0) return null
  return (
    <View role="group" aria-label={t('entry.suggestions')}>
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.callsign} suggestion={suggestion} matchedText={matchedText} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1, maxWidth: '100%' }
})
