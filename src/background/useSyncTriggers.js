export function useSyncTriggers() {}
