import { useSyncExternalStore } from 'react'

import { reminderApi } from '../../../src/store/reminder/reminderApi.js'

export function NotificationControls({ services: { notifications }, store }) {
  const state = useSyncExternalStore(notifications.subscribeToState, notifications.getState)

  function setPermission(permission) {
    notifications.setState({ permission, wereSettingsOpened: false })
    // On a phone, the return from the system settings makes the app read the permission again.
    store?.dispatch(reminderApi.util.invalidateTags(['NotificationPermission']))
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <label>
        Permission
        <select value={state.permission} onChange={(event) => setPermission(event.target.value)}>
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      {state.wereSettingsOpened && <p>The app opened the system settings.</p>}
      {state.reminder ? (
        <>
          <p>Weekly from {new Date(state.reminder.firstTimestampMs).toLocaleString()}</p>
          <button onClick={notifications.pressReminder}>Press “{state.reminder.title}”</button>
        </>
      ) : (
        <p>No reminder is scheduled.</p>
      )}
    </fieldset>
  )
}
