import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { expirePremium, grantPremium } from '../../../dev/standIns/entitlements.js'
import { createNetworkStandIn } from '../../../dev/standIns/network.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'

async function openSubscriptionScreen({ outcome = 'purchased', ...options } = {}) {
  // The offer needs an `apiUrl`, but an offline device sends nothing to it. Completed purchases are tested end to end.
  const services = { config: { apiUrl: 'http://server.invalid' }, network: createNetworkStandIn({ isOnline: false }) }
  const app = await renderApp({ services, ...options })
  app.services.billing.setOptions({ outcome })
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }))
  await app.user.press(await screen.findByRole('button', { name: /^Subscription/ }))
  await screen.findByRole('heading', { name: 'Yamabiko Premium' })
  return app
}

const findSubscribeButton = () => screen.findByRole('button', { name: /^Subscribe/ })

test('shows the price and period from the store', async () => {
  await openSubscriptionScreen()
  expect(await findSubscribeButton()).toHaveTextContent('Subscribe · ¥300 a month')
})

test.each([
  ['cancelled', 'You haven’t been charged.'],
  ['refused', 'The store declined the purchase'],
  ['pending', /once the store confirms your payment/]
])('explains a purchase that is %s', async (outcome, expectedText) => {
  const { user } = await openSubscriptionScreen({ outcome })
  await user.press(await findSubscribeButton())
  expect(await screen.findByText(expectedText)).toBeVisible()
})

test('offers the purchase again after the store was unreachable', async () => {
  const { user, services } = await openSubscriptionScreen({ outcome: 'unreachable' })
  await screen.findByText('Couldn’t reach the store')
  services.billing.setOptions({ outcome: 'purchased' })
  await user.press(screen.getByRole('button', { name: 'Try again' }))
  expect(await findSubscribeButton()).toBeEnabled()
})

test('says that there is nothing to restore', async () => {
  const { user } = await openSubscriptionScreen()
  await user.press(screen.getByRole('button', { name: 'Restore purchase' }))
  expect(await screen.findByText('No subscription found')).toBeVisible()
})

test('lets a subscriber open the store to manage the subscription', async () => {
  const { user, services } = await openSubscriptionScreen({ actions: [grantPremium()] })
  await user.press(screen.getByRole('button', { name: 'Manage subscription' }))
  expect(services.billing.getManagementOpenCount()).toBe(1)
})

test('tells a lapsed subscriber that the log is unchanged', async () => {
  await openSubscriptionScreen({ actions: [expirePremium()] })
  expect(await screen.findByText(/Your log is unchanged/)).toBeVisible()
})

test('lapses at the expiry while the screen is open', async () => {
  const { store } = await openSubscriptionScreen({ actions: [grantPremium()] })
  await act(async () => store.dispatch(grantPremium({ remainingMs: 1000 })))
  expect(await findSubscribeButton()).toBeVisible()
})

test.each([
  ['Terms of use', 'termsUrl'],
  ['Privacy policy', 'privacyUrl']
])('opens %s in the browser', async (name, settingName) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue()
  const { user, services } = await openSubscriptionScreen()
  await user.press(screen.getByRole('link', { name }))
  expect(openUrl).toHaveBeenLastCalledWith(services.config[settingName])
})
