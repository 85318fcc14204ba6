import { useNavigation } from '@react-navigation/native'
import { getCallArea, resolveCountry, validateCallsign } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { fillFields } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Chip, Icon, Text, Touchable } from '../../../ui/index.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { LookupSheet } from '../../LookupScreen/LookupSheet.jsx'
import { useCallsign, useFormDispatch } from '../hooks/formHooks.js'
import { useStationHistoryQuery } from '../hooks/useStationQueries.js'
import { StationPills } from './StationPills.jsx'

const MIN_SUMMARY_WIDTH = 150

function StationSummary({ callsign }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatCountry } = useFormatters()
  const historyQuery = useStationHistoryQuery(callsign)
  const country = resolveCountry(callsign)
  const callArea = getCallArea(callsign)
  const hasHistory = historyQuery.isError || historyQuery.data?.qsoCount > 0
  const Container = hasHistory ? Touchable : View
  const widthStyle = { flexBasis: MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale }
  const linkProps = {
    accessibilityHint: t('entry.station.showHistory'),
    onPress: () => navigation.navigate('StationHistory', { callsign })
  }

  return (
    <Container accessible {...(hasHistory && linkProps)} style={[styles.summary, widthStyle]}>
      <View style={styles.countryRow}>
        <Text variant="bodyStrong" style={styles.country}>
          {joinSummary([
            country ? formatCountry(country.name) : t('entry.station.unknownCountry'),
            callArea && t('entry.station.callArea', { callArea })
          ])}
        </Text>
        {hasHistory && <Icon name="chevron-right" size={20} />}
      </View>
      <StationPills callsign={callsign} historyQuery={historyQuery} />
    </Container>
  )
}

function LookupButton({ callsign }) {
  const { t } = useTranslation()
  const dispatch = useFormDispatch()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <Chip
        icon="account-search-outline"
        label={t('entry.station.lookUp')}
        textVariant="captionStrong"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LookupSheet
          callsign={callsign}
          onUseQth={(qsoFields) => dispatch(fillFields(qsoFields))}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

/** What the prefix table and the log know about the callsign. A bare suffix such as `ABC` has no line. */
export function StationLine() {
  const styles = useStyles(createStyles)
  const callsign = useCallsign()
  if (validateCallsign(callsign)) return null
  return (
    <View style={styles.line}>
      <StationSummary callsign={callsign} />
      <LookupButton callsign={callsign} />
    </View>
  )
}

const createStyles = ({ spacing, radii, sizes }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  summary: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs, minHeight: sizes.touchTarget, borderRadius: radii.sm },
  countryRow: { flexDirection: 'row', alignItems: 'center' },
  country: { flexShrink: 1 }
})
