/** Submits `callsign` on the Lookup tab of the preview `app`. */
export async function submitLookup(app, callsign) {
  await app.openTab('Lookup')
  const searchBox = app.page.getByRole('searchbox', { name: app.t('lookup.search') })
  await searchBox.fill(callsign)
  await searchBox.press('Enter')
}

/** Opens the QSO form from the empty log and types `callsign`. */
export async function startQso(app, callsign) {
  await app.pressButton(app.t('log.empty.add'))
  await app.getField('common.fields.callsign').fill(callsign)
}
