import { expirePremium, grantPremium } from '../../dev/standIns/entitlements.js'
import { openApp, server } from './openApp.js'

const PATH_QSO = { myCallsign: 'JA1QRP', myQth: '35.68,139.76', theirQth: '34.69,135.50' }

afterEach(() => server.standIns.premium.failRequests(null))

const getField = (page, name) => page.getByRole('textbox', { name, exact: true })

async function readFields(page, names) {
  const values = await Promise.all(names.map((name) => getField(page, name).inputValue()))
  return Object.fromEntries(names.map((name, index) => [name, values[index]]))
}

/** Waits for the map, and returns the labels of the stations that it has drawn inside its frame. */
function readMapStations(page) {
  return page.locator('[data-visible-stations]').getAttribute('data-visible-stations', { timeout: 90_000 })
}

async function openSubscriberForm() {
  const app = await openApp({ actions: [grantPremium()] })
  await app.pressButton('Add contact')
  await getField(app.page, 'Callsign').fill('JA3QRG')
  await getField(app.page, 'Frequency (MHz)').fill('7.025')
  await app.pressButton('My station')
  return app
}

async function saveAndOpenContact({ pressButton }) {
  await pressButton(/^Save$/)
  await pressButton(/JA3QRG/)
}

async function openSubscriptionFromMap() {
  const app = await openApp({ qsos: [PATH_QSO] })
  await app.pressButton(/JA1ABC/)
  await app.pressButton('Unlock with Premium')
  return app
}

describe('acceptance checks', () => {
  test('4. Distance', async () => {
    const app = await openSubscriberForm()
    await getField(app.page, 'My QTH').fill('35.68,139.76')
    await getField(app.page, 'QTH').fill('34.69,135.50')

    await saveAndOpenContact(app)

    expect(await readMapStations(app.page)).toBe('JA3QRG, My station')
    expect(await app.page.getByText('402.5 km', { exact: true }).isVisible()).toBe(true)
  })

  test('5. Location permission denied', async () => {
    const { page, callService, pressButton } = await openSubscriberForm()
    await callService('location', 'setScenario', 'permissionDenied')

    await pressButton('Fill from location')

    await page.getByText('Location permission is off').waitFor()
    const values = {
      'My QTH': '高尾山',
      'My JCC/JCG': '1002',
      'My grid': 'PM95',
      'Altitude (m)': '599',
      Weather: 'Fog'
    }
    for (const [name, value] of Object.entries(values)) await getField(page, name).fill(value)
    expect(await readFields(page, Object.keys(values))).toEqual(values)
  })
})

describe('fill from location', () => {
  const FILLED_VALUES = {
    'My QTH': '東京都八王子市',
    'My JCC/JCG': '1002',
    'My grid': 'PM95OP',
    'Altitude (m)': '599',
    Weather: 'Clear 18°C'
  }

  test.each([
    ['every provider answers', null, {}],
    ['the weather provider fails', /forecast/, { Weather: '' }],
    ['the geocoder fails', /geocode/, { 'My QTH': '35.6252,139.2437', 'My JCC/JCG': '' }]
  ])('fills what is available when %s', async (_description, failingPathPattern, expectedDifferences) => {
    const { page, pressButton } = await openSubscriberForm()
    server.standIns.premium.failRequests(failingPathPattern)

    await pressButton('Fill from location')

    await page
      .getByRole('link', { name: /Mapbox|Open-Meteo/ })
      .first()
      .waitFor()
    expect(await readFields(page, Object.keys(FILLED_VALUES))).toEqual({ ...FILLED_VALUES, ...expectedDifferences })
  })

  test('keeps a QTH that is typed before the address arrives', async () => {
    const { page, pressButton } = await openSubscriberForm()
    await page.route(/geo\/reverse/, async (route) => {
      await getField(page, 'My QTH').fill('高尾山')
      await route.continue()
    })

    await pressButton('Fill from location')

    await page.getByRole('link', { name: /Mapbox/ }).waitFor()
    expect(await getField(page, 'My QTH').inputValue()).toBe('高尾山')
  })

  test('saves the position of the device and not the centre of its municipality', async () => {
    const app = await openSubscriberForm()
    await app.pressButton('Fill from location')
    await app.page.getByRole('link', { name: /Mapbox/ }).waitFor()

    await saveAndOpenContact(app)

    expect(await app.queryDatabase('SELECT myLat, myLon FROM qsos')).toEqual([{ myLat: 35.625227, myLon: 139.243688 }])
  })
})

describe('map', () => {
  test('shows both ends of a geocoded path across the date line', async () => {
    const app = await openSubscriberForm()
    await getField(app.page, 'My QTH').fill('35.68,139.76')
    await getField(app.page, 'QTH').fill('Seattle')

    await saveAndOpenContact(app)

    expect(await readMapStations(app.page)).toBe('JA3QRG, My station')
  })

  test('is locked after a lapse, which keeps the contact', async () => {
    const { page, dispatchAction, pressButton } = await openApp({ qsos: [PATH_QSO], actions: [grantPremium()] })
    await pressButton(/JA1ABC/)

    await dispatchAction(expirePremium())

    await page.getByRole('button', { name: 'Unlock with Premium' }).waitFor()
    expect(await page.getByText('402.5 km').isVisible()).toBe(true)
  })
})

describe('subscription', () => {
  test.each(['apple', 'google'])('a purchase from %s returns to the unlocked map', async (storeName) => {
    const { page, callService, pressButton } = await openSubscriptionFromMap()
    await callService('billing', 'setOptions', { storeName })

    await pressButton('Subscribe')

    expect(await readMapStations(page)).toBe('JA1ABC, JA1QRP')
  })

  test('a pending payment unlocks the map when it is approved', async () => {
    const { page, callService, pressButton } = await openSubscriptionFromMap()
    await callService('billing', 'setOptions', { outcome: 'pending' })
    await pressButton('Subscribe')
    await page.getByText('Payment pending').filter({ visible: true }).waitFor()

    await callService('billing', 'approvePayment')

    expect(await readMapStations(page)).toBe('JA1ABC, JA1QRP')
  })

  test('an interrupted purchase completes at the next launch', async () => {
    const { page, pressButton, restartApp } = await openSubscriptionFromMap()
    server.standIns.premium.failRequests(/subscriptions/)
    await pressButton('Subscribe')
    await page.getByText('Couldn’t confirm your purchase yet').waitFor()
    server.standIns.premium.failRequests(null)

    await restartApp()

    await pressButton(/JA1ABC/)
    expect(await readMapStations(page)).toBe('JA1ABC, JA1QRP')
  })
})
