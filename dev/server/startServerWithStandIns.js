import cors from '@fastify/cors'

import { createProviders } from '../../server/features.js'
import { parseSettings } from '../../server/settings.js'
import { startServer } from '../../server/startServer.js'
import { startLookupUpstreams } from './startLookupUpstreams.js'
import { startMailSink } from './startMailSink.js'
import { startPremiumUpstreams } from './startPremiumUpstreams.js'

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/

/**
 * Starts the real server with a stand-in for every external service. A stand-in is
 * `{ environment, providers?, registerDevRoutes?(app), close }`; the arguments override what the stand-ins set.
 */
export async function startServerWithStandIns({ environment, providers, logStream }) {
  const standIns = {
    lookup: await startLookupUpstreams(),
    mail: await startMailSink(),
    premium: await startPremiumUpstreams()
  }
  const standInList = Object.values(standIns)
  const mergeProperty = (name) => Object.assign({}, ...standInList.map((standIn) => standIn[name]))
  const closeStandIns = () => Promise.all(standInList.map((standIn) => standIn.close()))

  async function extendApp(app) {
    await app.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, methods: ['GET', 'POST', 'PUT', 'DELETE'] })
    for (const standIn of standInList) await standIn.registerDevRoutes?.(app)
  }

  try {
    const settings = parseSettings({ ...mergeProperty('environment'), ...environment })
    const allProviders = { ...createProviders(settings), ...mergeProperty('providers'), ...providers }
    const server = await startServer({ settings, providers: allProviders, logStream, extendApp })
    return { ...server, standIns, close: () => server.close().finally(closeStandIns) }
  } catch (error) {
    await closeStandIns()
    throw error
  }
}
