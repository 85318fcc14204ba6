export function SubscriptionSettingsRow() {
  return null
}
