import { removeStaleSourceFields } from '../formats/sourceFields.js'
import { isApproximatePosition } from '../geo/positions.js'
import { buildQso } from '../qsos/buildQso.js'
import { getMyLocation, getTheirLocation, QSO_CONTENT_FIELDS } from '../qsos/qsoFields.js'
import { reviseRecord } from '../records.js'

/** Returns the time of the last edit, or an empty string, which sorts first, for a contact that was never edited. */
function getEditedAt(qso) {
  return qso.updatedAt === qso.createdAt ? '' : qso.updatedAt
}

/** Returns the first of `locations` that has exact coordinates, or else the first that has any. */
function selectPosition(locations) {
  const candidates = locations.filter(({ lat, lon }) => lat !== null && lon !== null)
  return candidates.find((location) => !isApproximatePosition(location)) ?? candidates[0]
}

function mergeRemarks(remarks, otherRemarks) {
  if (remarks.includes(otherRemarks)) return remarks
  return otherRemarks.includes(remarks) ? otherRemarks : `${remarks}\n${otherRemarks}`
}

function mergeSourceFields(sourceFields, otherSourceFields) {
  if (!sourceFields || !otherSourceFields) return sourceFields ?? otherSourceFields
  const mergedFields = { ...sourceFields }
  for (const [format, values] of Object.entries(otherSourceFields)) {
    mergedFields[format] = { ...values, ...sourceFields[format] }
  }
  return mergedFields
}

function mergeContent(preferredQso, otherQso) {
  const qsos = [preferredQso, otherQso]
  const theirPosition = selectPosition(qsos.map(getTheirLocation))
  const myPosition = selectPosition(qsos.map(getMyLocation))
  const content = buildQso({
    ...Object.fromEntries(QSO_CONTENT_FIELDS.map((name) => [name, preferredQso[name] ?? otherQso[name]])),
    theirLat: theirPosition?.lat,
    theirLon: theirPosition?.lon,
    myLat: myPosition?.lat,
    myLon: myPosition?.lon,
    qslRoute: preferredQso.qslRoute === 'none' ? otherQso.qslRoute : preferredQso.qslRoute,
    qslSent: ['sent', 'queued', 'no'].find((qslSent) => qsos.some((qso) => qso.qslSent === qslSent)),
    qslRcvd: preferredQso.qslRcvd || otherQso.qslRcvd,
    remarks: mergeRemarks(preferredQso.remarks ?? '', otherQso.remarks ?? '')
  })
  const currentSourceFields = qsos.map((qso) =>
    removeStaleSourceFields(qso, { ...content, sourceFields: qso.sourceFields })
  )
  return { ...content, sourceFields: mergeSourceFields(...currentSourceFields) }
}

/**
 * Merges two stored copies of one contact and returns the records to write: a tombstone, and the surviving copy if
 * it gains anything. Where both fill a field, the more recently edited copy wins; differing remarks are joined.
 *
 * The lower id survives, so two devices that merge the same pair before they sync delete the same copy.
 */
export function mergeDuplicateQsos(qso, otherQso, nowMs = Date.now()) {
  const [survivor, duplicate] = qso.id < otherQso.id ? [qso, otherQso] : [otherQso, qso]
  const content =
    getEditedAt(duplicate) > getEditedAt(survivor)
      ? mergeContent(duplicate, survivor)
      : mergeContent(survivor, duplicate)
  const tombstone = reviseRecord(duplicate, { deleted: true }, nowMs)
  const isUnchanged = JSON.stringify({ ...survivor, ...content }) === JSON.stringify(survivor)
  return isUnchanged ? [tombstone] : [reviseRecord(survivor, content, nowMs), tombstone]
}
