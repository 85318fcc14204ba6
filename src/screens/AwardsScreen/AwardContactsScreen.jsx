export function AwardContactsScreen() {
  return null
}
