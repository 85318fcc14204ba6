import { useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { useListQsosInfiniteQuery } from '../../store/qsos/qsoApi.js'
import { selectTimeZone } from '../../store/settings/settingsSlice.js'

/**
 * Returns the log's infinite `query` for `criteria` (search text and filters), and whether the whole log is empty.
 * One search runs at a time, and the next takes the latest criteria, so fast typing does not queue a scan per key.
 */
export function useLogQuery(criteria) {
  const timeZone = useSelector(selectTimeZone)
  const [activeCriteria, setActiveCriteria] = useState(criteria)
  const query = useListQsosInfiniteQuery({ ...activeCriteria, timeZone })
  if (!query.isFetching && !shallowEqual(criteria, activeCriteria)) setActiveCriteria(criteria)

  const isFiltered = Object.values(activeCriteria).some(Boolean)
  return { query, isLogEmpty: !isFiltered && query.currentData?.pages[0].rows.length === 0 }
}
