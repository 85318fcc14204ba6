import { act, fireEvent, screen } from '@testing-library/react-native'
import { buildLookupResult } from '@yamabiko/core/lookup'

import { createJsonResponse, startFakeServer } from '../../../test/lookup/startFakeServer.js'
import { pressButton, pressControl } from '../../../test/screens/controls.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'

const LICENSE = {
  licensee: null,
  address: '東京都千代田区',
  areaCode: '100101',
  lat: 35.69,
  lon: 139.75,
  isMobile: true,
  expiry: '2999-05-31',
  licenseClass: '3AM',
  bands: ['7MHz', '430MHz']
}
const MEMBER = { status: 'found', record: { bureauForwarding: true, forwardingCallsign: null } }
const MEMBER_WITHOUT_FORWARDING = { status: 'found', record: { bureauForwarding: false, forwardingCallsign: null } }
const NON_MEMBER = { status: 'notFound' }
const UNAVAILABLE = { status: 'unavailable' }
const BUREAU_NOTE = 'The bureau may not forward this card'

let backend
let jarlAnswer
let app

beforeEach(async () => {
  jarlAnswer = MEMBER
  backend = await startFakeServer('', ({ url }) => {
    const answers = { mic: { status: 'found', record: [LICENSE] }, jarl: jarlAnswer }
    return createJsonResponse(200, buildLookupResult(url.pathname.split('/').pop(), answers))
  })
})
afterEach(() => backend.close())

const setIsOnline = (isOnline) => act(() => app.services.network.setIsOnline(isOnline))
const listRequestPaths = () => backend.requests.map((request) => request.url.pathname)

async function startApp(seed) {
  app = await renderApp({ ...seed, services: { config: { apiUrl: backend.url } } })
}

describe('Lookup tab', () => {
  async function openLookupTab(seed) {
    await startApp(seed)
    await pressControl('tab', 'Lookup')
  }

  async function typeCallsign(text, options) {
    await app.user.type(await screen.findByLabelText('Callsign to look up'), text, options)
  }

  async function showResult(callsign, seed) {
    await openLookupTab(seed)
    await typeCallsign(callsign)
    await screen.findByText(LICENSE.address)
  }

  test('sends one request while a portable callsign is typed', async () => {
    await showResult('ja1abc/7')
    expect(listRequestPaths()).toEqual(['/lookup/JA1ABC'])
  })

  test('shows the notice that MIC requires', async () => {
    await showResult('JA1ABC')
    expect(screen.getByText(/サービスの内容は総務省によって保証されたものではない/)).toBeOnTheScreen()
  })

  test('shows the country while the sources are loading', async () => {
    backend.pauseResponses()
    await openLookupTab()
    await typeCallsign('JA1ABC')
    await screen.findAllByText('Checking…')
    expect(screen.getByText('Japan')).toBeOnTheScreen()
  })

  test('explains an invalid callsign', async () => {
    await openLookupTab()
    await typeCallsign('ABC', { submitEditing: true })
    expect(await screen.findByText('A callsign has at least one letter and one digit.')).toBeOnTheScreen()
  })

  test('says that membership lookup is disabled', async () => {
    jarlAnswer = { status: 'disabled' }
    await showResult('JA1ABC')
    expect(screen.getByText('Membership lookup isn’t offered at present')).toBeOnTheScreen()
  })

  test('completes a partial result on retry', async () => {
    jarlAnswer = UNAVAILABLE
    await showResult('JA1ABC')
    jarlAnswer = MEMBER
    await pressButton('Try again')
    expect(await screen.findByText('Member')).toBeOnTheScreen()
  })

  test('replaces a cached result on refresh', async () => {
    await showResult('JA1ABC')
    jarlAnswer = NON_MEMBER
    await pressButton('Refresh')
    expect(await screen.findByText('Not listed as a member')).toBeOnTheScreen()
  })

  test('keeps the result if a refresh fails', async () => {
    await showResult('JA1ABC')
    jarlAnswer = UNAVAILABLE
    await pressButton('Refresh')
    await screen.findByText(/Couldn’t refresh/)
    expect(screen.getByText('Member')).toBeOnTheScreen()
  })

  test('continues the lookup when the connection returns', async () => {
    await openLookupTab()
    await setIsOnline(false)
    await typeCallsign('JA1ABC')
    await screen.findByText(/You’re offline/)
    await setIsOnline(true)
    expect(await screen.findByText(LICENSE.address)).toBeOnTheScreen()
  })

  test('reopens a recent lookup from the cache', async () => {
    await showResult('JA1ABC')
    await pressButton('Clear search')
    await pressButton(/JA1ABC/)
    await screen.findByText('Member')
    expect(listRequestPaths()).toHaveLength(1)
  })

  test('clears the recent lookups after confirmation', async () => {
    await showResult('JA1ABC')
    await pressButton('Clear search')
    await pressButton('Clear recent lookups')
    await pressButton('Clear')
    expect(await screen.findByText('Look up a station')).toBeOnTheScreen()
  })

  test('opens an earlier contact made under a portable callsign', async () => {
    await showResult('JA1ABC', { qsos: [{ callsign: 'JA1ABC/7', remarks: 'On Mount Zao' }] })
    await pressButton(/5 Jan 2026 01:00 UTC/)
    expect(await screen.findByText('On Mount Zao')).toBeOnTheScreen()
  })

  test('adds the station to the blacklist', async () => {
    await showResult('JA1ABC')
    await pressButton('Add to blacklist')
    await pressButton('Save')
    expect(await screen.findByText('On your blacklist')).toBeOnTheScreen()
  })

  test('starts a contact with the callsign', async () => {
    await showResult('ja1abc/7')
    await pressButton('New QSO with this callsign')
    expect(await screen.findByLabelText('Callsign')).toHaveDisplayValue('JA1ABC/7')
  })
})

describe('lookup on the QSO form', () => {
  async function startQso(callsign) {
    await startApp()
    await pressButton(/^Add/)
    fireEvent.changeText(await screen.findByLabelText('Callsign'), callsign)
  }

  test.each([
    ['a non-member', NON_MEMBER],
    ['a member without forwarding', MEMBER_WITHOUT_FORWARDING]
  ])('warns about a bureau card to %s', async (description, answer) => {
    jarlAnswer = answer
    await startQso('JA1ABC')
    expect(await screen.findByText(BUREAU_NOTE)).toBeOnTheScreen()
  })

  test('looks up a two-letter suffix after a pause in typing', async () => {
    jarlAnswer = NON_MEMBER
    await startQso('JA1AB')
    expect(await screen.findByText(BUREAU_NOTE)).toBeOnTheScreen()
  })

  test('removes the warning when the callsign becomes incomplete', async () => {
    jarlAnswer = NON_MEMBER
    await startQso('JH1ABC')
    await screen.findByText(BUREAU_NOTE)
    await app.user.type(screen.getByLabelText('Callsign'), '{Backspace}')
    expect(screen.queryByText(BUREAU_NOTE)).toBeNull()
  })

  test('removes the warning for a direct card', async () => {
    jarlAnswer = NON_MEMBER
    await startQso('JA1ABC')
    await screen.findByText(BUREAU_NOTE)
    await pressButton(/Bureau/)
    await pressControl('radio', 'Direct')
    expect(screen.queryByText(BUREAU_NOTE)).toBeNull()
  })

  test('gives no warning if JARL did not answer', async () => {
    jarlAnswer = UNAVAILABLE
    await startQso('JA1ABC')
    await pressButton('Look up')
    await pressButton('Use QTH')
    expect(screen.queryByText(BUREAU_NOTE)).toBeNull()
  })

  test('says that the QTH of a portable station is its home location', async () => {
    await startQso('JA1ABC/7')
    await pressButton('Look up')
    expect(await screen.findByText(/This is the station’s home location/)).toBeOnTheScreen()
  })
})
