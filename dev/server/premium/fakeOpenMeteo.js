/** Open-Meteo's forecast endpoint. It reports the fields of `currentWeather` that the `current` parameter names. */
export async function registerFakeOpenMeteo(app, { currentWeather }) {
  app.get('/v1/forecast', async ({ query }, reply) => {
    const variableNames = query.current.split(',')
    const unknownName = variableNames.find((name) => !(name in currentWeather))
    if (unknownName) return reply.code(400).send({ error: true, reason: `Invalid String value ${unknownName}` })
    return {
      latitude: Number(query.latitude),
      longitude: Number(query.longitude),
      utc_offset_seconds: 0,
      timezone: 'GMT',
      current_units: { time: 'iso8601', interval: 'seconds', temperature_2m: '°C', weather_code: 'wmo code' },
      current: {
        time: new Date().toISOString().slice(0, 16),
        interval: 900,
        ...Object.fromEntries(variableNames.map((name) => [name, currentWeather[name]]))
      }
    }
  })
}
