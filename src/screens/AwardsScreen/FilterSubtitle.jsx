import { joinSummary } from '../../i18n/createFormatters.js'
import { useStyles } from '../../styles/useStyles.js'
import { Text } from '../../ui/index.js'
import { useFilterLabels } from './useFilterLabels.js'

/** The header line that names the band and mode of `filter`, after the optional `prefix`. */
export function FilterSubtitle({ prefix, filter }) {
  const styles = useStyles(createStyles)
  const { getBandFilterLabel, getModeFilterLabel } = useFilterLabels()
  return (
    <Text variant="caption" color="onHeaderMuted" style={styles.subtitle}>
      {joinSummary([prefix, getBandFilterLabel(filter.band), getModeFilterLabel(filter.mode)])}
    </Text>
  )
}

const createStyles = ({ spacing, sizes }) => ({
  subtitle: {
    marginTop: -spacing.xs,
    marginLeft: sizes.touchTarget + spacing.md,
    marginRight: spacing.lg,
    marginBottom: spacing.md
  }
})
