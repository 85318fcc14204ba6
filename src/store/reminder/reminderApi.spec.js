import { createNotificationsStandIn } from '../../../dev/standIns/notifications.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { reminderApi } from './reminderApi.js'
import { updateReminderSetting } from './reminderSlice.js'

/** Starts with an outdated reminder and returns what is scheduled after the endpoint has run. */
async function scheduleReminder({ enabled = true, cardCount = 3, permission = 'granted' }) {
  const notifications = createNotificationsStandIn({ permission, reminder: { title: 'Outdated' } })
  const { store, callEndpoint } = await openTestStore({ notifications })
  store.dispatch(updateReminderSetting({ enabled, weekday: 3, time: '07:30' }))
  await callEndpoint(reminderApi.endpoints.scheduleReminder, { cardCount, content: { title: 'Current' } })
  return notifications.getState().reminder
}

test('schedules the reminder on the chosen local weekday and time', async () => {
  const firstTime = new Date((await scheduleReminder({})).firstTimestampMs)
  expect([firstTime.getDay(), firstTime.getHours(), firstTime.getMinutes()]).toEqual([3, 7, 30])
})

test.each([
  ['no card is queued', { cardCount: 0 }],
  ['it is switched off', { enabled: false }],
  ['the permission is denied', { permission: 'denied' }]
])('cancels the reminder when %s', async (_, conditions) => {
  expect(await scheduleReminder(conditions)).toBeNull()
})
