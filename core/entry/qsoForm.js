/** The values of a blank form, in screen order. A text field holds its text as typed, and '' when it is empty. */
const BLANK_VALUES = {
  date: '',
  time: '',
  frequencyMhz: '',
  mode: 'SSB',
  submode: '',
  qslRoute: 'bureau',
  qslSentDate: '',
  qslRcvdDate: '',
  callsign: '',
  rstSent: '',
  rstRcvd: '',
  name: '',
  theirQth: '',
  theirAreaCode: '',
  theirGrid: '',
  theirLat: null,
  theirLon: null,
  myCallsign: '',
  myQth: '',
  myAreaCode: '',
  myGrid: '',
  myLat: null,
  myLon: null,
  myAltitudeM: '',
  weather: '',
  radioPresetId: null,
  antennaPresetId: null,
  powerW: '',
  remarks: ''
}

export const FORM_FIELDS = Object.keys(BLANK_VALUES)

export const LOCATION_FIELDS_BY_SIDE = {
  their: { qth: 'theirQth', areaCode: 'theirAreaCode', grid: 'theirGrid', lat: 'theirLat', lon: 'theirLon' },
  my: { qth: 'myQth', areaCode: 'myAreaCode', grid: 'myGrid', lat: 'myLat', lon: 'myLon' }
}

/**
 * Returns the serializable state of a QSO form, whose `date` and `time` are in `timeZone`.
 * `editedQso` is null for a new contact. `sources` names the origin of each value that the app filled in; a typed
 * value has none, and only a value with a source is ever replaced automatically. `suggestion` is the picked station.
 * `isProfileEdited` is true if My station was edited while the form was a stored draft.
 */
export function createForm({ timeZone, values, sources = {}, editedQso = null }) {
  const initialValues = { ...BLANK_VALUES, ...values }
  return {
    timeZone,
    editedQso,
    initialValues,
    values: initialValues,
    sources,
    suggestion: null,
    isProfileEdited: false
  }
}

/** Returns `form` with `values` applied. Without a `source`, they count as typed. */
export function setValues(form, values, source = null) {
  const sources = Object.fromEntries(Object.keys(values).map((fieldName) => [fieldName, source]))
  return { ...form, values: { ...form.values, ...values }, sources: { ...form.sources, ...sources } }
}

export function isBlank(form, fieldName) {
  return form.values[fieldName].trim() === ''
}

export function isTyped(form, fieldName) {
  return !isBlank(form, fieldName) && !form.sources[fieldName]
}

export function isChanged(form, fieldName) {
  return form.values[fieldName] !== form.initialValues[fieldName]
}

export function hasFormChanges(form) {
  return FORM_FIELDS.some((fieldName) => isChanged(form, fieldName))
}

/** Converts those of `qsoFields` that the form has from their Qso types to form values. */
export function formatValues(qsoFields) {
  const values = {}
  for (const fieldName of FORM_FIELDS) {
    const value = qsoFields[fieldName]
    if (value !== undefined) values[fieldName] = BLANK_VALUES[fieldName] === null ? value : String(value ?? '')
  }
  return values
}

/** Returns the properties of `object` that `fieldNames` lists and `object` has. */
export function pickFields(object, fieldNames) {
  return Object.fromEntries(Object.entries(object).filter(([fieldName]) => fieldNames.includes(fieldName)))
}
