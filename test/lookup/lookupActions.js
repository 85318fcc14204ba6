/** Submits `callsign` on the Lookup tab of the preview `app`. */
export async function submitLookup(app, callsign) {
  await app.openTab('Lookup')
  const searchBox = app.page.getByRole('searchbox', { name: app.t('lookup.search') })
  await searchBox.fill(callsign)
  await searchBox.press('Enter')
}

export function getFormField(app, labelKey) {
  return app.page.getByRole('textbox', { name: app.t(labelKey), exact: true })
}

/** Opens the QSO form from the empty log and types `callsign`. */
export async function startQso(app, callsign) {
  await app.pressButton(app.t('log.empty.add'))
  await getFormField(app, 'common.fields.callsign').fill(callsign)
}
