import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store/device/deviceSlice.js'
import { Notice } from '../../ui/index.js'
import { getSyncErrorMessage } from '../components/syncLabels.js'

/** Shows that the device is offline for as long as it is, and otherwise the last request's `error`, if any. */
export function RequestErrorNotice({ error }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  if (!isOnline) return <Notice icon="wifi-off" message={t('sync.errors.offline')} />
  if (!error || error.code === 'offline') return null
  return <Notice tone="error" message={getSyncErrorMessage(error, t)} />
}
