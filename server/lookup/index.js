import { DAY_MS, getBaseCallsign, MINUTE_MS, normalizeCallsign, validateCallsign } from '@yamabiko/core'
import { buildLookupResult, isSearchableCallsign, isUnknownStation } from '@yamabiko/core/lookup'
import { z } from 'zod'

import { HttpError } from '../errors.js'
import { scheduleHourlyTask } from '../scheduleHourlyTask.js'
import { createJarlClient } from './createJarlClient.js'
import { createMicClient } from './createMicClient.js'
import { createSourceReader } from './createSourceReader.js'
import { deleteExpiredAnswers } from './lookupRepository.js'

// The app's own timeout is 8 s, and the reply has to reach it within that time.
const MAX_LOOKUP_TIMEOUT_MS = 7_000
const CACHE_MAX_AGE_MS = DAY_MS
const REFRESH_MAX_AGE_MS = 10 * MINUTE_MS

const NOT_APPLICABLE = { status: 'notApplicable' }

const httpUrlSchema = z.url({ protocol: /^https?$/ })
const durationSchema = z.coerce.number().int().min(0)

export const SETTINGS_SHAPE = {
  MIC_API_URL: httpUrlSchema.default('https://www.tele.soumu.go.jp/musen/list'),
  JARL_SEARCH_URL: httpUrlSchema.default('https://www.jarl.com/Page/Search/MemberSearch.aspx?Language=Jp'),
  // No default, because querying JARL needs its consent.
  JARL_LOOKUP_ENABLED: z.stringbool(),
  LOOKUP_USER_AGENT: z
    .string()
    .regex(/^[ -~]+$/, 'Expected printable ASCII characters')
    .default('Mozilla/5.0 (compatible; YamabikoLog/1.0)'),
  LOOKUP_TIMEOUT_MS: durationSchema.min(1).max(MAX_LOOKUP_TIMEOUT_MS).default(6_500),
  LOOKUP_REQUEST_INTERVAL_MS: durationSchema.default(1_000),
  LOOKUP_BACKOFF_MS: durationSchema.default(MINUTE_MS)
}

const ROUTE_OPTIONS = {
  config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
  schema: {
    params: z.object({
      '*': z
        .string()
        .transform(normalizeCallsign)
        .refine(
          (callsign) => validateCallsign(callsign) === null,
          'Expected a callsign of 3 to 15 letters, digits or "/", with at least one letter and one digit'
        )
    }),
    querystring: z.object({ refresh: z.stringbool().default(false) })
  }
}

export function createProviders(settings) {
  const userAgent = settings.LOOKUP_USER_AGENT
  return {
    mic: createMicClient({ url: settings.MIC_API_URL, userAgent }),
    jarl: settings.JARL_LOOKUP_ENABLED ? createJarlClient({ url: settings.JARL_SEARCH_URL, userAgent }) : null
  }
}

export async function registerRoutes(app, { settings, pool, providers }) {
  const clients = { mic: providers.mic, jarl: providers.jarl }
  const { readSources } = createSourceReader({ pool, settings, log: app.log, clients })
  scheduleHourlyTask(app, 'deleteExpiredAnswers', () => deleteExpiredAnswers(pool, CACHE_MAX_AGE_MS))

  // A wildcard, so that the slash in JA1ABC/7 works with or without percent-encoding.
  app.get('/lookup/*', ROUTE_OPTIONS, async (request) => {
    const callsign = getBaseCallsign(request.params['*'])
    if (!isSearchableCallsign(callsign)) {
      return buildLookupResult(callsign, { mic: NOT_APPLICABLE, jarl: NOT_APPLICABLE })
    }

    const answers = await readSources(callsign, request.query.refresh ? REFRESH_MAX_AGE_MS : CACHE_MAX_AGE_MS)
    if (Object.values(answers).every(({ status }) => status === 'unavailable' || status === 'disabled')) {
      throw new HttpError(503, 'lookupUnavailable', 'No lookup source answered')
    }
    const result = buildLookupResult(callsign, answers)
    if (isUnknownStation(result)) throw new HttpError(404, 'callsignNotFound', `No source has a record of ${callsign}`)
    return result
  })
}
