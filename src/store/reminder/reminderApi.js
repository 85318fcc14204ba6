import { getNextReminderTime } from '@yamabiko/core'

import { storeApi } from '../apis/storeApi.js'
import { selectReminderSetting } from './reminderSlice.js'

async function scheduleReminder({ notifications, getState }, { cardCount, content }) {
  const setting = selectReminderSetting(getState())
  if (setting.enabled && cardCount > 0 && (await notifications.getPermission()) === 'granted') {
    await notifications.scheduleReminder({ ...content, firstTimestampMs: getNextReminderTime(setting).getTime() })
  } else {
    await notifications.cancelReminder()
  }
}

export const reminderApi = storeApi.enhanceEndpoints({ addTagTypes: ['NotificationPermission'] }).injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query({
      query: () => (services) => services.notifications.getPermission(),
      providesTags: ['NotificationPermission']
    }),
    requestNotificationPermission: build.mutation({
      query: () => (services) => services.notifications.requestPermission(),
      invalidatesTags: ['NotificationPermission']
    }),
    /** Replaces or cancels the weekly notification. `content` is `{ title, body, channelName }`. */
    scheduleReminder: build.mutation({ query: (argument) => (services) => scheduleReminder(services, argument) })
  })
})

export const { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } = reminderApi
