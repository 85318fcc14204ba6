import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Pill, Text, WrappingRow } from '../../ui/index.js'

const UNITS = ['kHz', 'MHz', 'GHz']

/** Shows the Japanese `bandNames` (`7MHz`) in one row per unit, so that 10 GHz cannot be read as 10 MHz. */
export function BandPills({ bandNames }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const title = t('lookup.license.bands')
  if (bandNames.length === 0) return null
  return (
    <View accessible role="group" aria-label={`${title}: ${bandNames.join(', ')}`} style={styles.group}>
      <Text variant="label" color="secondaryText">
        {title}
      </Text>
      {UNITS.map((unit) => (
        <UnitRow key={unit} unit={unit} bandNames={bandNames.filter((bandName) => bandName.endsWith(unit))} />
      ))}
    </View>
  )
}

function UnitRow({ unit, bandNames }) {
  const styles = useStyles(createStyles)
  if (bandNames.length === 0) return null
  return (
    <View style={styles.row}>
      <Text variant="labelStrong" style={styles.unit}>
        {unit}
      </Text>
      <WrappingRow style={styles.pills}>
        {bandNames.map((bandName) => (
          <Pill key={bandName} tone="primary" label={bandName.replace(unit, '')} />
        ))}
      </WrappingRow>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.xs },
  unit: { minWidth: 28, paddingTop: 2 },
  pills: { flex: 1, gap: spacing.xs }
})
