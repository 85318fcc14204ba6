import rateLimit from '@fastify/rate-limit'

import { HttpError } from './errors.js'

const DEFAULT_RATE_LIMIT = { max: 300, timeWindow: '1 minute' }

/** Limits each route per client address. A route overrides the default with `config: { rateLimit }`. */
export async function registerRateLimits(app, settings) {
  // Added before the plugin, whose own `onRoute` hook reads the scaled limit.
  app.addHook('onRoute', (route) => {
    if (route.config?.rateLimit === false) return
    const limit = { ...DEFAULT_RATE_LIMIT, ...route.config?.rateLimit }
    const max = Math.ceil(limit.max * settings.RATE_LIMIT_MULTIPLIER)
    route.config = { ...route.config, rateLimit: { ...limit, max } }
  })
  await app.register(rateLimit, {
    errorResponseBuilder: (request, { max, after }) =>
      new HttpError(429, 'rateLimited', `The limit of ${max} requests is exceeded; retry in ${after}`)
  })
}
