import {
  enterCode,
  getVisibleText,
  openSyncScreen,
  pressDialogButton,
  requestCode,
  signIn,
  signInAndSync,
  submitEmail,
  waitForMessage
} from '../../browser/syncSteps.js'
import { createApiClient } from '../../sync/apiClient.js'
import { createWireQso, createWireQsos, getMailedCode, getWrongCode } from '../../sync/syncFixtures.js'

/** Lets `passedCount` requests to `urlPattern` through and leaves the later ones unanswered. */
function stallRequests(app, urlPattern, passedCount) {
  let requestCount = 0
  return app.page.route(urlPattern, (route) => {
    requestCount += 1
    if (requestCount <= passedCount) return route.continue()
  })
}

export async function showSignIn({ openApp, captureState, language, server }) {
  const email = `ja1qrp.${language}@example.com`
  const app = await openApp()
  await openSyncScreen(app)
  await captureState('signed-out')

  await app.pressButton(app.t('sync.intro.signIn'))
  await submitEmail(app, 'ja1qrp@example')
  await app.callService('network', 'setIsOnline', false)
  await captureState('email-invalid-offline')

  await app.callService('network', 'setIsOnline', true)
  await submitEmail(app, email)
  await waitForMessage(app, 'sync.code.sentTo')
  await enterCode(app, '4821')
  await captureState('code')

  await enterCode(app, getWrongCode(getMailedCode(server, email)))
  await waitForMessage(app, 'sync.errors.wrongCode')
  await captureState('code-wrong')

  await server.pool.query('UPDATE sign_in_codes SET expires_at = now()')
  await enterCode(app, getMailedCode(server, email))
  await waitForMessage(app, 'sync.errors.expiredCode')
  await captureState('code-expired')
}

export async function showStatuses({ openApp, captureState, language, server }) {
  const app = await openApp({ sampleQsoCount: 20 })
  await signInAndSync(app, server, `jh3qra.${language}@example.com`)
  await captureState('synced')

  await app.callService('network', 'setIsOnline', false)
  await app.seedLog({ qsos: [{ callsign: 'JA2QRB' }, { callsign: 'JR6QRZ' }] })
  await captureState('offline')

  await app.page.route('**/sync/**', (route) => route.abort())
  await app.callService('network', 'setIsOnline', true)
  await waitForMessage(app, 'sync.status.failed.title')
  await captureState('failed')

  await app.page.getByRole('switch').click()
  await captureState('switched-off')

  await app.page.unrouteAll()
  await server.pool.query('DELETE FROM auth_tokens')
  await app.page.getByRole('switch').click()
  await waitForMessage(app, 'sync.status.expired.message')
  await captureState('expired')

  await app.pressButton(app.t('common.back'))
  await captureState('settings-row')
}

export async function showProgress({ openApp, captureState, language, server }) {
  const uploadingApp = await openApp({ sampleQsoCount: 2400 })
  await stallRequests(uploadingApp, '**/sync/push', 4)
  await signIn(uploadingApp, server, `upload.${language}@example.com`)
  await uploadingApp.page.locator('[role=progressbar][aria-valuenow]').waitFor()
  await captureState('progress-push')

  const client = await createApiClient(server, `download.${language}@example.com`)
  for (const qsoCount of [500, 1]) await client.pushRecords({ qsos: createWireQsos(qsoCount) })
  const downloadingApp = await openApp()
  await stallRequests(downloadingApp, '**/sync/pull*', 1)
  await signIn(downloadingApp, server, client.session.email)
  await waitForMessage(downloadingApp, 'sync.progress.pull', { recordCount: 500 })
  await captureState('progress-pull')
}

export async function showRecordProblems({ openApp, captureState, language, server }) {
  const client = await createApiClient(server, `7k1qrc.${language}@example.com`)
  await client.pushRecords({ qsos: [createWireQso()] })
  const app = await openApp({
    qsos: [{}, { callsign: 'KH6/JA1QRAB/QRP', remarks: 'x'.repeat(70_000) }, { callsign: 'JR6QRZ', mode: 'SSTV' }]
  })
  await app.page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), presets: [{ id: 'from-newer-app' }] } })
  })
  await signIn(app, server, client.session.email)
  await waitForMessage(app, 'sync.status.incomplete.title')
  await captureState('duplicates')

  await app.pressButton(app.t('sync.duplicates.merge'))
  await captureState('merge-dialog')

  await pressDialogButton(app, 'sync.duplicates.merge')
  await waitForMessage(app, 'sync.duplicates.merged', { count: 1 })
  await getVisibleText(app, app.t('sync.rejected.title', { count: 2 })).evaluate((title) => title.scrollIntoView())
  await app.page.getByText(app.t('sync.rejected.invalid', { fieldLabel: app.t('common.fields.mode') })).waitFor()
  await captureState('rejected')
}

export async function showAccountDialogs({ openApp, captureState, language, server }) {
  const app = await openApp({ qsos: [{}] })
  await signInAndSync(app, server, `yamabiko.mountain.portable.operator.${language}@radio-club.example.com`)
  await app.pressButton(app.t('sync.account.delete.action'))
  await app.page.route('**/account', (route) => route.abort())
  await pressDialogButton(app, 'sync.account.delete.action')
  await waitForMessage(app, 'sync.errors.unreachable')
  await captureState('delete-dialog-failed')

  await pressDialogButton(app, 'common.cancel')
  await app.pressButton(app.t('sync.account.signOut.action'))
  await captureState('sign-out-dialog')

  const otherEmail = `club.${language}@example.com`
  await pressDialogButton(app, 'sync.account.signOut.action')
  await requestCode(app, otherEmail)
  await enterCode(app, getMailedCode(server, otherEmail))
  await waitForMessage(app, 'sync.accountSwitch.title')
  await captureState('account-switch-dialog')
}
