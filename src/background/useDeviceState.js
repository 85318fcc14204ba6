import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../screens/hooks/useServices.js'
import { getWriteErrorKey } from '../screens/hooks/useWrite.js'
import { selectPersistError, setDeviceLanguage, setPersistError } from '../store/device/deviceSlice.js'
import { useSnackbar } from '../ui/index.js'
import { useForegroundListener } from './useForegroundListener.js'

/** Follows the device's language, and reports a failed write of the persisted slices. */
export function useDeviceState() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { locale } = useServices()
  const showSnackbar = useSnackbar()
  const persistError = useSelector(selectPersistError)

  useForegroundListener(() => dispatch(setDeviceLanguage(locale.getLanguage())))

  useEffect(() => {
    if (!persistError) return
    showSnackbar({ message: t(getWriteErrorKey(persistError)) })
    dispatch(setPersistError(null))
  }, [persistError, showSnackbar, t, dispatch])
}
