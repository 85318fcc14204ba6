import { z } from 'zod'

import { POSITION_QUERY_SCHEMA } from '../geo/positionSchema.js'
import { createMeteredCaller } from '../meteredProviders.js'
import { formatWeather } from './formatWeather.js'
import { createOpenMeteoProvider } from './openMeteo.js'

const ROUTE_CONFIG = { rateLimit: { max: 60, timeWindow: '1 hour' } }

export const SETTINGS_SHAPE = {
  // No default: Open-Meteo's free endpoint excludes apps that sell subscriptions.
  WEATHER_API_URL: z.url().optional(),
  WEATHER_API_KEY: z.string().optional(),
  WEATHER_DAILY_LIMIT: z.coerce.number().int().min(1).default(10_000),
  WEATHER_MINUTE_LIMIT: z.coerce.number().int().min(1).default(300)
}

export function createProviders({ WEATHER_API_URL: apiUrl, WEATHER_API_KEY: apiKey }) {
  return { weather: apiUrl ? createOpenMeteoProvider({ apiUrl, apiKey }) : null }
}

export async function registerRoutes(app, { settings, pool, providers }) {
  const callProvider = createMeteredCaller({
    pool,
    name: 'weather',
    provider: providers.weather,
    dailyLimit: settings.WEATHER_DAILY_LIMIT,
    minuteLimit: settings.WEATHER_MINUTE_LIMIT
  })

  app.get('/weather', { config: ROUTE_CONFIG, schema: { querystring: POSITION_QUERY_SCHEMA } }, async (request) => {
    const weather = await callProvider((provider) => provider.getCurrentWeather(request.query))
    return { text: formatWeather(weather, request.query.language) }
  })
}
