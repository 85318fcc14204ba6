import { useTranslation } from 'react-i18next'

import { getModeLabel } from '../components/qsoLabels.js'
import { useFormatters } from '../hooks/useFormatters.js'

/** Returns the functions that label a filter's band and mode, where null means all. */
export function useFilterLabels() {
  const { t } = useTranslation()
  const { formatBand } = useFormatters()
  return {
    getBandFilterLabel: (band) => (band ? formatBand(band) : t('awards.allBands')),
    getModeFilterLabel: (mode) => (mode ? getModeLabel({ mode }, t) : t('awards.allModes'))
  }
}
