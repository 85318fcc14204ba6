import Fastify from 'fastify'
import { z } from 'zod'

import { HttpError } from '../../server/errors.js'
import { createAppleVerifier } from '../../server/subscriptions/appleVerifier.js'
import { createGoogleVerifier } from '../../server/subscriptions/googleVerifier.js'
import { DEV_PRODUCT_ID } from '../standIns/entitlements.js'
import { createFakeAppStore } from './premium/fakeAppStore.js'
import { FAKE_MAPBOX_TOKEN, registerFakeMapbox } from './premium/fakeMapbox.js'
import { registerFakeOpenMeteo } from './premium/fakeOpenMeteo.js'
import { createFakePlayStore } from './premium/fakePlayStore.js'
import { APP_IDENTIFIER, SUBSCRIPTION_CHANGES } from './premium/fakeSubscriptions.js'

const PURCHASE_SCHEMA = z.object({ storeName: z.enum(['apple', 'google']) })
const CHANGE_SCHEMA = z.object({ receipt: z.string(), change: z.enum(Object.keys(SUBSCRIPTION_CHANGES)) })

/** Registers the routes through which the billing stand-in buys from the fake `stores`. */
function registerPurchaseRoutes(app, stores) {
  app.post('/dev/purchases', { schema: { body: PURCHASE_SCHEMA } }, async (request) => {
    const { receipt } = stores[request.body.storeName].sellSubscription()
    return { receipt }
  })
  app.post('/dev/purchases/changes', { schema: { body: CHANGE_SCHEMA } }, async (request, reply) => {
    const subscriptions = Object.values(stores).flatMap((store) => store.subscriptions)
    const subscription = subscriptions.find(({ receipt }) => receipt === request.body.receipt)
    if (!subscription) throw new HttpError(404, 'purchaseNotFound', 'The fake stores forget purchases at a restart')
    Object.assign(subscription, SUBSCRIPTION_CHANGES[request.body.change](subscription))
    return reply.code(204).send()
  })
}

/**
 * Starts one loopback server that speaks for Mapbox, Open-Meteo, the App Store and Google Play. `requestUrls` records
 * its requests. After `failRequests(pattern)`, a request whose path matches gets status 500.
 */
export async function startPremiumUpstreams() {
  const stores = { apple: createFakeAppStore(), google: createFakePlayStore() }
  const currentWeather = { temperature_2m: 18.2, weather_code: 0 }
  const requestUrls = []
  let failingPathPattern = null

  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 16_384 } })
  app.addHook('onRequest', async (request, reply) => {
    requestUrls.push(new URL(request.url, app.listeningOrigin))
    if (failingPathPattern?.test(request.url)) await reply.code(500).send({ message: 'Simulated failure' })
  })
  app.register(registerFakeMapbox)
  app.register(registerFakeOpenMeteo, { currentWeather })
  app.register(stores.apple.registerRoutes)
  app.register(stores.google.registerRoutes)
  const origin = await app.listen({ host: '127.0.0.1', port: 0 })

  /** Sends every request of the stores' libraries, Google's token request included, to the loopback server. */
  function fetchFromFake(url, options) {
    const { host, pathname, search } = new URL(url)
    return fetch(`${origin}/${host}${pathname}${search}`, options)
  }

  const verifierOptions = { productId: DEV_PRODUCT_ID, fetchImplementation: fetchFromFake }
  const receiptVerifiers = {
    apple: createAppleVerifier({
      ...verifierOptions,
      bundleId: APP_IDENTIFIER,
      credentials: stores.apple.credentials,
      enableOnlineChecks: false
    }),
    google: createGoogleVerifier({
      ...verifierOptions,
      packageName: APP_IDENTIFIER,
      serviceAccount: stores.google.serviceAccount
    })
  }

  return {
    environment: { MAPBOX_API_URL: origin, MAPBOX_ACCESS_TOKEN: FAKE_MAPBOX_TOKEN, WEATHER_API_URL: origin },
    providers: { receiptVerifiers },
    registerDevRoutes: (devServer) => registerPurchaseRoutes(devServer, stores),
    close: () => app.close(),
    stores,
    currentWeather,
    requestUrls,
    failRequests(pathPattern) {
      failingPathPattern = pathPattern
    }
  }
}
