import { grantPremium } from '../../../dev/standIns/entitlements.js'

const MY_STATION = { myCallsign: 'JA1QRP/1', myQth: '東京都千代田区' }
const QSO_BY_PATH_NAME = {
  domestic: { callsign: 'JA3QRG', theirQth: '大阪府大阪市北区' },
  'date-line': { callsign: 'W7/JA1QRZ/QRP/P', theirQth: '47.60,-122.33' },
  antipodal: { callsign: 'PY2QRA', theirGrid: 'GG66' }
}

async function openDetailScreen(openApp, qso, options) {
  const app = await openApp({ qsos: [{ ...MY_STATION, ...qso }], ...options })
  await app.pressButton(new RegExp(qso.callsign))
  return app
}

export async function showPaths({ openApp, captureState }) {
  for (const [pathName, qso] of Object.entries(QSO_BY_PATH_NAME)) {
    const { page } = await openDetailScreen(openApp, qso, { actions: [grantPremium()] })
    await page.locator('[data-visible-stations]').waitFor()
    await captureState(pathName)
  }
}

export async function showUnavailableMap({ openApp, captureState }) {
  const { page, t, dispatchAction } = await openDetailScreen(openApp, QSO_BY_PATH_NAME.domestic, { isOnline: false })
  await page.getByText(t('location.map.locked')).waitFor()
  await captureState('locked')
  await dispatchAction(grantPremium())
  await captureState('offline')
}

export async function showMissingCoordinates({ openApp, captureState }) {
  await openDetailScreen(openApp, { callsign: 'VK2QRB' })
  await captureState('no-qth')

  const qth = 'A ridge in the Blue Mountains National Park'
  const { page, t, pressButton } = await openDetailScreen(openApp, { callsign: 'VK2QRB', theirQth: qth })
  await captureState('not-geocoded')
  await pressButton(t('location.map.search'))
  await page.getByText(t('location.map.notFound', { qth })).waitFor()
  await captureState('not-found')
}

export async function showMapFailures({ openApp, captureState }) {
  const { page, t, dispatchAction } = await openDetailScreen(openApp, QSO_BY_PATH_NAME.domestic)
  await page.route(/world-atlas/, (route) => route.abort())
  await dispatchAction(grantPremium())
  await page.getByText(t('location.map.loadError')).waitFor()
  await captureState('load-error')

  const app = await openApp({ qsos: [{ ...MY_STATION, ...QSO_BY_PATH_NAME.domestic }] })
  await app.page.evaluate(() => (globalThis.preview.services.MapView = null))
  await app.pressButton(/JA3QRG/)
  await captureState('no-token')
}
