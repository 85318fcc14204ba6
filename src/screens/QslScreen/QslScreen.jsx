export function QslScreen() {
  return null
}
