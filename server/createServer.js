import Fastify from 'fastify'

import { HttpError, sendError } from './errors.js'
import { FEATURES } from './features.js'
import { createLoggingOptions } from './logging.js'
import { registerRateLimits } from './rateLimits.js'
import { compileValidator } from './validation.js'

const REQUEST_TIMEOUT_MS = 60_000

/** Returns the Fastify instance with every route registered. The caller owns `pool`. */
export async function createServer({ settings, pool, providers, logStream }) {
  const app = Fastify({
    ...createLoggingOptions(settings, logStream),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: sendError
  })
  pool.on('error', (error) => app.log.warn({ err: error }, 'An idle database connection was lost'))

  app.setValidatorCompiler(compileValidator)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'routeNotFound', 'No route matches the request method and path')
  })
  await registerRateLimits(app, settings)

  app.get('/health', { config: { rateLimit: false }, exposeHeadRoute: true }, async () => {
    await pool.query('SELECT 1')
    return { status: 'ok' }
  })
  for (const feature of FEATURES) app.register(feature.registerRoutes, { settings, pool, providers })
  return app
}
