import { findNearbyMunicipalities } from '@yamabiko/core'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { Notice, SelectChip } from '../../../ui/index.js'
import { ExternalLinks } from '../ExternalLinks.jsx'

const MAX_ACCURACY_M = 500
// Enough to reach past the wards of a large city, whose centres lie close together.
const MUNICIPALITY_CHOICE_COUNT = 30

// Both providers' terms require a credit beside their data.
const MAPBOX_URL = 'https://www.mapbox.com/about/maps/'
const OPEN_METEO_URL = 'https://open-meteo.com/'

/** Says what a finished `fill` could not supply, and offers the nearest municipalities if the area code is in doubt. */
export function FillResult({ fill, qth }) {
  const { t, i18n } = useTranslation()
  const { position, addressStatus, weatherStatus, hasAreaCode, fillMunicipality } = fill
  const municipalities = useMemo(() => findNearbyMunicipalities(position, MUNICIPALITY_CHOICE_COUNT), [position])
  const isInaccurate = position.accuracyM > MAX_ACCURACY_M

  const missingItems = [
    addressStatus === 'failed' && t('location.fill.items.address'),
    position.altitudeM === null && t('location.fill.items.altitude'),
    weatherStatus === 'failed' && t('location.fill.items.weather')
  ].filter(Boolean)

  function createOption({ address, areaCode, romajiAddress }) {
    return {
      value: address,
      label: address,
      description: joinSummary([areaCode, i18n.language === 'en' && romajiAddress])
    }
  }

  return (
    <>
      {isInaccurate && (
        <Notice
          title={t('location.fill.inaccurate.title', { accuracyM: Math.ceil(position.accuracyM) })}
          message={t('location.fill.inaccurate.message')}
        />
      )}
      {missingItems.length > 0 && (
        <Notice
          tone="neutral"
          message={t('location.fill.missing', { items: missingItems.join(t('location.fill.items.separator')) })}
        />
      )}
      {(isInaccurate || !hasAreaCode) && municipalities.length > 0 && (
        <SelectChip
          label={t('location.fill.nearestMunicipalities')}
          options={municipalities.map(createOption)}
          value={qth}
          onChange={(value) => fillMunicipality(municipalities.find(({ address }) => address === value))}
        />
      )}
      <ExternalLinks
        links={[
          { label: t('location.fill.addressCredit'), url: addressStatus === 'filled' && MAPBOX_URL },
          { label: t('location.fill.weatherCredit'), url: weatherStatus === 'filled' && OPEN_METEO_URL }
        ]}
      />
    </>
  )
}
