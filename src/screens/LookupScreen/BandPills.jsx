import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Pill, Text, WrappingRow } from '../../ui/index.js'

const UNIT_LENGTH = 'MHz'.length

/** Writes each unit once, after its last band: `7`, `430 MHz`, `10 GHz`. */
function abbreviateBandNames(bandNames) {
  return bandNames.map((bandName, index) => {
    const number = bandName.slice(0, -UNIT_LENGTH)
    const unit = bandName.slice(-UNIT_LENGTH)
    return bandNames[index + 1]?.endsWith(unit) ? number : `${number} ${unit}`
  })
}

/** `bandNames` are Japanese band names in ascending order. */
export function BandPills({ bandNames }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const title = t('lookup.license.bands')
  if (bandNames.length === 0) return null
  return (
    <View accessible role="group" aria-label={`${title}: ${bandNames.join(', ')}`} style={styles.compact}>
      <Text variant="label" color="secondaryText">
        {title}
      </Text>
      <WrappingRow style={styles.compact}>
        {abbreviateBandNames(bandNames).map((label, index) => (
          <Pill key={bandNames[index]} tone="primary" label={label} />
        ))}
      </WrappingRow>
    </View>
  )
}

const createStyles = ({ spacing }) => ({ compact: { gap: spacing.xs } })
