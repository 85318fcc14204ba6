export function LookupControls() {
  return null
}
