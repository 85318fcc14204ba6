import { resolveCountry, validateCallsign } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { recentLookupApi, useListRecentLookupsQuery } from '../../store/lookup/lookupApi.js'
import {
  ActionBar,
  Button,
  ConfirmDialog,
  EmptyState,
  ListRow,
  QueryView,
  ScrollContent,
  SectionTitle
} from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { useWrite } from '../hooks/useWrite.js'

/** Offers the normalized `typedText`, if it is a valid callsign, and the recent lookups that contain it. */
export function RecentLookups({ typedText, onSelect }) {
  const { t } = useTranslation()
  const { formatCountry } = useFormatters()
  const query = useListRecentLookupsQuery()
  const isValidCallsign = validateCallsign(typedText) === null

  function getCountryName(callsign) {
    const country = resolveCountry(callsign)
    return country && formatCountry(country.name)
  }

  function renderList(recentLookups) {
    const matches = recentLookups.filter(({ callsign }) => callsign.includes(typedText))
    if (matches.length === 0 && !isValidCallsign) {
      return (
        <EmptyState icon="account-search-outline" title={t('lookup.empty.title')} message={t('lookup.empty.message')} />
      )
    }
    return (
      <ScrollContent isPadded={false} keyboardDismissMode="on-drag">
        {isValidCallsign && (
          <ListRow
            icon="magnify"
            title={t('lookup.lookUpCallsign', { callsign: typedText })}
            description={getCountryName(typedText)}
            onPress={() => onSelect(typedText)}
          />
        )}
        {matches.length > 0 && <SectionTitle title={t('lookup.recent.title')} />}
        {matches.map(({ callsign, address }) => (
          <ListRow
            key={callsign}
            icon="history"
            title={callsign}
            titleVariant="monoStrong"
            description={address ?? getCountryName(callsign)}
            onPress={() => onSelect(callsign)}
          />
        ))}
        {typedText === '' && <ClearButton />}
      </ScrollContent>
    )
  }

  return <QueryView query={query}>{renderList}</QueryView>
}

function ClearButton() {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const [clearRecentLookups] = useWrite(recentLookupApi.endpoints.clearRecentLookups)

  function handleConfirm() {
    setIsConfirming(false)
    clearRecentLookups()
  }

  return (
    <ActionBar>
      <Button variant="text" label={t('lookup.recent.clear')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('lookup.recent.clearTitle')}
          message={t('lookup.recent.clearMessage')}
          confirmLabel={t('lookup.recent.clearConfirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ActionBar>
  )
}
