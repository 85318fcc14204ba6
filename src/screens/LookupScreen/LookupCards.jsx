import { getBaseCallsign } from '@yamabiko/core'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useAddRecentLookupMutation } from '../../store/lookup/lookupApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { ScrollContent, Text } from '../../ui/index.js'
import { BlacklistBanner } from '../components/BlacklistBanner.jsx'
import { BlacklistButton } from './BlacklistButton.jsx'
import { CountryCard } from './CountryCard.jsx'
import { EarlierContactsCard } from './EarlierContactsCard.jsx'
import { LicenseCard } from './LicenseCard.jsx'
import { LookupNotice } from './LookupNotice.jsx'
import { MembershipCard } from './MembershipCard.jsx'
import { RefreshRow } from './RefreshRow.jsx'

/**
 * The content of the Lookup tab and sheet for a valid `callsign`, which it adds to the recent lookups.
 * `lookup` comes from `useStationLookup`.
 */
export function LookupCards({ callsign, lookup, onUseLocation, onNavigate }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [addRecentLookup] = useAddRecentLookupMutation()
  const baseCallsign = getBaseCallsign(callsign)
  const { result, statuses, errorCode, isPartial, fetchedAt } = lookup

  useEffect(() => {
    addRecentLookup(baseCallsign)
  }, [addRecentLookup, baseCallsign])

  return (
    <>
      <BlacklistBanner callsign={callsign} />
      <ScrollContent keyboardDismissMode="on-drag">
        <CountryCard callsign={callsign} />
        <LookupNotice lookup={lookup} />
        <MembershipCard callsign={callsign} status={statuses.jarl} result={result} />
        <LicenseCard callsign={callsign} status={statuses.mic} result={result} onUseLocation={onUseLocation} />
        {result && !errorCode && !isPartial && <RefreshRow baseCallsign={baseCallsign} fetchedAt={fetchedAt} />}
        <EarlierContactsCard baseCallsign={baseCallsign} onNavigate={onNavigate} />
        <BlacklistButton baseCallsign={baseCallsign} />
        {result && (
          <Text variant="label" color="secondaryText" style={styles.micNotice}>
            {t('lookup.micNotice')}
          </Text>
        )}
      </ScrollContent>
    </>
  )
}

const createStyles = ({ spacing }) => ({ micNotice: { paddingHorizontal: spacing.lg } })
