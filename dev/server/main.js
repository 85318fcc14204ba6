import { runUntilSignal } from '../../server/runUntilSignal.js'
import { startDevServer } from './startDevServer.js'

await runUntilSignal(() => startDevServer({ port: process.env.PORT, environment: { LOG_LEVEL: 'info' } }))
