import { useNavigation } from '@react-navigation/native'
import { MAX_CALLSIGN_LENGTH, normalizeCallsign } from '@yamabiko/core'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ASCII_INPUT_PROPS, EmptyState, Screen, SearchField, useBackButton, useSnackbar } from '../../ui/index.js'
import { CheckInResults } from './CheckInResults.jsx'
import { useCardAction } from './useCardAction.js'

/** Searches the whole log by callsign. One tap marks a card received and clears the search for the next card. */
export function CheckInView({ onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const applyAction = useCardAction()
  const [searchText, setSearchText] = useState('')
  const inputRef = useRef(null)
  const callsignPart = normalizeCallsign(searchText)
  useBackButton(true, onClose)

  function changeSearchText(text) {
    // With the keyboard open, the previous card's snackbar would cover the results.
    showSnackbar(null)
    setSearchText(text)
  }

  function resetSearch() {
    setSearchText('')
    inputRef.current?.focus()
  }

  async function handleCardPress(card) {
    if (card.qslRcvd) return navigation.navigate('QsoDetail', { qsoId: card.id })
    const changedCount = await applyAction('markReceived', [card.id])
    if (changedCount > 0) resetSearch()
  }

  const searchField = (
    <SearchField
      {...ASCII_INPUT_PROPS}
      ref={inputRef}
      autoFocus
      label={t('qsl.checkIn.search')}
      placeholder={t('qsl.checkIn.search')}
      textVariant="monoStrong"
      maxLength={MAX_CALLSIGN_LENGTH}
      value={searchText}
      onChangeText={changeSearchText}
    />
  )

  return (
    <Screen title={t('qsl.checkIn.title')} leadingAction="back" onLeadingAction={onClose} headerContent={searchField}>
      {callsignPart === '' ? (
        <EmptyState
          icon="mailbox-open-outline"
          title={t('qsl.checkIn.prompt.title')}
          message={t('qsl.checkIn.prompt.message')}
        />
      ) : (
        <CheckInResults callsignPart={callsignPart} onCardPress={handleCardPress} onReset={resetSearch} />
      )}
    </Screen>
  )
}
