/** Returns the locators and actions of the QSO form in `app`, a driver from `openApp`. */
export function createFormDriver({ page, t, getField, pressButton }) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true })
  const callsignField = getField('common.fields.callsign')
  return {
    callsignField,
    getSuggestion: (callsign) =>
      getControl('group', t('entry.suggestions')).getByRole('button').filter({ hasText: callsign }),
    getDigitKey: (key) => getControl('toolbar', t('entry.digitRow')).getByRole('button', { name: key }),
    pressSave: () => getControl('button', t('entry.save')).click(),
    async openNewForm() {
      await pressButton(new RegExp(`${t('log.newQso')}|${t('log.empty.add')}`))
      await callsignField.waitFor()
    },
    /** Fills the frequency and mode editor, which must be open. */
    async enterSignal(frequencyMhz, mode) {
      await getField('entry.fields.frequencyMhz').fill(frequencyMhz)
      await getControl('radio', mode).click()
    },
    waitForSaved: (callsign) => page.getByText(t('entry.saved.callsign', { callsign })).waitFor()
  }
}

/** Opens New QSO in `app` and returns the app's driver together with the form's. */
export async function openFormInApp(app) {
  const form = createFormDriver(app)
  await form.openNewForm()
  return { ...app, ...form }
}
