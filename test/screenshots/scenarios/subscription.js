import { expirePremium, grantPremium } from '../../../dev/standIns/entitlements.js'

async function openSubscriptionScreen(openApp, { outcome = 'purchased', ...options } = {}) {
  const app = await openApp(options)
  await app.callService('billing', 'setOptions', { outcome })
  await app.openTab('Settings')
  await app.pressButton(app.t('subscription.title'))
  await app.page.getByText(app.t('subscription.pitch')).waitFor()
  return app
}

export async function showPurchaseOutcomes({ openApp, captureState, server }) {
  const { page, t, callService, pressButton } = await openSubscriptionScreen(openApp)
  const waitForOutcome = (outcome) => page.getByText(t(`subscription.outcome.${outcome}.message`)).waitFor()
  async function purchaseWithOutcome(outcome) {
    await callService('billing', 'setOptions', { outcome })
    await pressButton(/¥300/)
  }
  await captureState('free')

  await pressButton(t('subscription.restore'))
  await waitForOutcome('none')
  await captureState('nothing-to-restore')

  for (const outcome of ['cancelled', 'refused']) {
    await purchaseWithOutcome(outcome)
    await waitForOutcome(outcome)
    await captureState(outcome)
  }

  await purchaseWithOutcome('pending')
  await page.getByText(t('subscription.plan.pending.message')).waitFor()
  await captureState('pending')

  server.standIns.premium.failRequests(/subscriptions/)
  await purchaseWithOutcome('purchased')
  await waitForOutcome('unverified').finally(() => server.standIns.premium.failRequests(null))
  await captureState('unverified')
}

export async function showPlans({ openApp, captureState }) {
  const { dispatchAction } = await openSubscriptionScreen(openApp, { actions: [grantPremium()] })
  await captureState('active')
  await dispatchAction(grantPremium({ willRenew: false }))
  await captureState('ending')
  await dispatchAction(expirePremium())
  await captureState('lapsed')
}

export async function showUnreachableStore({ openApp, captureState }) {
  await openSubscriptionScreen(openApp, { outcome: 'unreachable' })
  await captureState('store-unreachable')
}

export async function showMissingOffer({ openApp, captureState }) {
  await openSubscriptionScreen(openApp, { config: { apiUrl: null } })
  await captureState('not-on-sale')
}
