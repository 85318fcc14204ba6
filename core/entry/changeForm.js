import { normalizeCallsign } from '../callsigns.js'
import { getBaseCallsign, isPortableCallsign } from '../countries/index.js'
import { isApproximatePosition } from '../geo/positions.js'
import { findMunicipality } from '../municipalities/index.js'
import { changeTime } from './formTime.js'
import { formatValues, isBlank, isTyped, LOCATION_FIELDS_BY_SIDE, pickFields, setValues } from './qsoForm.js'

/** Returns the area code of the municipality that `qth` names, or ''. */
export function deriveAreaCode(qth) {
  return (qth && findMunicipality(qth)?.areaCode) || ''
}

function isSameMunicipality(qth, otherQth) {
  const municipality = findMunicipality(qth)
  return municipality !== null && municipality === findMunicipality(otherQth)
}

function changeQth(form, { qth, areaCode, grid, lat, lon }, text) {
  // Adding the name of a summit or a street to an address does not move the station.
  if (!isBlank(form, areaCode) && isSameMunicipality(text, form.values[qth])) return setValues(form, { [qth]: text })

  const isInitialQth = text === form.initialValues[qth]
  const getRestoredText = (fieldName) => (isInitialQth ? form.initialValues[fieldName] : '')
  const derivedValues = {
    ...(isInitialQth ? pickFields(form.initialValues, [lat, lon]) : { [lat]: null, [lon]: null }),
    ...(form.sources[grid] && { [grid]: getRestoredText(grid) }),
    ...(qth === 'myQth' && form.sources.myAltitudeM && { myAltitudeM: getRestoredText('myAltitudeM') }),
    ...(!isTyped(form, areaCode) && { [areaCode]: getRestoredText(areaCode) || deriveAreaCode(text) })
  }
  return setValues(setValues(form, derivedValues, 'qth'), { [qth]: text })
}

/** Clears coordinates that are only the centre of an area, so that a new grid or area code determines them. */
function clearApproximatePosition(form, locationFields) {
  const entries = Object.entries(locationFields).map(([key, fieldName]) => [key, form.values[fieldName]])
  const location = Object.fromEntries(entries)
  if (location.lat === null || !isApproximatePosition(location)) return form
  return setValues(form, { [locationFields.lat]: null, [locationFields.lon]: null })
}

/** A suggested name belongs to one base callsign, and a suggested location only to its operation from home. */
function getSuggestedValues(suggestion, callsign) {
  const isSameStation = getBaseCallsign(callsign) === getBaseCallsign(suggestion.callsign)
  const isAtHome = isSameStation && !isPortableCallsign(callsign)
  return formatValues({
    name: isSameStation ? suggestion.name : null,
    theirQth: isAtHome ? suggestion.theirQth : null,
    theirAreaCode: isAtHome ? (suggestion.theirAreaCode ?? deriveAreaCode(suggestion.theirQth)) : null
  })
}

/** A location from a lookup belongs to one base callsign. */
function revertLookupLocation(form, callsign) {
  const isSameStation = getBaseCallsign(callsign) === getBaseCallsign(normalizeCallsign(form.values.callsign))
  if (isSameStation || form.sources.theirQth !== 'fill') return form

  const filledFields = Object.values(LOCATION_FIELDS_BY_SIDE.their).filter((name) => form.sources[name] === 'fill')
  return setValues(form, pickFields(form.initialValues, filledFields))
}

function changeCallsign(form, text) {
  const callsign = normalizeCallsign(text)
  const changedForm = setValues(revertLookupLocation(form, callsign), { callsign: text })
  if (!form.suggestion) return changedForm
  const values = getSuggestedValues(form.suggestion, callsign)
  const suggestedFields = Object.keys(values).filter((fieldName) => form.sources[fieldName] === 'suggestion')
  return setValues(changedForm, pickFields(values, suggestedFields), 'suggestion')
}

function changeMode(form, mode) {
  const { initialValues } = form
  return setValues(form, { mode, submode: mode === initialValues.mode ? initialValues.submode : '' })
}

/** Applies the user's `value` for `fieldName` and updates the values that were derived from that field. */
export function changeField(form, fieldName, value) {
  if (value === form.values[fieldName]) return form
  if (fieldName === 'callsign') return changeCallsign(form, value)
  if (fieldName === 'mode') return changeMode(form, value)
  if (fieldName === 'time') return changeTime(form, value)
  for (const locationFields of Object.values(LOCATION_FIELDS_BY_SIDE)) {
    if (fieldName === locationFields.qth) return changeQth(form, locationFields, value)
    if (fieldName === locationFields.areaCode || fieldName === locationFields.grid) {
      return setValues(clearApproximatePosition(form, locationFields), { [fieldName]: value })
    }
  }
  return setValues(form, { [fieldName]: value })
}

/** Applies a suggested station. An entered QTH or area code excludes both suggested ones, which could contradict it. */
export function applySuggestion(form, { callsign, name, theirQth, theirAreaCode }) {
  const suggestion = { callsign, name, theirQth, theirAreaCode }
  const isReplaceable = (fieldName) => isBlank(form, fieldName) || form.sources[fieldName] === 'suggestion'
  const suggestedFields = [['name'], ['theirQth', 'theirAreaCode']].filter((group) => group.every(isReplaceable)).flat()
  const values = pickFields(getSuggestedValues(suggestion, callsign), suggestedFields)
  return { ...setValues(setValues(form, { callsign }), values, 'suggestion'), suggestion }
}

/** Applies a municipality from the picker to `side` (`their` or `my`). Its address replaces only an earlier pick's. */
export function applyArea(form, side, { areaCode, address }) {
  const locationFields = LOCATION_FIELDS_BY_SIDE[side]
  const { qth } = locationFields
  const formWithArea = setValues(clearApproximatePosition(form, locationFields), {
    [locationFields.areaCode]: areaCode
  })
  const isQthReplaceable = isBlank(form, qth) || form.sources[qth] === 'picker'
  return isQthReplaceable ? setValues(formWithArea, { [qth]: address }, 'picker') : formWithArea
}

/** Applies `qsoFields`, in Qso types, that the user requested from a lookup or from the device's location. */
export function applyFill(form, qsoFields) {
  return setValues(form, formatValues(qsoFields), 'fill')
}
