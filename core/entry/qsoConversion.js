import { splitTimestamp } from '../dates.js'
import { calculateGrid } from '../geo/grids.js'
import { isApproximatePosition } from '../geo/positions.js'
import { getDefaultReport, normalizeReport } from '../modes.js'
import { removeTownLetter } from '../municipalities/areaTable.js'
import { getQslChanges } from '../qsos/qslStates.js'
import { getMyLocation } from '../qsos/qsoFields.js'
import { parseTypedDate } from '../typedDates.js'
import { deriveAreaCode } from './changeForm.js'
import { getFormTimestamp } from './formTime.js'
import { parseTypedNumber } from './parseTypedNumber.js'
import { createForm, FORM_FIELDS, formatValues, isChanged, LOCATION_FIELDS_BY_SIDE, pickFields } from './qsoForm.js'

/** A stored contact does not record its sources, so a value counts as derived if deriving it gives the same value. */
function inferSources(qso) {
  const sources = {}
  for (const { qth, areaCode } of Object.values(LOCATION_FIELDS_BY_SIDE)) {
    if (qso[areaCode] && removeTownLetter(qso[areaCode]) === deriveAreaCode(qso[qth])) sources[areaCode] = 'qth'
  }
  const myLocation = getMyLocation(qso)
  const hasPositionFix = myLocation.lat !== null && !isApproximatePosition(myLocation)
  if (hasPositionFix && myLocation.grid === calculateGrid(myLocation)) sources.myGrid = 'fill'
  return sources
}

/** Returns the form that edits the stored `qso`, with its date and time in `timeZone`. */
export function createEditForm(qso, timeZone) {
  const values = { ...formatValues(qso), ...splitTimestamp(qso.datetimeUtc, timeZone) }
  return createForm({ timeZone, values, sources: inferSources(qso), editedQso: qso })
}

function parseValues({ date, time, ...values }) {
  return {
    ...values,
    myAltitudeM: parseTypedNumber(values.myAltitudeM),
    powerW: parseTypedNumber(values.powerW),
    qslSentDate: parseTypedDate(values.qslSentDate),
    qslRcvdDate: parseTypedDate(values.qslRcvdDate)
  }
}

/** A card that has a date counts as sent or received. */
function addQslMarks(qsoFields) {
  const { qslSentDate, qslRcvdDate } = qsoFields
  return {
    ...qsoFields,
    ...(qslSentDate && getQslChanges('markSent', qslSentDate)),
    ...(qslRcvdDate && getQslChanges('markReceived', qslRcvdDate))
  }
}

/** Returns the `buildQso` input of a valid new form that is saved at `nowMs`. An empty report is the mode's default. */
export function getQsoInput(form, nowMs) {
  const { values } = form
  return {
    ...addQslMarks(parseValues(values)),
    datetimeUtc: getFormTimestamp(form, nowMs),
    rstSent: normalizeReport(values.rstSent) || getDefaultReport(values.mode),
    rstRcvd: normalizeReport(values.rstRcvd) || getDefaultReport(values.mode)
  }
}

/** Returns the `editQso` changes of a valid edit form: the changed fields, and the position of a changed QTH. */
export function getQsoChanges(form) {
  const changedFields = FORM_FIELDS.filter((fieldName) => isChanged(form, fieldName))
  // `editQso` would clear the position that the form kept for a QTH within the same municipality.
  for (const { qth, lat, lon } of Object.values(LOCATION_FIELDS_BY_SIDE)) {
    if (isChanged(form, qth) && form.values[lat] !== null) changedFields.push(lat, lon)
  }
  const datetimeUtc = getFormTimestamp(form)
  return {
    ...addQslMarks(pickFields(parseValues(form.values), changedFields)),
    ...(datetimeUtc !== form.editedQso.datetimeUtc && { datetimeUtc })
  }
}
