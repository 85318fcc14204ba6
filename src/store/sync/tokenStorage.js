// The key names the account, so a token is never used with another account's cursor and queue.
const getTokenKey = (accountId) => `syncToken:${accountId}`

/** Returns the token of `accountId`, or null. A phone restored from a backup has an account but no token. */
export async function readToken(credentialStorage, accountId) {
  return accountId === null ? null : credentialStorage.getItem(getTokenKey(accountId))
}

export function writeToken(credentialStorage, accountId, token) {
  return credentialStorage.setItem(getTokenKey(accountId), token)
}

export function removeToken(credentialStorage, accountId) {
  return credentialStorage.removeItem(getTokenKey(accountId))
}
