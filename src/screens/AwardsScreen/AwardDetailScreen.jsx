export function AwardDetailScreen() {
  return null
}
