import { findMunicipality, findNearbyMunicipalities, MAX_LINE_LENGTH } from '@yamabiko/core'
import { z } from 'zod'

import { HttpError } from '../errors.js'
import { createMeteredCaller } from '../meteredProviders.js'
import { createMapboxGeocoder } from './mapboxGeocoder.js'
import { POSITION_QUERY_SCHEMA } from './positionSchema.js'

// Over both routes, one client can then use at most 1,440 of the default 2,000 daily requests.
const ROUTE_CONFIG = { rateLimit: { max: 30, timeWindow: '1 hour' } }

const FORWARD_QUERY_SCHEMA = z.object({
  q: z.string().trim().min(1).max(MAX_LINE_LENGTH),
  country: z.literal('jp').optional()
})

export const SETTINGS_SHAPE = {
  MAPBOX_ACCESS_TOKEN: z.string().optional(),
  MAPBOX_API_URL: z.url().default('https://api.mapbox.com'),
  GEOCODING_DAILY_LIMIT: z.coerce.number().int().min(1).default(2000),
  GEOCODING_MINUTE_LIMIT: z.coerce.number().int().min(1).default(300)
}

export function createProviders({ MAPBOX_API_URL: apiUrl, MAPBOX_ACCESS_TOKEN: accessToken }) {
  return { geocoder: accessToken ? createMapboxGeocoder({ apiUrl, accessToken }) : null }
}

export async function registerRoutes(app, { settings, pool, providers }) {
  const callGeocoder = createMeteredCaller({
    pool,
    name: 'geocoding',
    provider: providers.geocoder,
    dailyLimit: settings.GEOCODING_DAILY_LIMIT,
    minuteLimit: settings.GEOCODING_MINUTE_LIMIT
  })

  app.get('/geo/forward', { config: ROUTE_CONFIG, schema: { querystring: FORWARD_QUERY_SCHEMA } }, async (request) => {
    const { q: text, country } = request.query
    const municipality = findMunicipality(text)
    if (municipality) return { lat: municipality.lat, lon: municipality.lon, isApproximate: true }

    const position = await callGeocoder((geocoder) => geocoder.findPosition({ text, isInJapan: country === 'jp' }))
    if (!position) throw new HttpError(404, 'placeNotFound', 'No place matches q')
    return position
  })

  app.get('/geo/reverse', { config: ROUTE_CONFIG, schema: { querystring: POSITION_QUERY_SCHEMA } }, async (request) => {
    const isInJapan = findNearbyMunicipalities(request.query, 1).length > 0
    const address = await callGeocoder((geocoder) => geocoder.findAddress({ ...request.query, isInJapan }))
    if (!address) throw new HttpError(404, 'placeNotFound', 'No address exists at lat and lon')

    // The table has no boundaries, so the area code comes from the name and never from the nearest centre.
    const municipality = isInJapan ? findMunicipality(address) : null
    return { address: municipality?.address ?? address, areaCode: municipality?.areaCode ?? null }
  })
}
