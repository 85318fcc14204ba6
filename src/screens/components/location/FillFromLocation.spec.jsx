import { screen } from '@testing-library/react-native'

import { grantPremium } from '../../../../dev/standIns/entitlements.js'
import { renderApp } from '../../../../test/screens/renderApp.jsx'

/** Presses the button on a new contact's form. The device has no server, like one without a signal. */
async function fillFromLocation(scenarioName, { actions = [grantPremium()] } = {}) {
  const app = await renderApp({ actions })
  app.services.location.setScenario(scenarioName)
  await app.user.press(await screen.findByRole('button', { name: 'Add contact' }))
  await app.user.press(await screen.findByRole('button', { name: /^My station/ }))
  await app.user.press(screen.getByRole('button', { name: 'Fill from location' }))
  return app
}

test('opens Subscription for a user without one', async () => {
  await fillFromLocation('mountTakao', { actions: [] })
  expect(await screen.findByRole('heading', { name: 'Yamabiko Premium' })).toBeVisible()
})

test('fills coordinates, grid and altitude without a signal', async () => {
  await fillFromLocation('mountTakao')
  await screen.findByText(/Not available right now: address, weather/)
  expect(screen.getByLabelText('My QTH')).toHaveDisplayValue('35.6252,139.2437')
  expect(screen.getByLabelText('My grid')).toHaveDisplayValue('PM95OP')
  expect(screen.getByLabelText('Altitude (m)')).toHaveDisplayValue('599')
})

test('fills the area code only when the user chooses a nearby municipality', async () => {
  const { user } = await fillFromLocation('mountTakao')
  const chooseButton = await screen.findByRole('button', { name: /^Choose a nearby city or town/ })
  expect(screen.getByLabelText('My JCC/JCG')).toHaveDisplayValue('')
  await user.press(chooseButton)
  await user.press(await screen.findByRole('radio', { name: /東京都八王子市/ }))
  expect(screen.getByLabelText('My JCC/JCG')).toHaveDisplayValue('1002')
})

test('warns about an accuracy worse than 500 m', async () => {
  await fillFromLocation('poorAccuracy')
  expect(await screen.findByText('Position may be off by 1,800 m')).toBeVisible()
})

test('explains a timeout', async () => {
  await fillFromLocation('timeout')
  expect(await screen.findByText('Couldn’t find your position')).toBeVisible()
})

test.each([
  ['permissionDenied', 'permission'],
  ['servicesOff', 'service']
])('links the failure %s to the %s settings', async (scenarioName, expectedSettings) => {
  const { user, services } = await fillFromLocation(scenarioName)
  await user.press(await screen.findByRole('button', { name: 'Open settings' }))
  expect(services.location.getOpenedSettings()).toEqual([expectedSettings])
})
