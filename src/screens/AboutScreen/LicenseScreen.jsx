export function LicenseScreen() {
  return null
}
