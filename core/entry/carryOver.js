import { HOUR_MS, MINUTE_MS } from '../dates.js'
import { deriveAreaCode } from './changeForm.js'
import { getFormTimestamp, hasTypedDate } from './formTime.js'
import { createForm, formatValues, LOCATION_FIELDS_BY_SIDE, pickFields } from './qsoForm.js'

const MY_STATION_MAX_IDLE_MS = 6 * HOUR_MS
const WEATHER_MAX_AGE_MS = HOUR_MS
// After a longer pause, the next contact is more likely on the air than on paper.
const TYPED_DATE_MAX_IDLE_MS = 30 * MINUTE_MS

const OPERATING_FIELDS = ['frequencyMhz', 'mode', 'submode', 'powerW', 'qslRoute']
const PRESET_ID_FIELDS = ['radioPresetId', 'antennaPresetId']
const MY_STATION_FIELDS = ['myCallsign', 'myAltitudeM', ...Object.values(LOCATION_FIELDS_BY_SIDE.my)]

/** Returns what `createNewForm` needs to know of the new contact's `form`, which was saved at `nowMs`. */
export function buildCarryOver(form, previousCarryOver, nowMs) {
  const isWeatherCarried = form.sources.weather === 'carryOver'
  // Saving yesterday's draft must not renew its location and weather.
  const isTimePinned = form.sources.date === 'clock' && form.sources.time === 'clock'
  const savedAtMs = isTimePinned ? Date.parse(getFormTimestamp(form, nowMs)) : nowMs
  return {
    values: form.values,
    sources: { ...form.sources, weather: 'carryOver' },
    typedDateTimeZone: hasTypedDate(form) ? form.timeZone : null,
    savedAtMs,
    weatherSetAtMs: isWeatherCarried ? previousCarryOver.weatherSetAtMs : savedAtMs,
    isProfileEdited: form.isProfileEdited
  }
}

function listCarriedFields(carryOver, { presets, timeZone, nowMs }) {
  const idleMs = nowMs - carryOver.savedAtMs
  const keepsMyStation = idleMs < MY_STATION_MAX_IDLE_MS && !carryOver.isProfileEdited
  const keepsWeather = nowMs - carryOver.weatherSetAtMs < WEATHER_MAX_AGE_MS
  const keepsDate = idleMs < TYPED_DATE_MAX_IDLE_MS && carryOver.typedDateTimeZone === timeZone
  return [
    ...OPERATING_FIELDS,
    ...PRESET_ID_FIELDS.filter((fieldName) => presets.some((preset) => preset.id === carryOver.values[fieldName])),
    ...(keepsMyStation ? MY_STATION_FIELDS : []),
    ...(keepsWeather ? ['weather'] : []),
    ...(keepsDate ? ['date', 'time'] : [])
  ]
}

function getProfileValues({ myCallsign, defaultQth, defaultLat, defaultLon }) {
  const myAreaCode = deriveAreaCode(defaultQth)
  return formatValues({ myCallsign, myQth: defaultQth, myAreaCode, myLat: defaultLat, myLon: defaultLon })
}

/**
 * Returns the form of a new contact at `nowMs`. It starts from the `stationProfile`, then takes the unexpired values
 * of `carryOver` (null before the first contact), then `values`. `presets` are those that are not deleted.
 */
export function createNewForm({ stationProfile, carryOver, presets, timeZone, nowMs, values }) {
  const carriedFields = carryOver ? listCarriedFields(carryOver, { presets, timeZone, nowMs }) : []
  return createForm({
    timeZone,
    values: { ...getProfileValues(stationProfile), ...pickFields(carryOver?.values ?? {}, carriedFields), ...values },
    sources: { myAreaCode: 'qth', ...pickFields(carryOver?.sources ?? {}, carriedFields) }
  })
}
