import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Card, MISSING_VALUE, Text } from '../../ui/index.js'
import { getModeLabel } from '../components/qsoLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'

export function SignalCard({ qso }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatBand } = useFormatters()
  const bandLabel = qso.band && formatBand(qso.band)
  const figures = [
    qso.frequencyMhz
      ? { value: qso.frequencyMhz, label: joinSummary(['MHz', bandLabel && t('detail.band', { band: bandLabel })]) }
      : { value: bandLabel, label: t('common.fields.band') },
    { value: getModeLabel(qso, t), label: t('common.fields.mode') },
    { value: qso.rstSent, label: t('common.fields.rstSent') },
    { value: qso.rstRcvd, label: t('common.fields.rstRcvd') }
  ]
  return (
    <Card style={styles.card}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="monoStrong">{value ?? MISSING_VALUE}</Text>
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center', maxWidth: '100%' }
})
