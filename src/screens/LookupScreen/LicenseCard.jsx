import { isPortableCallsign } from '@yamabiko/core'
import { isLicenseExpired } from '@yamabiko/core/lookup'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { Card, Text, ValueGrid } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { BandPills } from './BandPills.jsx'
import { getLicenseTypeLabel } from './licenseLabels.js'
import { LicenseRow } from './LicenseRow.jsx'
import { NoAnswerLine, StatusLine } from './StatusLine.jsx'

export function LicenseCard({ callsign, status, result, onUseLocation }) {
  const { t } = useTranslation()

  function renderContent() {
    if (status === 'found') return <LicenseDetails callsign={callsign} result={result} onUseLocation={onUseLocation} />
    if (status !== 'notFound') return <NoAnswerLine callsign={callsign} status={status} />
    return (
      <StatusLine
        icon="file-search-outline"
        text={t('lookup.license.notFound')}
        detail={t('lookup.license.notFoundDetail')}
      />
    )
  }

  return (
    <Card title={t('lookup.license.title')} accessory={<SourceLabel fetchedAt={result?.sources.mic.fetchedAt} />}>
      {renderContent()}
    </Card>
  )
}

function SourceLabel({ fetchedAt }) {
  const { t } = useTranslation()
  const { formatShortDate, getDate, getToday } = useFormatters()
  const date = fetchedAt && getDate(fetchedAt)
  const dateLabel = date && (date === getToday() ? t('lookup.license.today') : formatShortDate(date))
  return (
    <Text variant="caption" color="secondaryText">
      {joinSummary([t('lookup.license.source'), dateLabel])}
    </Text>
  )
}

function LicenseDetails({ callsign, result, onUseLocation }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const { address, areaCode, licensee, expiry, bands, licenses } = result
  const isExpired = isLicenseExpired(result)
  const locationKey = isPortableCallsign(callsign) ? 'lookup.license.homeLocation' : 'lookup.license.location'
  const items = [
    { label: t(locationKey), value: address, isWide: true },
    { label: t('common.fields.areaCode'), value: areaCode, isMono: true },
    { label: t('lookup.license.validUntil'), value: expiry && formatDate(expiry) },
    {
      label: t('lookup.license.licensee'),
      value: licensee ?? t('lookup.license.notPublished'),
      isMuted: !licensee,
      isWide: Boolean(licensee)
    },
    licenses.length === 1 && { label: t('lookup.license.type'), value: getLicenseTypeLabel(licenses[0], t) }
  ]
  return (
    <>
      {isExpired && (
        <StatusLine
          icon="calendar-remove"
          iconColor="error"
          text={t('lookup.license.expired')}
          detail={t('lookup.license.expiredDetail')}
        />
      )}
      <ValueGrid items={items.filter(Boolean)} />
      <BandPills bandNames={bands} />
      {licenses.length > 1 &&
        licenses.map((license, index) => (
          <LicenseRow
            key={index}
            license={license}
            onUseLocation={license.address === address ? null : onUseLocation}
          />
        ))}
    </>
  )
}
