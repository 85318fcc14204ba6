import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../screens/hooks/useServices.js'
import { useCountQueuedCardsQuery } from '../store/qsl/qslApi.js'
import { reminderApi, useGetNotificationPermissionQuery } from '../store/reminder/reminderApi.js'
import { selectReminderSetting } from '../store/reminder/reminderSlice.js'
import { useSnackbar } from '../ui/index.js'
import { useForegroundListener } from './useForegroundListener.js'

/** Keeps the weekly notification consistent with the setting and the queue, and opens To send when it is pressed. */
export function useQslReminder() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { notifications } = useServices()
  const setting = useSelector(selectReminderSetting)
  const { data: cardCount } = useCountQueuedCardsQuery()
  const { fulfilledTimeStamp: permissionReadAt, refetch: refetchPermission } = useGetNotificationPermissionQuery()
  const lastUpdateRef = useRef(Promise.resolve())

  // The permission and the time zone can change in the background. Each read schedules the reminder again.
  useForegroundListener(refetchPermission)

  useEffect(() => {
    if (cardCount === undefined) return
    const content = {
      title: t('reminder.notification.title', { count: cardCount }),
      body: t('reminder.notification.body'),
      channelName: t('reminder.title')
    }
    // Updates run in order, so that a slow one cannot overwrite a newer count.
    lastUpdateRef.current = lastUpdateRef.current.then(async () => {
      const { scheduleReminder } = reminderApi.endpoints
      const { error } = await dispatch(scheduleReminder.initiate({ cardCount, content }, { track: false }))
      if (error && setting.enabled) showSnackbar({ message: t('reminder.scheduleError') })
    })
  }, [cardCount, setting, permissionReadAt, t, dispatch, showSnackbar])

  useEffect(() => {
    const openQueue = () => navigation.popTo('Tabs', { screen: 'Qsl', params: { reminderPressedAt: Date.now() } })
    return notifications.subscribeToPresses(openQueue)
  }, [notifications, navigation])
}
