import { removeStaleSourceFields } from '../formats/sourceFields.js'
import { isApproximatePosition } from '../geo/positions.js'
import { reviseRecord } from '../records.js'
import { buildQso } from './buildQso.js'
import { getMyLocation, getTheirLocation, QSO_CONTENT_FIELDS } from './qsoFields.js'

/** A new QTH outdates any position. A new grid or area code outdates only a position that was a centre. */
function isPositionOutdated(previousLocation, location) {
  if (location.qth !== previousLocation.qth) return true
  const hasNewArea = location.grid !== previousLocation.grid || location.areaCode !== previousLocation.areaCode
  return hasNewArea && isApproximatePosition(previousLocation)
}

/** Returns null for each derived field whose source differs between `previous` and `next`. */
function getOutdatedFields(previous, next) {
  return {
    ...(next.callsign !== previous.callsign && { country: null }),
    ...(next.frequencyMhz !== previous.frequencyMhz && { band: null }),
    ...(previous.qslRoute === 'none' && previous.qslSent === 'no' && { qslSent: null }),
    ...(isPositionOutdated(getTheirLocation(previous), getTheirLocation(next)) && { theirLat: null, theirLon: null }),
    ...(isPositionOutdated(getMyLocation(previous), getMyLocation(next)) && { myLat: null, myLon: null })
  }
}

/**
 * Applies `changes` to the stored `qso` and derives the dependent fields again.
 * Returns `qso` itself if no value differs, so that an empty edit cannot supersede another device's edit.
 */
export function editQso(qso, changes, nowMs = Date.now()) {
  const outdatedFields = getOutdatedFields(qso, buildQso({ ...qso, ...changes }))
  const content = buildQso({ ...qso, ...outdatedFields, ...changes })
  if (QSO_CONTENT_FIELDS.every((fieldName) => content[fieldName] === qso[fieldName])) return qso
  return reviseRecord(qso, { ...content, sourceFields: removeStaleSourceFields(qso, content) }, nowMs)
}
