import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGeocodeQsoMutation } from '../../../store/geo/geocodeActions.js'
import { Button } from '../../../ui/index.js'
import { MapPlaceholder } from './MapPlaceholder.jsx'

/** Takes the map's place while a station has no coordinates. A QTH that was saved offline can be geocoded from here. */
export function MissingPosition({ qso }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [geocodeQso, { data, isLoading, isError }] = useGeocodeQsoMutation()
  const [station, qth] = qso.theirLat === null ? ['their', qso.theirQth] : ['my', qso.myQth]

  if (qth && data?.isFound !== false) {
    return (
      <MapPlaceholder
        icon="map-search-outline"
        message={isError ? t('location.map.searchError') : t('location.map.notGeocoded', { qth })}
      >
        <Button
          variant="text"
          label={t('location.map.search')}
          isLoading={isLoading}
          onPress={() => geocodeQso(qso.id)}
        />
      </MapPlaceholder>
    )
  }
  return (
    <MapPlaceholder
      icon="map-marker-question-outline"
      message={qth ? t('location.map.notFound', { qth }) : t(`location.map.noQth.${station}`)}
    >
      <Button
        variant="text"
        label={t('location.map.enterQth')}
        onPress={() => navigation.navigate('QsoForm', { qsoId: qso.id })}
      />
    </MapPlaceholder>
  )
}
