import { normalizeFrequency, validateFrequency } from '../bands.js'
import { normalizeCallsign, validateCallsign } from '../callsigns.js'
import { isValidGrid, normalizeGrid } from '../geo/grids.js'
import { normalizeReport, validateReport } from '../modes.js'
import { normalizeAreaCode } from '../municipalities/index.js'
import { MAX_LINE_LENGTH, MAX_REMARKS_LENGTH } from '../records.js'
import { parseTypedDate, parseTypedTime } from '../typedDates.js'
import { parseTypedNumber } from './parseTypedNumber.js'
import { FORM_FIELDS, isBlank, isChanged } from './qsoForm.js'

// ADIF has no earlier date.
const MIN_DATE = '1930-01-01'
const MIN_ALTITUDE_M = -500
const MAX_ALTITUDE_M = 20_000
const MAX_POWER_W = 10_000

// A prefecture has 2 digits, a city 4, a county 5 and a ward 6. Letters name a town.
const AREA_CODE_PATTERN = /^(\d{2}|\d{4,6}[A-Z]{0,2})$/

const REQUIRED_FIELDS = ['callsign', 'frequencyMhz']
// A new contact takes these from the clock and the mode when they are empty. An edit has no such defaults.
const DEFAULTED_FIELDS = ['date', 'time', 'rstSent', 'rstRcvd']

function validateDate(text) {
  const date = parseTypedDate(text)
  return date && date >= MIN_DATE ? null : 'date'
}

function validateAltitude(text) {
  const altitudeM = parseTypedNumber(text)
  return altitudeM !== null && altitudeM >= MIN_ALTITUDE_M && altitudeM <= MAX_ALTITUDE_M ? null : 'altitude'
}

function validatePower(text) {
  const powerW = parseTypedNumber(text)
  return powerW > 0 && powerW <= MAX_POWER_W ? null : 'power'
}

const validateCallsignText = (text) => validateCallsign(normalizeCallsign(text))
const validateReportText = (text, { mode }) => validateReport(normalizeReport(text), mode)
const validateAreaCode = (text) => (AREA_CODE_PATTERN.test(normalizeAreaCode(text)) ? null : 'areaCode')
const validateGrid = (text) => (isValidGrid(normalizeGrid(text)) ? null : 'grid')
const validateLine = (text) => (text.length > MAX_LINE_LENGTH ? 'lineLength' : null)

const VALIDATORS_BY_FIELD = {
  date: validateDate,
  time: (text) => (parseTypedTime(text) ? null : 'time'),
  frequencyMhz: (text) => validateFrequency(normalizeFrequency(text)) ?? validateLine(text),
  submode: validateLine,
  qslSentDate: validateDate,
  qslRcvdDate: validateDate,
  callsign: validateCallsignText,
  rstSent: validateReportText,
  rstRcvd: validateReportText,
  name: validateLine,
  theirQth: validateLine,
  theirAreaCode: validateAreaCode,
  theirGrid: validateGrid,
  myCallsign: validateCallsignText,
  myQth: validateLine,
  myAreaCode: validateAreaCode,
  myGrid: validateGrid,
  myAltitudeM: validateAltitude,
  weather: validateLine,
  powerW: validatePower,
  remarks: (text) => (text.length > MAX_REMARKS_LENGTH ? 'remarksLength' : null)
}

/** Returns the error code of `fieldName`, or null. An edit accepts every unchanged value, such as an imported `59+`. */
export function validateField(form, fieldName) {
  const { values, editedQso } = form
  const validateText = VALIDATORS_BY_FIELD[fieldName]
  if (!validateText || (editedQso && !isChanged(form, fieldName))) return null
  const isRequired = REQUIRED_FIELDS.includes(fieldName) || (editedQso && DEFAULTED_FIELDS.includes(fieldName))
  return isRequired || !isBlank(form, fieldName) ? validateText(values[fieldName], values) : null
}

/** Returns the error codes by field name, in screen order. The object is empty if the form can be saved. */
export function validateForm(form) {
  const entries = FORM_FIELDS.map((fieldName) => [fieldName, validateField(form, fieldName)])
  return Object.fromEntries(entries.filter(([, errorCode]) => errorCode))
}
