import { createProviders } from './features.js'
import { runUntilSignal } from './runUntilSignal.js'
import { parseSettings } from './settings.js'
import { startServer } from './startServer.js'

await runUntilSignal(() => {
  const settings = parseSettings(process.env)
  return startServer({ settings, providers: createProviders(settings) })
})
