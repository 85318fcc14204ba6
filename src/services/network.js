import NetInfo from '@react-native-community/netinfo'

export function createNetworkService() {
  // NetInfo's default reachability test polls a third-party host. The connection state is all that the app needs.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    /** Calls `listener(isOnline)` with the current state and after each change. Returns the unsubscribe function. */
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false))
  }
}
