import { emailSchema } from '@yamabiko/core/sync'
import { z } from 'zod'

import { runTransaction } from '../database.js'
import { HttpError } from '../errors.js'
import { scheduleHourlyTask } from '../scheduleHourlyTask.js'
import { createSession, deleteAccount, revokeToken } from './accounts.js'
import { requireAuthentication } from './requireAuthentication.js'
import { createSignInCodes } from './signInCodes.js'
import { createMailer, sendSignInMail } from './signInMail.js'

const MIN_SECRET_LENGTH = 32
const BODY_LIMIT_BYTES = 4096
// Mobile carriers put many phones behind one address, so the per-address limits are the strict ones.
const CLIENT_RATE_LIMIT = { max: 30, timeWindow: '10 minutes' }

const MESSAGES_BY_ERROR_CODE = {
  wrongCode: 'The code does not match',
  expiredCode: 'The address has no valid code; request a new one',
  signInLocked: 'The daily limit of wrong codes for the address is reached'
}

export const SETTINGS_SHAPE = {
  SMTP_URL: z.string().regex(/^smtps?:\/\/./, 'Expected an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@', 'Expected an e-mail address'),
  SIGN_IN_SECRET: z.string().min(MIN_SECRET_LENGTH)
}

export function createProviders(settings) {
  return { mailer: createMailer(settings) }
}

function createSignInRouteOptions(bodyShape) {
  return {
    schema: { body: z.object({ email: emailSchema, ...bodyShape }) },
    bodyLimit: BODY_LIMIT_BYTES,
    config: { rateLimit: CLIENT_RATE_LIMIT }
  }
}

async function registerAccountRoutes(app, { pool }) {
  requireAuthentication(app, pool)
  // Many HTTP clients send `Content-Type: application/json` without a body, which the JSON parser refuses.
  app.addContentTypeParser('application/json', async () => null)

  app.delete('/auth/token', async (request, reply) => {
    await revokeToken(pool, request.session.tokenHash)
    return reply.code(204).send()
  })

  app.delete('/account', async (request, reply) => {
    await deleteAccount(pool, request.session.accountId)
    return reply.code(204).send()
  })
}

export async function registerRoutes(app, { settings, pool, providers }) {
  const signInCodes = createSignInCodes({ pool, secret: settings.SIGN_IN_SECRET })
  scheduleHourlyTask(app, 'deleteExpiredSignIns', signInCodes.deleteExpiredRows)

  app.post('/auth/code', createSignInRouteOptions({ language: z.string().nullish() }), async (request, reply) => {
    const { email, language } = request.body
    await signInCodes.issueCode(email, (code) => sendSignInMail(providers.mailer, { email, language, code }))
    return reply.code(204).send()
  })

  app.post('/auth/token', createSignInRouteOptions({ code: z.string() }), async (request) => {
    const { email, code } = request.body
    // A refusal is returned from the transaction, not thrown, so that the counted failure commits.
    const { errorCode, session } = await runTransaction(pool, async (client) => {
      const errorCode = await signInCodes.redeemCode(client, { email, code })
      return errorCode ? { errorCode } : { session: await createSession(client, email) }
    })
    if (errorCode) throw new HttpError(401, errorCode, MESSAGES_BY_ERROR_CODE[errorCode])
    return session
  })

  app.register(registerAccountRoutes, { pool })
}
