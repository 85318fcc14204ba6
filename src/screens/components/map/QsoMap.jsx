import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store/device/deviceSlice.js'
import { selectIsPremium } from '../../../store/entitlement/entitlementSlice.js'
import { Button } from '../../../ui/index.js'
import { useServices } from '../../hooks/useServices.js'
import { MapPlaceholder } from './MapPlaceholder.jsx'
import { MissingPosition } from './MissingPosition.jsx'
import { PathMap } from './PathMap.jsx'

/** The map of a contact, or the reason why there is none. */
export function QsoMap({ qso }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { MapView } = useServices()
  const isPremium = useSelector(selectIsPremium)
  const isOnline = useSelector(selectIsOnline)
  const [hasFailed, setHasFailed] = useState(false)

  if (qso.myLat === null || qso.theirLat === null) {
    // The key discards the result of a search for an earlier QTH.
    return <MissingPosition key={`${qso.theirQth} ${qso.myQth}`} qso={qso} />
  }
  if (!MapView) return <MapPlaceholder icon="map-outline" message={t('location.map.notConfigured')} />
  if (!isPremium) {
    return (
      <MapPlaceholder icon="lock-outline" message={t('location.map.locked')}>
        <Button variant="text" label={t('location.map.unlock')} onPress={() => navigation.navigate('Subscription')} />
      </MapPlaceholder>
    )
  }
  if (!isOnline) return <MapPlaceholder icon="cloud-off-outline" message={t('location.map.offline')} />
  if (hasFailed) {
    return (
      <MapPlaceholder icon="alert-circle-outline" message={t('location.map.loadError')}>
        <Button variant="text" label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </MapPlaceholder>
    )
  }
  return <PathMap qso={qso} onError={() => setHasFailed(true)} />
}
