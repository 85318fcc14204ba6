import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useRequestNotificationPermissionMutation } from '../../store/reminder/reminderApi.js'
import { selectReminderSetting, updateReminderSetting } from '../../store/reminder/reminderSlice.js'
import { Screen, ScrollContent, SwitchRow } from '../../ui/index.js'
import { ReminderStatus } from './ReminderStatus.jsx'
import { ScheduleCard } from './ScheduleCard.jsx'

export function ReminderScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const setting = useSelector(selectReminderSetting)
  const [requestPermission, { isLoading: isRequestingPermission }] = useRequestNotificationPermissionMutation()

  const updateSetting = (changes) => dispatch(updateReminderSetting(changes))

  function setEnabled(enabled) {
    if (enabled) requestPermission()
    updateSetting({ enabled })
  }

  return (
    <Screen title={t('reminder.title')} leadingAction="back">
      <ScrollContent>
        <SwitchRow
          isCard
          title={t('reminder.switch.title')}
          description={t('reminder.switch.description')}
          value={setting.enabled}
          onChange={setEnabled}
        />
        {setting.enabled && !isRequestingPermission && (
          <ReminderStatus setting={setting} onRequestPermission={() => requestPermission()} />
        )}
        <ScheduleCard setting={setting} onChange={updateSetting} />
      </ScrollContent>
    </Screen>
  )
}
