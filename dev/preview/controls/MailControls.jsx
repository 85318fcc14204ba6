export function MailControls() {
  return null
}
