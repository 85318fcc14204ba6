import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/useStyles.js'
import { Chip, WrappingRow } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

/** One chip for each filter in effect. A tap removes that filter. */
export function ActiveFilters({ filters, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDate, timeZone } = useFormatters()
  const activeFilters = Object.entries(filters).filter(([, value]) => value)
  if (activeFilters.length === 0) return null

  return (
    <WrappingRow style={styles.row}>
      {activeFilters.map(([filterName, value]) => {
        const label =
          filterName === 'qslFilter'
            ? t(`log.filters.qslStates.${value}`)
            : t(`log.filters.${filterName}`, { date: formatDate(value), timeZone })
        return (
          <Chip
            key={filterName}
            label={label}
            aria-label={t('log.filters.remove', { label })}
            icon={filterName === 'qslFilter' ? 'email-outline' : 'calendar'}
            trailingIcon="close"
            onPress={() => onChange({ ...filters, [filterName]: null })}
          />
        )
      })}
    </WrappingRow>
  )
}

const createStyles = ({ spacing }) => ({ row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } })
