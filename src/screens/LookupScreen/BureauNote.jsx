export function BureauNote() {
  return null
}
