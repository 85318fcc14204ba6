export function ExportSettingsRow() {
  return null
}
