import * as auth from './auth/index.js'
import * as geo from './geo/index.js'
import * as lookup from './lookup/index.js'
import * as subscriptions from './subscriptions/index.js'
import * as sync from './sync/index.js'
import * as weather from './weather/index.js'

/**
 * A feature exports the Fastify plugin `registerRoutes(app, { settings, pool, providers })`. It can also export
 * `SETTINGS_SHAPE`, a zod shape keyed by environment variable, and `createProviders(settings)`.
 */
export const FEATURES = [auth, sync, lookup, geo, weather, subscriptions]

/** Returns the real clients of every external service, merged into one object. */
export function createProviders(settings) {
  return Object.assign({}, ...FEATURES.map((feature) => feature.createProviders?.(settings)))
}
