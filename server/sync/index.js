import compress from '@fastify/compress'
import { MAX_BATCH_BYTES, pushRequestSchema } from '@yamabiko/core/sync'
import { z } from 'zod'

import { requireAuthentication } from '../auth/requireAuthentication.js'
import { scheduleHourlyTask } from '../scheduleHourlyTask.js'
import { pullRecords } from './pullRecords.js'
import { purgeTombstones } from './purgeTombstones.js'
import { pushRecords } from './pushRecords.js'

// A first sync of 200,000 contacts takes about 400 requests to each route.
const ROUTE_CONFIG = { rateLimit: { max: 1200, timeWindow: '1 minute' } }

export async function registerRoutes(app, { pool }) {
  // Uncompressed, a full page would exceed the app's 10 s timeout on a throttled mobile plan.
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false })
  requireAuthentication(app, pool)
  scheduleHourlyTask(app, 'purgeTombstones', () => purgeTombstones(pool))

  app.post(
    '/sync/push',
    { schema: { body: pushRequestSchema }, bodyLimit: MAX_BATCH_BYTES, config: ROUTE_CONFIG },
    (request) => pushRecords(pool, request.session.accountId, request.body)
  )

  app.get(
    '/sync/pull',
    { schema: { querystring: z.object({ since: z.string().default('') }) }, config: ROUTE_CONFIG },
    (request) => pullRecords(pool, request.session, request.query.since)
  )
}
