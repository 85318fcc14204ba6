import { createSelector } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'

import { createFormatters } from '../../i18n/createFormatters.js'
import { selectLanguage, selectTimeZone } from '../../store/settings/settingsSlice.js'

const selectFormatters = createSelector([selectLanguage, selectTimeZone], (language, timeZone) =>
  createFormatters({ language, timeZone })
)

/** Returns the display formats for the current language and time zone. */
export function useFormatters() {
  return useSelector(selectFormatters)
}
