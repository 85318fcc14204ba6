export function QsoFormScreen() {
  return null
}
