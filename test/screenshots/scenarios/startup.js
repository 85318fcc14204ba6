import { grantPremium } from '../../../dev/standIns/entitlements.js'

export async function showSampleLog({ openApp, captureState }) {
  const { page } = await openApp({ sampleQsoCount: 200 })
  await page
    .getByRole('button', { name: /J[A-S]\d/ })
    .first()
    .waitFor()
  await captureState('sample-log')
}

export async function showOpenFailure({ openApp, captureState }) {
  const { page, t } = await openApp({ databaseFault: 'open' })
  await page.getByText(t('common.startup.title')).waitFor()
  await captureState('open-failure')
}

export async function showCrash({ openApp, captureState }) {
  const qso = { callsign: 'JA3QRG', myQth: '東京都千代田区', theirQth: '大阪府大阪市北区' }
  const { page, t, pressButton } = await openApp({ qsos: [qso], actions: [grantPremium()] })
  await page.evaluate(() => {
    // React logs the error that the boundary catches, and a logged error fails a scenario.
    console.error = () => {}
    globalThis.preview.services.MapView = () => {
      throw new Error('MapView failed to render')
    }
  })
  await pressButton(/JA3QRG/)
  await page.getByText(t('common.crash.title')).waitFor()
  await captureState('crash')
}
