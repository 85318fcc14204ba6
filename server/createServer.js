import Fastify from 'fastify'

import { HttpError, sendError } from './errors.js'
import { FEATURES } from './features.js'
import { createLoggingOptions } from './logging.js'
import { registerRateLimits } from './rateLimits.js'
import { compileValidator } from './validation.js'

const REQUEST_TIMEOUT_MS = 60_000

/** Without this, the connection of a request that ends during shutdown stays open until its keep-alive timeout. */
function disableKeepAliveOnClose(app) {
  let isClosing = false
  app.addHook('preClose', async () => {
    isClosing = true
  })
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) reply.header('Connection', 'close')
  })
}

/** Returns the Fastify instance with every route registered. The caller owns `pool`. */
export async function createServer({ settings, pool, providers, logStream }) {
  const app = Fastify({
    ...createLoggingOptions(settings, logStream),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // The default refuses the whole body, so one record with a `__proto__` key would block a device's sync.
    onProtoPoisoning: 'remove',
    frameworkErrors: sendError
  })
  pool.on('error', (error) => app.log.warn({ err: error }, 'An idle database connection was lost'))

  app.removeContentTypeParser('text/plain')
  app.setValidatorCompiler(compileValidator)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'routeNotFound', 'No route matches the request method and path')
  })
  // Without this header, a phone's HTTP cache or a CDN may reuse a partial lookup or an earlier weather report.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store')
  })
  disableKeepAliveOnClose(app)
  await registerRateLimits(app, settings)

  app.get('/health', { config: { rateLimit: false }, exposeHeadRoute: true }, async () => {
    await pool.query('SELECT 1')
    return { status: 'ok' }
  })
  for (const feature of FEATURES) app.register(feature.registerRoutes, { settings, pool, providers })
  return app
}
