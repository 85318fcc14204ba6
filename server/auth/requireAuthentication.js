import { HttpError } from '../errors.js'
import { findSession } from './accounts.js'

export function createUnauthorizedError() {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing, unknown or revoked')
}

/** Makes every route of the plugin `app` check the bearer token before it reads the body. Sets `request.session`. */
export function requireAuthentication(app, pool) {
  app.decorateRequest('session', null)
  // `preParsing` follows the rate limit's `onRequest` hook, so requests with a bad token are limited too.
  app.addHook('preParsing', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    request.session = token ? await findSession(pool, token) : null
    if (!request.session) throw createUnauthorizedError()
  })
}
