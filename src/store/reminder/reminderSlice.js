import { createSlice } from '@reduxjs/toolkit'

/** `weekday` is 0 (Sunday) to 6, and `time` is `HH:mm`, both in the device's time zone. */
export const reminderSlice = createSlice({
  name: 'reminder',
  initialState: { enabled: false, weekday: 0, time: '19:00' },
  reducers: {
    updateReminderSetting(state, { payload: changes }) {
      Object.assign(state, changes)
    }
  }
})

export const { updateReminderSetting } = reminderSlice.actions
export const selectReminderSetting = reminderSlice.selectSlice
