import { useNavigation } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query/react'
import { parseTypedDateRange } from '@yamabiko/core'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../store/entitlement/entitlementSlice.js'
import {
  useCountFilteredQsosQuery,
  useGetExportCountsQuery,
  useGetLastExportFormatQuery
} from '../../store/exporting/exportApi.js'
import { isPremiumFormat } from '../../store/exporting/writeExport.js'
import { selectTimeZone } from '../../store/settings/settingsSlice.js'

// Turbo HAMLOG appends every row that it imports, so sending a contact twice would duplicate it there.
const DEFAULT_SCOPE_BY_FORMAT = { csv: 'all', hamlog: 'unexported', adif: 'all' }

/**
 * The user's choices, the `filter` that they amount to, and its `qsoCount`, which is undefined while it is counted
 * or while the typed range is invalid. `scope` is `all`, `unexported` or `range`.
 */
export function useExportOptions() {
  const navigation = useNavigation()
  const isPremium = useSelector(selectIsPremium)
  const timeZone = useSelector(selectTimeZone)
  const [chosenFormat, setChosenFormat] = useState(null)
  const [lockedFormat, setLockedFormat] = useState(null)
  const [chosenScope, setScope] = useState(null)
  const [dateTexts, setDateTexts] = useState({ fromDate: '', toDate: '' })
  const lastFormatQuery = useGetLastExportFormatQuery()

  const isLocked = (candidate) => isPremiumFormat(candidate) && !isPremium
  // A locked format that was tapped last takes effect as soon as the user has subscribed.
  const format = [lockedFormat, chosenFormat, lastFormatQuery.data, 'csv'].find(
    (candidate) => candidate && !isLocked(candidate)
  )
  const scope = chosenScope ?? DEFAULT_SCOPE_BY_FORMAT[format]
  const range = scope === 'range' ? parseTypedDateRange(dateTexts).range : null
  const filter = { format, timeZone, isUnexportedOnly: scope === 'unexported', ...range }

  const countsQuery = useGetExportCountsQuery(lastFormatQuery.isLoading ? skipToken : format)
  const rangeQuery = useCountFilteredQsosQuery(range ? filter : skipToken)
  const counts = countsQuery.data
  const countsByScope = { all: counts?.qsoCount, unexported: counts?.unexportedCount, range: rangeQuery.currentData }

  function setFormat(nextFormat) {
    setLockedFormat(isLocked(nextFormat) ? nextFormat : null)
    if (isLocked(nextFormat)) navigation.navigate('Subscription')
    else setChosenFormat(nextFormat)
  }

  return {
    query: rangeQuery.isError ? rangeQuery : countsQuery,
    filter,
    qsoCount: countsByScope[scope],
    form: { format, scope, dateTexts, countsByScope, isLocked, setFormat, setScope, setDateTexts }
  }
}
