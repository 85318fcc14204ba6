import { getBaseCallsign, normalizeCallsign, validateCallsign } from '@yamabiko/core'
import { getCallsignCompleteness } from '@yamabiko/core/lookup'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { ActionBar, ASCII_INPUT_PROPS, Button, Notice, Screen, SearchField } from '../../ui/index.js'
import { LookupCards } from './LookupCards.jsx'
import { RecentLookups } from './RecentLookups.jsx'
import { useStationLookup } from './useStationLookup.js'

/** A complete Japanese callsign is looked up as soon as it is typed, and any other when it is submitted. */
export function LookupScreen({ navigation }) {
  const { t } = useTranslation()
  const [search, setSearch] = useState({ text: '', isSubmitted: false })
  const callsign = normalizeCallsign(search.text)
  const errorCode = validateCallsign(callsign)
  const hasResult = !errorCode && (search.isSubmitted || getCallsignCompleteness(callsign) === 'complete')

  function submitCallsign(text) {
    Keyboard.dismiss()
    setSearch({ text, isSubmitted: true })
  }

  const searchField = (
    <SearchField
      {...ASCII_INPUT_PROPS}
      label={t('lookup.search')}
      placeholder={t('common.fields.callsign')}
      textVariant="monoStrong"
      value={search.text}
      onChangeText={(text) => setSearch({ text, isSubmitted: false })}
      onSubmitEditing={() => submitCallsign(callsign)}
    />
  )
  const footer = hasResult && (
    <ActionBar>
      <Button
        variant="accent"
        icon="plus"
        label={t('lookup.newQso')}
        onPress={() => navigation.navigate('QsoForm', { callsign })}
      />
    </ActionBar>
  )

  return (
    <Screen title={t('lookup.title')} headerContent={searchField} footer={footer}>
      {search.isSubmitted && errorCode && (
        <ActionBar>
          <Notice tone="error" message={t(`common.validation.${errorCode}`)} />
        </ActionBar>
      )}
      {hasResult ? (
        <StationResult key={getBaseCallsign(callsign)} callsign={callsign} onNavigate={navigation.navigate} />
      ) : (
        <RecentLookups typedText={callsign} onSelect={submitCallsign} />
      )}
    </Screen>
  )
}

function StationResult({ callsign, onNavigate }) {
  return <LookupCards callsign={callsign} lookup={useStationLookup(callsign)} onNavigate={onNavigate} />
}
