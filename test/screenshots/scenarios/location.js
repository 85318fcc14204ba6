import { grantPremium } from '../../../dev/standIns/entitlements.js'

export async function showFillFromLocation({ openApp, captureState }) {
  const { page, t, callService, dispatchAction, pressButton } = await openApp()
  await pressButton(t('log.empty.add'))
  await pressButton(t('common.fields.myStation'))

  async function captureSection(stateName) {
    const button = page.getByRole('button', { name: t('location.fill.button') })
    await button.evaluate((element) => element.scrollIntoView({ block: 'start' }))
    await captureState(stateName)
  }

  async function captureFill(stateName, scenarioName, expectedTextKey) {
    await callService('location', 'setScenario', scenarioName)
    await pressButton(t('location.fill.button'))
    await page.getByText(t(`location.fill.${expectedTextKey}`)).waitFor()
    await captureSection(stateName)
  }

  await captureSection('locked')
  await dispatchAction(grantPremium())
  await captureFill('permission-denied', 'permissionDenied', 'permissionDenied.title')
  await captureFill('services-off', 'servicesOff', 'servicesOff.title')
  await captureFill('timeout', 'timeout', 'timeout.title')
  await captureFill('filled', 'mountTakao', 'weatherCredit')
  await captureFill('poor-accuracy', 'poorAccuracy', 'inaccurate.message')
  await callService('network', 'setIsOnline', false)
  await captureFill('no-signal', 'mountTakao', 'nearestMunicipalities')
  await pressButton(t('location.fill.nearestMunicipalities'))
  await captureState('nearest-municipalities')
}
