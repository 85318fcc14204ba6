import { getLocalDate, getNextReminderTime } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { useCountQueuedCardsQuery } from '../../store/qsl/qslApi.js'
import { useGetNotificationPermissionQuery } from '../../store/reminder/reminderApi.js'
import { Notice } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { useServices } from '../hooks/useServices.js'

/** Says when the enabled reminder `setting` fires next, or why it will not. */
export function ReminderStatus({ setting, onRequestPermission }) {
  const { t } = useTranslation()
  const { formatWeekdayDate } = useFormatters()
  const { notifications } = useServices()
  const { data: permission, isFetching } = useGetNotificationPermissionQuery()
  const { data: cardCount } = useCountQueuedCardsQuery()

  if (isFetching || cardCount === undefined) return null
  if (permission !== 'granted') {
    // iOS lists an app under Notifications only after it has asked once.
    const isDenied = permission === 'denied'
    const action = isDenied
      ? { label: t('common.openSystemSettings'), onPress: () => notifications.openSettings() }
      : { label: t('reminder.permission.allow'), onPress: onRequestPermission }
    return (
      <Notice
        icon="bell-off-outline"
        title={t('reminder.permission.title')}
        message={t(isDenied ? 'reminder.permission.denied' : 'reminder.permission.undetermined')}
        action={action}
      />
    )
  }
  if (cardCount === 0) {
    return <Notice tone="success" title={t('reminder.idle.title')} message={t('reminder.idle.message')} />
  }
  const date = formatWeekdayDate(getLocalDate(getNextReminderTime(setting)))
  return (
    <Notice
      tone="primary"
      icon="bell-ring-outline"
      title={t('reminder.next', { date, time: setting.time })}
      message={t('reminder.notification.title', { count: cardCount })}
    />
  )
}
