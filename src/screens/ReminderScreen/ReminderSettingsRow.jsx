import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useGetNotificationPermissionQuery } from '../../store/reminder/reminderApi.js'
import { selectReminderSetting } from '../../store/reminder/reminderSlice.js'
import { ListRow } from '../../ui/index.js'

export function ReminderSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { enabled, weekday, time } = useSelector(selectReminderSetting)
  const { data: permission = 'granted' } = useGetNotificationPermissionQuery()

  function describeReminder() {
    if (!enabled) return t('reminder.off')
    if (permission !== 'granted') return t('reminder.permission.title')
    return t('reminder.schedule', { weekday: t(`reminder.weekdays.${weekday}`), time })
  }

  return (
    <ListRow
      icon="bell-outline"
      title={t('reminder.title')}
      description={describeReminder()}
      onPress={() => navigation.navigate('Reminder')}
    />
  )
}
