import { generateKeyPairSync, randomBytes } from 'node:crypto'

import { createSubscription } from './fakeSubscriptions.js'
import { readJwtClaims } from './readJwtClaims.js'

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const PURCHASES_PATH = '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:packageName/purchases'
const PLAY_STATE_BY_STATE = {
  active: 'ACTIVE',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  pending: 'PENDING',
  expired: 'EXPIRED',
  refunded: 'EXPIRED'
}

function describeSubscription(subscription) {
  const { state, willRenew } = subscription
  const playState = state === 'active' && !willRenew ? 'CANCELED' : PLAY_STATE_BY_STATE[state]
  // Google moves the expiry time to the refund, or to the end of the grace period.
  const expiryMs = state === 'refunded' ? Date.now() : (subscription.graceExpiresAtMs ?? subscription.expiresAtMs)
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'JP',
    startTime: new Date(subscription.purchasedAtMs).toISOString(),
    subscriptionState: `SUBSCRIPTION_STATE_${playState}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.acknowledgementCount > 0 ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: new Date(expiryMs).toISOString(),
        // Google omits a false boolean.
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {}
      }
    ]
  }
}

function sendError(reply, code, message) {
  return reply.code(code).send({ error: { code, message, errors: [{ message, domain: 'androidpublisher' }] } })
}

/** Google's OAuth token endpoint and the Play Developer API's subscription endpoints, with one service account. */
export function createFakePlayStore() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const accessToken = randomBytes(24).toString('base64url')
  const subscriptions = []
  const serviceAccount = {
    client_email: 'receipts@yamabiko.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' })
  }

  /** Returns the new subscription with its `receipt`. A change to the returned object changes the store's answer. */
  function sellSubscription(overrides) {
    const receipt = `${randomBytes(12).toString('hex')}.${randomBytes(90).toString('base64url')}`
    const subscription = createSubscription({ receipt, acknowledgementCount: 0, ...overrides })
    subscriptions.push(subscription)
    return subscription
  }

  /** Returns a route handler that authorizes the request and passes its subscription to `handleSubscription`. */
  function createHandler(handleSubscription) {
    return async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return sendError(reply, 401, 'Invalid Credentials')
      const subscription = subscriptions.find(({ receipt }) => receipt === params.token)
      if (subscription?.appIdentifier !== params.packageName) return sendError(reply, 400, 'Invalid Value')
      if (subscription.state === 'purged') return sendError(reply, 410, 'The purchase has been expired for too long.')
      return handleSubscription(subscription, reply)
    }
  }

  async function registerRoutes(app) {
    app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
      Object.fromEntries(new URLSearchParams(body))
    )
    app.post('/oauth2.googleapis.com/token', async (request, reply) => {
      const claims = readJwtClaims(request.body.assertion, publicKey)
      if (claims?.iss !== serviceAccount.client_email || claims.scope !== API_SCOPE) {
        return reply.code(400).send({ error: 'invalid_grant', error_description: 'Invalid JWT Signature.' })
      }
      return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' }
    })
    app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, createHandler(describeSubscription))
    app.post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
      createHandler((subscription, reply) => {
        subscription.acknowledgementCount += 1
        return reply.code(204).send()
      })
    )
  }

  return { serviceAccount, subscriptions, sellSubscription, registerRoutes }
}
