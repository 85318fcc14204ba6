import { MODES } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { useListLoggedBandsQuery } from '../../store/awards/awardApi.js'
import { SelectChip, WrappingRow } from '../../ui/index.js'
import { useFilterLabels } from './useFilterLabels.js'

export const NO_FILTER = { band: null, mode: null }

export function AwardFilters({ filter, onChange }) {
  const { t } = useTranslation()
  const { getBandFilterLabel, getModeFilterLabel } = useFilterLabels()
  const { data: loggedBands = [] } = useListLoggedBandsQuery()
  return (
    <WrappingRow>
      <SelectChip
        label={t('common.fields.band')}
        options={[null, ...loggedBands].map((band) => ({ value: band, label: getBandFilterLabel(band) }))}
        value={filter.band}
        onChange={(band) => onChange({ ...filter, band })}
      />
      <SelectChip
        label={t('common.fields.mode')}
        options={[null, ...MODES].map((mode) => ({ value: mode, label: getModeFilterLabel(mode) }))}
        value={filter.mode}
        onChange={(mode) => onChange({ ...filter, mode })}
      />
    </WrappingRow>
  )
}
