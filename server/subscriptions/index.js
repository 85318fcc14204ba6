import { z } from 'zod'

import { HttpError } from '../errors.js'
import { createAppleVerifier } from './appleVerifier.js'
import { createGoogleVerifier } from './googleVerifier.js'
import { InvalidReceiptError } from './receipts.js'
import { readAppleCredentials, readServiceAccount } from './settings.js'

export { SETTINGS_SHAPE } from './settings.js'

const ROUTE_OPTIONS = {
  bodyLimit: 32 * 1024,
  config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
  schema: {
    body: z.object({
      storeName: z.enum(['apple', 'google']),
      receipt: z.string().regex(/^[!-~]{16,16384}$/, 'Expected 16 to 16384 printable ASCII characters')
    })
  }
}

export function createProviders(settings) {
  const { APP_IDENTIFIER: appIdentifier, SUBSCRIPTION_PRODUCT_ID: productId } = settings
  const options = { productId, fetchImplementation: fetch }
  const credentials = readAppleCredentials(settings)
  const serviceAccount = readServiceAccount(settings)
  return {
    receiptVerifiers: {
      apple:
        credentials &&
        createAppleVerifier({ ...options, bundleId: appIdentifier, credentials, enableOnlineChecks: true }),
      google: serviceAccount && createGoogleVerifier({ ...options, packageName: appIdentifier, serviceAccount })
    }
  }
}

export async function registerRoutes(app, { providers }) {
  app.post('/subscriptions/verify', ROUTE_OPTIONS, async (request) => {
    const { storeName, receipt } = request.body
    const verifier = providers.receiptVerifiers[storeName]
    if (!verifier) throw new HttpError(503, 'unavailable', `The ${storeName} receipt verifier is not configured`)
    try {
      return await verifier.verifyReceipt(receipt, request.log)
    } catch (error) {
      if (error instanceof InvalidReceiptError) throw new HttpError(422, 'invalidReceipt', error.message)
      throw new HttpError(503, 'unavailable', `The request to the ${storeName} store failed`, { cause: error })
    }
  })
}
