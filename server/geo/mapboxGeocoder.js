import { z } from 'zod'

import { fetchProviderJson } from '../meteredProviders.js'

const MAX_QUERY_WORD_COUNT = 20
const PRECISE_FEATURE_TYPES = ['address', 'secondary_address', 'block']
// From the largest division to the smallest, which is the order of a Japanese address.
const DIVISION_TYPES = ['region', 'district', 'place', 'locality']
// Mapbox searches its Japanese address data only if both parameters are set.
const JAPAN_PARAMETERS = { country: 'jp', language: 'ja' }

const RESPONSE_SCHEMA = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]) }),
      properties: z.object({
        feature_type: z.string(),
        name: z.string(),
        context: z.record(z.string(), z.object({ name: z.string().optional() })).default({})
      })
    })
  )
})

/** Mapbox rejects a query that has a semicolon or more than 20 words. */
function formatQuery(text) {
  return text.replaceAll(';', ',').split(/\s+/).slice(0, MAX_QUERY_WORD_COUNT).join(' ')
}

/** Returns the geocoder on Mapbox Geocoding v6. Both methods resolve to null if nothing matches. */
export function createMapboxGeocoder({ apiUrl, accessToken }) {
  async function fetchFeature(endpoint, parameters) {
    const { features } = await fetchProviderJson(
      new URL(`/search/geocode/v6/${endpoint}`, apiUrl),
      // Only permanent results may be stored.
      { ...parameters, permanent: true, worldview: 'jp', access_token: accessToken },
      RESPONSE_SCHEMA
    )
    return features[0]
  }

  return {
    /** Returns `{ lat, lon, isApproximate }` for an address or place name. */
    async findPosition({ text, isInJapan }) {
      const parameters = { q: formatQuery(text), limit: 1, autocomplete: false, ...(isInJapan && JAPAN_PARAMETERS) }
      const feature = await fetchFeature('forward', parameters)
      // The centre of a country can be thousands of kilometres from the station.
      if (!feature || feature.properties.feature_type === 'country') return null
      const [lon, lat] = feature.geometry.coordinates
      return { lat, lon, isApproximate: !PRECISE_FEATURE_TYPES.includes(feature.properties.feature_type) }
    },

    /** Returns the address of a position as one line of text, without street and house number. */
    async findAddress({ lat, lon, language, isInJapan }) {
      const parameters = { latitude: lat, longitude: lon, language, ...(isInJapan && JAPAN_PARAMETERS) }
      const feature = await fetchFeature('reverse', parameters)
      if (!feature) return null
      const { context, feature_type: featureType, name } = feature.properties
      const getNames = (types) => types.map((type) => (type === featureType ? name : context[type]?.name))
      if (isInJapan) return getNames(DIVISION_TYPES).join('') || null
      return [...new Set(getNames(['place', 'region', 'country']))].filter(Boolean).join(', ') || null
    }
  }
}
