/** The network service, plus `getIsOnline` and `setIsOnline` for tests and dev controls. */
export function createNetworkStandIn({ isOnline: initialIsOnline = true } = {}) {
  const listeners = new Set()
  let isOnline = initialIsOnline
  return {
    subscribe(listener) {
      listeners.add(listener)
      listener(isOnline)
      return () => listeners.delete(listener)
    },
    getIsOnline: () => isOnline,
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline
      for (const listener of listeners) listener(isOnline)
    }
  }
}
