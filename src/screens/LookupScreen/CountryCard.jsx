import { getBaseCallsign, getCallArea, getCallAreaLabel, resolveCountry } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useCountStationQsosQuery } from '../../store/qsos/qsoApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Card, Pill, Text, WrappingRow } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

export function CountryCard({ callsign }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatCountry, language } = useFormatters()
  const { currentData: qsoCount } = useCountStationQsosQuery(getBaseCallsign(callsign))
  const country = resolveCountry(callsign)
  const callArea = getCallArea(callsign)
  const countKey = qsoCount === 0 ? 'lookup.country.notWorked' : 'lookup.country.worked'

  return (
    <Card
      title={t('common.fields.country')}
      accessory={qsoCount !== undefined && <Pill label={t(countKey, { count: qsoCount })} />}
    >
      <WrappingRow style={styles.row}>
        <Text variant="bodyStrong" color={country ? 'text' : 'secondaryText'} style={styles.country}>
          {country ? formatCountry(country.name) : t('lookup.country.unknown')}
        </Text>
        {callArea !== null && (
          <Text color="secondaryText">
            {joinSummary([t('lookup.country.callArea', { callArea }), getCallAreaLabel(callArea, language)])}
          </Text>
        )}
      </WrappingRow>
    </Card>
  )
}

const createStyles = () => ({
  row: { justifyContent: 'space-between' },
  country: { flexShrink: 1, fontSize: 18, lineHeight: 24 }
})
