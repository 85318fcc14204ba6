export function LookupSheet() {
  return null
}
