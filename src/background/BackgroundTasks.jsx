import { useDeviceState } from './useDeviceState.js'
import { useEntitlementRefresh } from './useEntitlementRefresh.js'
import { useQslReminder } from './useQslReminder.js'
import { useSyncTriggers } from './useSyncTriggers.js'

/** Runs the work that belongs to no screen. It is mounted inside the navigator, so a task can navigate. */
export function BackgroundTasks() {
  useDeviceState()
  useEntitlementRefresh()
  useQslReminder()
  useSyncTriggers()
  return null
}
