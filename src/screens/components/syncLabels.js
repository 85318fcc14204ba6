/** Returns the sentence for a failed sign-in, account request or sync. */
export function getSyncErrorMessage(error, t) {
  return t([`sync.errors.${error.code}`, 'sync.errors.unexpected'])
}
