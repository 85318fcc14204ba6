export function QsoMap() {
  return null
}
