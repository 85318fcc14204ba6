import { calculateDistanceKm, findNearbyMunicipalities } from '@yamabiko/core'

export const FAKE_MAPBOX_TOKEN = 'sk.fake-mapbox-token'

const REVERSE_RADIUS_KM = 50
const PREFECTURE_PATTERN = /^(?:京都府|.{2,3}?[都道府県])/

// `names` lists the feature's own name first, and then the divisions that contain it.
const PLACES = [
  { lat: -33.868835, lon: 151.209296, names: { place: 'Sydney', region: 'New South Wales', country: 'Australia' } },
  { lat: 21.304547, lon: -157.855676, names: { place: 'Honolulu', region: 'Hawaii', country: 'United States' } },
  { lat: 47.603832, lon: -122.330062, names: { place: 'Seattle', region: 'Washington', country: 'United States' } },
  { lat: 51.507322, lon: -0.127647, names: { place: 'London', region: 'England', country: 'United Kingdom' } },
  { lat: -23.550651, lon: -46.633382, names: { place: 'São Paulo', region: 'São Paulo', country: 'Brazil' } },
  {
    lat: 41.714775,
    lon: -72.72726,
    names: { address: '225 Main Street', place: 'Newington', country: 'United States' }
  },
  {
    lat: 36.249728,
    lon: 137.637822,
    names: { locality: '上高地', place: '松本市', region: '長野県', country: '日本' }
  },
  { lat: -25.734968, lon: 134.489563, names: { country: 'Australia' } }
]

function describeFeature({ lat, lon, names }) {
  const divisions = Object.entries(names)
  const [[featureType, name]] = divisions
  return {
    type: 'Feature',
    id: `fake.${featureType}`,
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: {
      mapbox_id: `fake.${featureType}`,
      feature_type: featureType,
      name,
      coordinates: { longitude: lon, latitude: lat },
      context: Object.fromEntries(divisions.map(([type, value]) => [type, { mapbox_id: `fake.${type}`, name: value }]))
    }
  }
}

function describeCollection(place) {
  return { type: 'FeatureCollection', features: place ? [describeFeature(place)] : [], attribution: 'Fake data' }
}

/** The nearest centre stands in for Mapbox's boundaries, so an answer near a border can name the neighbour. */
function findJapanesePlace(position) {
  const [municipality] = findNearbyMunicipalities(position, 1)
  if (!municipality) return undefined
  const [region] = PREFECTURE_PATTERN.exec(municipality.address)
  const place = municipality.address.slice(region.length)
  return { ...position, names: { locality: '本町', place, region, country: '日本' } }
}

/** Mapbox Geocoding v6, with a few places. Japanese results need `country=jp` and `language=ja`, as in the real API. */
export async function registerFakeMapbox(app) {
  app.addHook('preHandler', async (request, reply) => {
    if (request.query.access_token !== FAKE_MAPBOX_TOKEN) await reply.code(401).send({ message: 'Not Authorized' })
  })

  app.get('/search/geocode/v6/forward', async ({ query }, reply) => {
    if (query.q.includes(';') || query.q.split(' ').length > 20) return reply.code(422).send({ message: 'Bad query' })
    const isJapanSearch = query.country === 'jp' && query.language === 'ja'
    const isMatch = ({ names }) =>
      (names.country === '日本') === isJapanSearch &&
      query.q.toLowerCase().includes(Object.values(names)[0].toLowerCase())
    return describeCollection(PLACES.find(isMatch))
  })

  app.get('/search/geocode/v6/reverse', async ({ query }) => {
    const position = { lat: Number(query.latitude), lon: Number(query.longitude) }
    if (query.country === 'jp' && query.language === 'ja') return describeCollection(findJapanesePlace(position))
    return describeCollection(PLACES.find((place) => calculateDistanceKm(position, place) < REVERSE_RADIUS_KM))
  })
}
