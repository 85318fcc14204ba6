import { z } from 'zod'

import { fetchProviderJson } from '../meteredProviders.js'

// About 100 m: enough for the provider's elevation model to tell a summit from its valley.
const COORDINATE_DECIMAL_COUNT = 3

const RESPONSE_SCHEMA = z.object({ current: z.object({ temperature_2m: z.number(), weather_code: z.number() }) })

/** Returns the weather provider on the Open-Meteo forecast API at `apiUrl`. `apiKey` is optional. */
export function createOpenMeteoProvider({ apiUrl, apiKey }) {
  return {
    /** Returns `{ weatherCode, temperatureC }`, where `weatherCode` is a WMO weather interpretation code. */
    async getCurrentWeather({ lat, lon }) {
      const parameters = {
        latitude: lat.toFixed(COORDINATE_DECIMAL_COUNT),
        longitude: lon.toFixed(COORDINATE_DECIMAL_COUNT),
        current: 'temperature_2m,weather_code',
        apikey: apiKey
      }
      const forecastUrl = `${apiUrl.replace(/\/$/, '')}/v1/forecast`
      const { current } = await fetchProviderJson(forecastUrl, parameters, RESPONSE_SCHEMA)
      return { weatherCode: current.weather_code, temperatureC: current.temperature_2m }
    }
  }
}
