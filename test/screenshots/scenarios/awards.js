const SEED = {
  sampleQsoCount: 300,
  qsos: [
    { callsign: 'JA1QRA', theirAreaCode: '250112', datetimeUtc: '1985-05-05T01:00:00.000Z', qslRcvd: true },
    { callsign: 'JA8QRB', theirAreaCode: '010101', theirQth: '北海道札幌市中央区', name: '佐藤', qslRcvd: true },
    { callsign: '8J100JARL/8/QRP', theirAreaCode: '010101', datetimeUtc: '2026-08-01T03:00:00.000Z' }
  ]
}

async function openAwards(openApp, seed) {
  const app = await openApp(seed)
  await app.pressButton(app.t('log.awards'))
  await app.page.getByText(app.t('awards.names.waja')).waitFor()
  return app
}

export async function showProgress({ openApp, captureState }) {
  const { page, t, pressButton } = await openAwards(openApp, SEED)
  await captureState('progress')
  await page.getByText(t('awards.footnote')).scrollIntoViewIfNeeded()
  await captureState('progress-end')
  await pressButton(t('common.fields.band'))
  await page.getByRole('radio').nth(1).waitFor()
  await captureState('band-filter')
}

export async function showWards({ openApp, captureState }) {
  const { page, t, pressButton } = await openAwards(openApp, SEED)
  await pressButton(t('awards.names.waku'))
  await page.getByRole('button', { name: /^01 / }).waitFor()
  await captureState('prefecture-groups')
  await pressButton('01 ')
  await page.getByText('010102').waitFor()
  await captureState('wards')
  await pressButton(/010101/)
  await page.getByText(`010101 · ${t('awards.allBands')}`).waitFor()
  await page
    .getByRole('button', { name: /JA8QRB/ })
    .last()
    .waitFor()
  await captureState('contacts')
}

export async function showPrefectures({ openApp, captureState }) {
  const { page, t, pressButton } = await openAwards(openApp, SEED)
  await pressButton(t('awards.names.waja'))
  await page.getByRole('tab', { name: t('awards.statuses.needed') }).waitFor()
  await captureState('prefectures')
}

export async function showCountries({ openApp, captureState }) {
  const { page, t, pressButton } = await openAwards(openApp, SEED)
  await pressButton(t('awards.names.countries'))
  await pressButton('AF ')
  await page.getByText('3B8').waitFor()
  await captureState('countries')
}

export async function showEmptyStates({ openApp, captureState }) {
  const { page, t, pressButton } = await openAwards(openApp, {})
  await captureState('empty-log')
  await pressButton(t('awards.names.ajd'))
  await page.getByRole('tab', { name: t('awards.statuses.confirmed') }).click()
  await page.getByText(t('awards.emptyStatuses.confirmed')).waitFor()
  await captureState('empty-status')
}
