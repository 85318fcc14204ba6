export function SignInCodeScreen() {
  return null
}
