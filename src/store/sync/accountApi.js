import { tokenResponseSchema } from '@yamabiko/core/sync'

import { remoteApi, storeApi } from '../apis/storeApi.js'
import { selectLanguage } from '../settings/settingsSlice.js'
import { parseResponseBody } from './parseResponseBody.js'
import { cancelRun } from './syncSlice.js'
import { getSyncState, resetSyncProgress, updateSyncState } from './syncStateRepository.js'
import { readToken, removeToken, writeToken } from './tokenStorage.js'

function requestSignInCode({ backend, getState }, email) {
  const body = { email, language: selectLanguage(getState()) }
  return backend.sendRequest({ method: 'POST', path: '/auth/code', body })
}

/**
 * Signs in with a verified session.
 * The token is stored last, so an interrupted sign-in leaves the device signed out.
 */
async function saveSession({ database, credentialStorage, dispatch }, { accountId, token, email }) {
  dispatch(cancelRun())
  await database.runTransaction(async (transaction) => {
    const previousState = await getSyncState(transaction)
    await updateSyncState(transaction, { accountId, email, isEnabled: true })
    if (previousState.accountId === accountId) return
    await resetSyncProgress(transaction)
    await updateSyncState(transaction, { lastSyncedAt: null })
  })
  await writeToken(credentialStorage, accountId, token)
}

/**
 * Signs in and returns null, unless the log was synced with another account before. Then it changes nothing and
 * returns `{ session, previousEmail }`; pass `session` to `confirmAccountSwitch` or `cancelAccountSwitch`.
 */
async function verifySignInCode(context, { email, code }) {
  const body = await context.backend.sendRequest({ method: 'POST', path: '/auth/token', body: { email, code } })
  const session = { ...parseResponseBody(tokenResponseSchema, body), email }
  const { accountId: previousAccountId, email: previousEmail } = await getSyncState(context.database)
  if (previousAccountId !== null && previousAccountId !== session.accountId) return { session, previousEmail }
  await saveSession(context, session)
  return null
}

/** Does not wait for the server, so that signing out works offline. An unrevoked token is held by nobody. */
function revokeToken({ backend }, { token }) {
  backend.sendRequest({ method: 'DELETE', path: '/auth/token', token }).catch(() => {})
}

/** Keeps the log, the queue, and the account id with its cursor, so that a later sign-in resumes or asks first. */
async function removeSession({ database, credentialStorage, dispatch }, accountId) {
  dispatch(cancelRun())
  await updateSyncState(database, { isEnabled: false })
  await removeToken(credentialStorage, accountId)
}

async function readSession({ database, credentialStorage }) {
  const { accountId } = await getSyncState(database)
  return { accountId, token: await readToken(credentialStorage, accountId) }
}

async function signOut(context) {
  const session = await readSession(context)
  await removeSession(context, session.accountId)
  if (session.token) revokeToken(context, session)
}

async function deleteAccount(context) {
  const { accountId, token } = await readSession(context)
  try {
    await context.backend.sendRequest({ method: 'DELETE', path: '/account', token })
  } catch (error) {
    if (error.status === 401) await removeToken(context.credentialStorage, accountId)
    throw error
  }
  await removeSession(context, accountId)
  await updateSyncState(context.database, { email: null })
}

function createAccountMutation(build, runOperation) {
  return build.mutation({
    query: (argument) => async (context) => {
      try {
        return await runOperation(context, argument)
      } finally {
        context.dispatch(storeApi.util.invalidateTags(['Sync']))
      }
    }
  })
}

export const accountApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: createAccountMutation(build, requestSignInCode),
    verifySignInCode: createAccountMutation(build, verifySignInCode),
    confirmAccountSwitch: createAccountMutation(build, saveSession),
    cancelAccountSwitch: createAccountMutation(build, revokeToken),
    signOut: createAccountMutation(build, signOut),
    deleteAccount: createAccountMutation(build, deleteAccount)
  })
})
