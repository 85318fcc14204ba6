import { getMyLocation, getTheirLocation, isApproximatePosition } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { useListPresetsQuery } from '../../store/presets/presetApi.js'
import { Card, ValueGrid } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

function getLocationItems(location, t) {
  const decimalCount = isApproximatePosition(location) ? 2 : 4
  const coordinates =
    location.lat !== null && `${location.lat.toFixed(decimalCount)}, ${location.lon.toFixed(decimalCount)}`
  return [
    { label: t('common.fields.qth'), value: location.qth },
    { label: t('common.fields.areaCode'), value: location.areaCode, isMono: true },
    { label: t('common.fields.grid'), value: location.grid, isMono: true },
    { label: t('common.fields.coordinates'), value: coordinates }
  ]
}

export function TheirStationCard({ qso }) {
  const { t } = useTranslation()
  const { formatCountry } = useFormatters()
  return (
    <Card title={t('common.fields.theirStation')}>
      <ValueGrid
        items={[
          { label: t('common.fields.name'), value: qso.name },
          { label: t('common.fields.country'), value: qso.country && formatCountry(qso.country) },
          ...getLocationItems(getTheirLocation(qso), t)
        ]}
      />
    </Card>
  )
}

export function MyStationCard({ qso }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const { data: presets, isError } = useListPresetsQuery()

  function getPresetValue(presetId) {
    if (presetId && isError) return { value: t('common.readErrorTitle'), isMuted: true }
    if (!presetId || !presets) return { value: null }
    const preset = presets.find(({ id }) => id === presetId)
    return preset ? { value: preset.name } : { value: t('common.deletedPreset'), isMuted: true }
  }

  const formatQuantity = (number, unit) => number !== null && `${formatNumber(number)} ${unit}`

  return (
    <Card title={t('common.fields.myStation')}>
      <ValueGrid
        items={[
          { label: t('common.fields.myCallsign'), value: qso.myCallsign, isMono: true },
          { label: t('common.fields.power'), value: formatQuantity(qso.powerW, 'W') },
          ...getLocationItems(getMyLocation(qso), t),
          { label: t('common.fields.radio'), ...getPresetValue(qso.radioPresetId) },
          { label: t('common.fields.antenna'), ...getPresetValue(qso.antennaPresetId) },
          { label: t('common.fields.altitude'), value: formatQuantity(qso.myAltitudeM, 'm') },
          { label: t('common.fields.weather'), value: qso.weather }
        ]}
      />
    </Card>
  )
}
