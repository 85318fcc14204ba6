import { startQso, submitLookup } from '../../browser/lookupSteps.js'

const CALLSIGNS_BY_STATE = {
  'non-member': 'JA0QRH',
  'several-licences': 'JA1QR',
  expired: 'JA8QRD',
  'not-found': 'JA2QRM',
  'partly-unavailable': 'JA5QRL',
  unavailable: 'JA9QRT',
  foreign: 'VP2E/DL1ABC/QRP'
}

async function waitForResult({ page, t }) {
  await page.getByRole('heading', { name: t('lookup.license.title') }).waitFor()
  await page.getByText(t('lookup.status.loading')).first().waitFor({ state: 'detached' })
}

async function showResult(app, callsign) {
  await submitLookup(app, callsign)
  await waitForResult(app)
}

const scrollToEnd = ({ page }) => page.getByText('Web-API').evaluate((element) => element.scrollIntoView())

export async function showLookupResults({ openApp, captureState }) {
  const qsos = [1, 2, 3, 4].map((day) => ({
    callsign: day === 4 ? 'JA3QRG/3' : 'JA3QRG',
    name: '鈴木',
    datetimeUtc: `2026-12-0${day}T04:15:00.000Z`
  }))
  const app = await openApp({ qsos })
  await app.openTab('Lookup')
  await captureState('empty')

  await showResult(app, 'JA3QRG')
  await captureState('member')
  await scrollToEnd(app)
  await captureState('earlier-contacts')

  for (const [stateName, callsign] of Object.entries(CALLSIGNS_BY_STATE)) {
    await showResult(app, callsign)
    await captureState(stateName)
  }

  await submitLookup(app, 'QR')
  await captureState('invalid')
  await app.pressButton(app.t('common.clearSearch'))
  await captureState('recent')
  await app.pressButton(app.t('lookup.recent.clear'))
  await captureState('clear-recent')
}

export async function showLookupConnectionStates({ openApp, captureState, server }) {
  const app = await openApp({ blacklistEntries: [{ callsign: 'JR6QRZ', reason: 'QRM' }] })
  await showResult(app, 'JR6QRZ')
  await app.callService('network', 'setIsOnline', false)
  await captureState('offline')
  await app.pressButton(/saved on|保存した結果/)
  await captureState('offline-saved')

  await app.callService('network', 'setIsOnline', true)
  await app.page.route(`${server.url}/lookup/*`, () => {})
  await submitLookup(app, 'JA1ABC')
  await captureState('loading')
}

export async function showLookupSheet({ openApp, captureState }) {
  const app = await openApp()
  await startQso(app, 'JA0QRH/1')
  await app.page.getByText(app.t('lookup.bureauNote.title')).waitFor()
  await captureState('bureau-note')
  await app.pressButton(app.t('entry.station.lookUp'))
  await waitForResult(app)
  await captureState('sheet-portable')

  const clubApp = await openApp()
  await startQso(clubApp, 'JA1QR')
  await clubApp.pressButton(app.t('entry.station.lookUp'))
  await scrollToEnd(clubApp)
  await captureState('sheet-several-licences')
}
