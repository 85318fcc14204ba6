import { skipToken } from '@reduxjs/toolkit/query'
import { MAX_CALLSIGN_LENGTH } from '@yamabiko/core'

import { useGetStationHistoryQuery, useSuggestStationsQuery } from '../../../store/stations/stationApi.js'
import { MIN_FRAGMENT_LENGTH } from '../../../store/stations/stationSuggestions.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useBand, useCallsign, useEditedQso, useFormSelector } from './formHooks.js'

function useHistoryOptions() {
  const { timeZone, getToday } = useFormatters()
  return { band: useBand(), today: getToday(), timeZone, excludedQsoId: useEditedQso()?.id }
}

export function useStationHistoryQuery(callsign) {
  return useGetStationHistoryQuery({ ...useHistoryOptions(), callsign })
}

function addsToText({ callsign, name, theirQth, theirAreaCode }, text) {
  return callsign === text ? Boolean(name || theirQth || theirAreaCode) : callsign.includes(text)
}

/** Returns the stations that match the callsign while it is being typed. There are none once one has been picked. */
export function useSuggestions() {
  const text = useCallsign()
  const historyOptions = useHistoryOptions()
  const isTyping = useFormSelector(
    ({ form, activeFieldName }) =>
      activeFieldName === 'callsign' && text !== form.suggestion?.callsign && text !== form.editedQso?.callsign
  )
  const isSearching = isTyping && text.length >= MIN_FRAGMENT_LENGTH && text.length <= MAX_CALLSIGN_LENGTH
  const { data: suggestions = [] } = useSuggestStationsQuery(isSearching ? { ...historyOptions, text } : skipToken)
  // Until the query for `text` ends, `data` holds the result for the previous text.
  return isSearching ? suggestions.filter((suggestion) => addsToText(suggestion, text)) : []
}
