/**
 * The notifications service, plus `getState`, `setState`, `subscribeToState` and `pressReminder` for tests and dev
 * controls. `promptAnswer` is the permission that the simulated user chooses when asked.
 */
export function createNotificationsStandIn(initialState) {
  const stateListeners = new Set()
  let state = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    reminder: null,
    wereSettingsOpened: false,
    ...initialState
  }
  let pressListener = null
  let isLaunchedByPress = false

  function setState(changes) {
    state = { ...state, ...changes }
    for (const listener of stateListeners) listener()
  }

  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') setState({ permission: state.promptAnswer })
    },
    scheduleReminder: async (reminder) => setState({ reminder }),
    cancelReminder: async () => setState({ reminder: null }),
    openSettings: async () => setState({ wereSettingsOpened: true }),
    subscribeToPresses(listener) {
      pressListener = listener
      if (isLaunchedByPress) listener()
      isLaunchedByPress = false
      return () => {
        pressListener = null
      }
    },

    getState: () => state,
    setState,
    subscribeToState(listener) {
      stateListeners.add(listener)
      return () => stateListeners.delete(listener)
    },
    /** Before the app has started, this simulates a cold start from the notification. */
    pressReminder() {
      if (pressListener) pressListener()
      else isLaunchedByPress = true
    }
  }
}
