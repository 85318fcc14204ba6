import notifee, { AlarmType, AuthorizationStatus, EventType, RepeatFrequency, TriggerType } from '@notifee/react-native'
import { Linking, Platform } from 'react-native'

import { LIGHT_COLORS } from '../styles/colors.js'

// Identifies both the notification and its Android channel. Scheduling the same id replaces the earlier trigger.
const REMINDER_ID = 'qsl-reminder'

/** Returns `granted`, `denied` or, on iOS before the first request, `undetermined`. */
async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'
  const isDenied = authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(REMINDER_ID))
  return isDenied ? 'denied' : 'granted'
}

async function requestPermission() {
  await notifee.requestPermission({ badge: false, carPlay: false })
}

/** Schedules the notification for `firstTimestampMs` and every week after it. */
async function scheduleReminder({ title, body, channelName, firstTimestampMs }) {
  await notifee.createChannel({ id: REMINDER_ID, name: channelName, sound: 'default' })
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: {
        channelId: REMINDER_ID,
        smallIcon: 'ic_notification',
        color: LIGHT_COLORS.primary,
        pressAction: { id: 'default' }
      },
      ios: { sound: 'default' }
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstTimestampMs,
      repeatFrequency: RepeatFrequency.WEEKLY,
      // An inexact alarm needs no permission and still fires in Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
    }
  )
}

/** Must run while the bundle loads, because Android delivers background events before any component mounts. */
export function createNotificationsService() {
  let pressListener = null
  let hasPendingPress = false

  function reportPress() {
    hasPendingPress = !pressListener
    pressListener?.()
  }

  async function handleEvent({ type }) {
    if (type === EventType.PRESS) reportPress()
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  return {
    getPermission,
    requestPermission,
    scheduleReminder,
    cancelReminder: () => notifee.cancelNotification(REMINDER_ID),
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),

    /** Calls `listener` for each press, including the one that launched the app. Returns the unsubscribe function. */
    subscribeToPresses(listener) {
      pressListener = listener
      if (hasPendingPress) reportPress()
      // iOS reports the launching press as an event. Android may emit that event before JavaScript has loaded.
      if (Platform.OS === 'android') notifee.getInitialNotification().then((initial) => initial && reportPress())
      return () => {
        pressListener = null
      }
    }
  }
}
