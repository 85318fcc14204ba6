import { getMailedCode } from '../sync/syncFixtures.js'
import { openSettingsScreen } from './settingsSteps.js'

export function getVisibleText(app, text) {
  return app.page.getByText(text).filter({ visible: true }).last()
}

export function waitForMessage(app, key, values) {
  return getVisibleText(app, app.t(key, values)).waitFor()
}

export function openSyncScreen(app) {
  return openSettingsScreen(app, 'sync.title')
}

export async function submitEmail(app, email) {
  await app.getField('sync.signIn.email').fill(email)
  await app.pressButton(app.t('sync.signIn.sendCode'))
}

/** Goes from the signed-out Sync screen to the code screen. */
export async function requestCode(app, email) {
  await app.pressButton(app.t('sync.intro.signIn'))
  await submitEmail(app, email)
  await app.getField('sync.code.label').waitFor()
}

export function enterCode(app, code) {
  return app.getField('sync.code.label').fill(code)
}

/** Goes from a tab through the sign-in screens with the mailed code. It does not wait for the first sync. */
export async function signIn(app, server, email) {
  await openSyncScreen(app)
  await requestCode(app, email)
  await enterCode(app, getMailedCode(server, email))
}

export async function signInAndSync(app, server, email) {
  await signIn(app, server, email)
  await waitForMessage(app, 'sync.status.synced.title')
}

export function pressDialogButton(app, labelKey) {
  return app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t(labelKey), exact: true })
    .click()
}

/** Presses the button with `labelKey`, and then the button with the same label in the dialog that it opens. */
export async function pressAndConfirm(app, labelKey) {
  await app.pressButton(app.t(labelKey))
  await pressDialogButton(app, labelKey)
}
