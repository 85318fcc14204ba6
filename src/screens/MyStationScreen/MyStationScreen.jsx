import { findMunicipality, MAX_LINE_LENGTH, normalizeCallsign, validateCallsign } from '@yamabiko/core'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { geocodeStationProfile } from '../../store/geo/geocodeActions.js'
import { saveStationProfile, selectStationProfile } from '../../store/settings/settingsSlice.js'
import { ActionBar, ASCII_INPUT_PROPS, Button, Card, Screen, ScrollContent, Text, TextField } from '../../ui/index.js'
import { useDiscardGuard } from '../hooks/useDiscardGuard.jsx'

export function MyStationScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profile = useSelector(selectStationProfile)
  const [callsignText, setCallsignText] = useState(profile.myCallsign)
  const [qthText, setQthText] = useState(profile.defaultQth ?? '')
  const [isValidated, setIsValidated] = useState(false)
  const qthInputRef = useRef(null)

  const myCallsign = normalizeCallsign(callsignText)
  const defaultQth = qthText.trim() || null
  const errorCode = myCallsign === '' ? null : validateCallsign(myCallsign)
  const areaCode = defaultQth && findMunicipality(defaultQth)?.areaCode
  const hasChanges = myCallsign !== profile.myCallsign || defaultQth !== profile.defaultQth
  const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges)

  function handleSave() {
    setIsValidated(true)
    if (errorCode) return
    if (hasChanges) dispatch(saveStationProfile({ myCallsign, defaultQth }))
    dispatch(geocodeStationProfile())
    leaveScreen()
  }

  return (
    <Screen
      title={t('settings.myStation.title')}
      leadingAction="back"
      footer={
        <ActionBar>
          <Button label={t('common.save')} onPress={handleSave} />
        </ActionBar>
      }
    >
      <ScrollContent>
        <Card>
          <Text color="secondaryText">{t('settings.myStation.explanation')}</Text>
          <TextField
            {...ASCII_INPUT_PROPS}
            label={t('common.fields.myCallsign')}
            textVariant="monoLarge"
            returnKeyType="next"
            submitBehavior="submit"
            value={callsignText}
            error={isValidated && errorCode && t(`common.validation.${errorCode}`)}
            onChangeText={setCallsignText}
            onBlur={() => setIsValidated(true)}
            onSubmitEditing={() => qthInputRef.current.focus()}
          />
          <TextField
            ref={qthInputRef}
            label={t('settings.myStation.defaultQth')}
            maxLength={MAX_LINE_LENGTH}
            returnKeyType="done"
            value={qthText}
            hint={areaCode ? `${t('common.fields.areaCode')} ${areaCode}` : t('settings.myStation.qthHint')}
            onChangeText={setQthText}
            onSubmitEditing={handleSave}
          />
        </Card>
      </ScrollContent>
      {discardDialog}
    </Screen>
  )
}
