import { createFormDriver } from '../browser/createFormDriver.js'
import { startQso, submitLookup } from '../browser/lookupSteps.js'
import { waitUntil } from '../timing/waitUntil.js'
import { openApp, server } from './openApp.js'

const { mic } = server.standIns.lookup
const UNAVAILABLE_TEXT = 'Online lookup unavailable'

beforeEach(async () => {
  await server.pool.query('DELETE FROM lookup_cache')
  mic.requests.length = 0
})

/** Waits for the lookup to end and returns the text of each card. */
async function readCards({ page }) {
  const getCard = (name) => page.getByRole('heading', { name, exact: true }).locator('xpath=../..')
  await getCard('JARL').filter({ hasNotText: 'Checking' }).waitFor()
  return {
    country: await getCard('Country').innerText(),
    jarl: await getCard('JARL').innerText(),
    license: await getCard('Licence record').innerText()
  }
}

async function lookUpOnNewDevice(callsign, options) {
  const app = await openApp(options)
  await submitLookup(app, callsign)
  return readCards(app)
}

describe('acceptance checks', () => {
  test('6. Offline lookup', async () => {
    expect(await lookUpOnNewDevice('JA1ABC', { isOnline: false })).toEqual({
      country: expect.stringContaining('Japan'),
      jarl: expect.stringContaining(UNAVAILABLE_TEXT),
      license: expect.stringContaining(UNAVAILABLE_TEXT)
    })
  })
})

describe('Lookup tab', () => {
  test.each([
    ['a member', 'ja3qrg', /Member.*forwards cards/s, /大阪府大阪市北区.*250101.*Not published/s],
    ['a non-member', 'JA0QRH', /Not listed as a member/, /聖籠町/],
    ['a member without forwarding', 'JR6QRZ', /Member.*doesn’t forward/s, /那覇市/],
    ['a member abroad', 'JE1QRJ', /via JA1ABC/, /No licence record found/],
    ['a club with two licences', 'JA1QR', /Member/, /無線クラブ.*Class 1 · Mobile.*Class 3 · Fixed/s],
    ['the older band format', 'JA1QRA', /Member/, /bands\s+MHz\s+7\s+50\s+430$/],
    ['an expired licence', 'JA8QRD', /Member/, /Licence expired.*31 Mar 2024/s],
    ['an unknown callsign', 'JA2QRM', /Membership unknown/, /No licence record found/],
    ['a refusal by MIC', 'JA4QRN', /Member/, UNAVAILABLE_TEXT],
    ['a changed JARL page', 'JA5QRL', UNAVAILABLE_TEXT, /千代田区/],
    ['a JARL timeout', 'JA7QRS', UNAVAILABLE_TEXT, /千代田区/],
    ['a failure of both sources', 'JA9QRT', UNAVAILABLE_TEXT, UNAVAILABLE_TEXT],
    ['a foreign callsign', 'W1AW', /licensed in Japan/, /licensed in Japan/]
  ])('shows %s', async (description, callsign, expectedJarlText, expectedLicenseText) => {
    expect(await lookUpOnNewDevice(callsign)).toMatchObject({
      jarl: expect.stringMatching(expectedJarlText),
      license: expect.stringMatching(expectedLicenseText)
    })
  })

  test('offers a cached result after a restart in airplane mode', async () => {
    const app = await openApp()
    await submitLookup(app, 'JA1ABC')
    await readCards(app)
    await app.restartApp()
    await app.callService('network', 'setIsOnline', false)

    await submitLookup(app, 'JA1ABC')
    await app.pressButton('Show the result saved on')

    expect((await readCards(app)).license).toContain('東京都千代田区')
  })
})

describe('lookup on the QSO form', () => {
  async function saveQso(app) {
    await app.getField('entry.fields.frequencyMhz').fill('7.025')
    await app.pressButton(/^Save$/)
    await app.page.getByRole('button', { name: /QSL queued/ }).waitFor()
  }

  const waitForCachedCount = (app, count) =>
    waitUntil(async () => (await app.queryDatabase('SELECT 1 FROM lookupResults')).length === count)

  test('saves the address, area code and coordinates that Use QTH copies', async () => {
    const app = await openApp()
    await startQso(app, 'JA3QRG')
    await app.pressButton('Look up')
    await app.pressButton('Use QTH')
    await saveQso(app)

    expect(await app.queryDatabase('SELECT theirQth, theirAreaCode, theirLat, theirLon FROM qsos')).toEqual([
      {
        theirQth: '大阪府大阪市北区',
        theirAreaCode: '250101',
        theirLat: expect.closeTo(34.7, 1),
        theirLon: expect.closeTo(135.5, 1)
      }
    ])
  })

  test('leaves a typed QTH unchanged when the reply arrives', async () => {
    const app = await openApp()
    const resumeResponses = mic.pauseResponses()
    await startQso(app, 'JA0QRH')
    await app.getField('entry.fields.theirQth').fill('弥彦山')

    resumeResponses()
    await app.page.getByText('bureau may not forward').waitFor()

    expect(await app.getField('entry.fields.theirQth').inputValue()).toBe('弥彦山')
  })

  test('saves and lists the contact while the lookup is pending', async () => {
    const app = await openApp()
    const heldRoutes = []
    await app.page.route(`${server.url}/lookup/*`, (route) => heldRoutes.push(route))
    await startQso(app, 'JA1ABC')
    await waitUntil(() => heldRoutes.length === 1)

    await saveQso(app)

    expect(await app.queryDatabase('SELECT callsign FROM qsos')).toEqual([{ callsign: 'JA1ABC' }])
  })

  test('drops a late reply for an earlier callsign', async () => {
    // Cached on the server, so that it is answered while MIC is paused.
    await fetch(`${server.url}/lookup/JH3QRA`)
    const app = await openApp()
    const resumeResponses = mic.pauseResponses()
    await startQso(app, 'JA0QRH')
    await waitUntil(() => mic.requests.length === 2)
    await app.getField('common.fields.callsign').fill('JH3QRA')
    await app.page.getByText('via JA3QRG').waitFor()

    resumeResponses()
    await waitForCachedCount(app, 2)

    expect(await app.page.getByText(/The bureau/).allInnerTexts()).toEqual(['The bureau forwards cards via JA3QRG'])
  })
})

test('saving a contact that a lookup started returns to the log', async () => {
  const app = await openApp()
  const form = createFormDriver(app)
  await submitLookup(app, 'JA1ABC')
  await app.pressButton('New QSO with this callsign')
  await form.enterSignal('7.025', 'CW')

  await form.pressSave()
  await form.callsignField.waitFor({ state: 'hidden' })

  expect(await app.page.getByRole('tab', { selected: true }).getAttribute('aria-label')).toBe('Log')
})
