// The WMO weather interpretation codes that Open-Meteo reports.
const CONDITIONS = [
  { codes: [0], en: 'Clear', ja: '快晴' },
  { codes: [1], en: 'Mostly clear', ja: '晴れ' },
  { codes: [2], en: 'Partly cloudy', ja: '晴れ' },
  { codes: [3], en: 'Overcast', ja: '曇り' },
  { codes: [45, 48], en: 'Fog', ja: '霧' },
  { codes: [51, 53, 55], en: 'Drizzle', ja: '霧雨' },
  { codes: [56, 57], en: 'Freezing drizzle', ja: '着氷性の霧雨' },
  { codes: [61], en: 'Light rain', ja: '小雨' },
  { codes: [63], en: 'Rain', ja: '雨' },
  { codes: [65], en: 'Heavy rain', ja: '強い雨' },
  { codes: [66, 67], en: 'Freezing rain', ja: '着氷性の雨' },
  { codes: [71], en: 'Light snow', ja: '小雪' },
  { codes: [73], en: 'Snow', ja: '雪' },
  { codes: [75], en: 'Heavy snow', ja: '強い雪' },
  { codes: [77], en: 'Snow grains', ja: '霧雪' },
  { codes: [80, 81, 82], en: 'Showers', ja: 'にわか雨' },
  { codes: [85, 86], en: 'Snow showers', ja: 'にわか雪' },
  { codes: [95, 97], en: 'Thunderstorm', ja: '雷雨' },
  { codes: [96, 99], en: 'Thunderstorm with hail', ja: 'ひょうを伴う雷雨' }
]

/** Returns text such as `Clear 18°C` in `language`. An unknown `weatherCode` gives the temperature alone. */
export function formatWeather({ weatherCode, temperatureC }, language) {
  const condition = CONDITIONS.find(({ codes }) => codes.includes(weatherCode))
  const temperature = `${Math.round(temperatureC)}°C`
  return condition ? `${condition[language]} ${temperature}` : temperature
}
