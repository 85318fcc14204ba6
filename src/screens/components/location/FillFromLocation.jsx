export function FillFromLocation() {
  return null
}
