import { useNavigation } from '@react-navigation/native'
import { isPortableCallsign, validateCallsign } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { ActionBar, BottomSheet, Button, Notice, ScrollContent } from '../../ui/index.js'
import { LookupCards } from './LookupCards.jsx'
import { useStationLookup } from './useStationLookup.js'

/** The lookup of the form's normalized `callsign`. Use QTH passes Qso fields to `onUseQth` and closes the sheet. */
export function LookupSheet({ callsign, onUseQth, onDismiss }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lookup = useStationLookup(callsign)
  const errorCode = validateCallsign(callsign)

  function copyLocation({ address, areaCode, lat, lon }) {
    onUseQth({ theirQth: address, theirAreaCode: areaCode, theirLat: lat, theirLon: lon })
    onDismiss()
  }

  function openScreen(routeName, params) {
    onDismiss()
    navigation.navigate(routeName, params)
  }

  if (errorCode) {
    return (
      <BottomSheet title={t('lookup.title')} onDismiss={onDismiss}>
        <ScrollContent>
          <Notice message={t(`common.validation.${errorCode}`)} />
        </ScrollContent>
      </BottomSheet>
    )
  }

  const address = lookup.result?.address
  const footer = address && (
    <ActionBar>
      {isPortableCallsign(callsign) && (
        <Notice icon="home-outline" title={address} message={t('lookup.homeLocationNote')} />
      )}
      <Button icon="map-marker-outline" label={t('lookup.useQth')} onPress={() => copyLocation(lookup.result)} />
    </ActionBar>
  )
  return (
    <BottomSheet isFullHeight title={callsign} footer={footer} onDismiss={onDismiss}>
      <LookupCards callsign={callsign} lookup={lookup} onUseLocation={copyLocation} onNavigate={openScreen} />
    </BottomSheet>
  )
}
