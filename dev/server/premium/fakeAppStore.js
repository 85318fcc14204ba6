import { generateKeyPairSync } from 'node:crypto'

import { createSigningChain } from './createSigningChain.js'
import { createSubscription } from './fakeSubscriptions.js'
import { readJwtClaims } from './readJwtClaims.js'

const APP_APPLE_ID = 1234567890
const SUBSCRIPTION_GROUP_ID = '20000001'
const STATUS_BY_STATE = { active: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 }
const HOST_BY_ENVIRONMENT = { Production: 'api.storekit.apple.com', Sandbox: 'api.storekit-sandbox.apple.com' }

function describeTransaction(subscription) {
  return {
    transactionId: subscription.id,
    originalTransactionId: subscription.id,
    bundleId: subscription.appIdentifier,
    productId: subscription.productId,
    subscriptionGroupIdentifier: SUBSCRIPTION_GROUP_ID,
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    environment: subscription.environment,
    purchaseDate: subscription.purchasedAtMs,
    expiresDate: subscription.expiresAtMs,
    signedDate: Date.now(),
    ...(subscription.state === 'refunded' && { revocationDate: Date.now(), revocationReason: 0 })
  }
}

function describeRenewal(subscription) {
  return {
    originalTransactionId: subscription.id,
    productId: subscription.productId,
    autoRenewStatus: Number(subscription.willRenew),
    gracePeriodExpiresDate: subscription.graceExpiresAtMs,
    environment: subscription.environment,
    signedDate: Date.now()
  }
}

/** The App Store Server API's subscription status endpoint, with its own certificate chain and API key. */
export function createFakeAppStore() {
  const { rootCertificate, signPayload } = createSigningChain()
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const subscriptions = []
  const credentials = {
    appAppleId: APP_APPLE_ID,
    issuerId: '00000000-0000-4000-8000-000000000000',
    keyId: 'FAKEKEY001',
    privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    rootCertificates: [rootCertificate]
  }

  /** Returns the new subscription with its `receipt`. A change to the returned object changes the store's answer. */
  function sellSubscription(overrides) {
    const subscription = createSubscription({ environment: 'Production', ...overrides })
    subscription.receipt = signPayload(describeTransaction(subscription))
    subscriptions.push(subscription)
    return subscription
  }

  async function registerRoutes(app) {
    app.get('/:host/inApps/v1/subscriptions/:transactionId', async (request, reply) => {
      const claims = readJwtClaims(request.headers.authorization?.replace('Bearer ', '') ?? '', apiKey.publicKey)
      if (claims?.aud !== 'appstoreconnect-v1' || claims.iss !== credentials.issuerId) return reply.code(401).send()

      const { host, transactionId } = request.params
      const subscription = subscriptions.find(({ id }) => id === transactionId)
      if (subscription?.appIdentifier !== claims.bid || HOST_BY_ENVIRONMENT[subscription.environment] !== host) {
        return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' })
      }
      const lastTransaction = {
        status: STATUS_BY_STATE[subscription.state],
        originalTransactionId: subscription.id,
        signedTransactionInfo: signPayload(describeTransaction(subscription)),
        signedRenewalInfo: signPayload(describeRenewal(subscription))
      }
      return {
        environment: subscription.environment,
        bundleId: subscription.appIdentifier,
        appAppleId: APP_APPLE_ID,
        data: [{ subscriptionGroupIdentifier: SUBSCRIPTION_GROUP_ID, lastTransactions: [lastTransaction] }]
      }
    })
  }

  return { credentials, subscriptions, sellSubscription, registerRoutes }
}
