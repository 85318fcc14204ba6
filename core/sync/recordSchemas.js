import { z } from 'zod'

import { MAX_CALLSIGN_LENGTH, validateCallsign } from '../callsigns.js'
import { MODES } from '../modes.js'
import { QSL_ROUTES, QSL_SENT_STATES } from '../qsos/qslStates.js'
import { PRESET_KINDS } from '../records.js'

const TIMESTAMP_LENGTH = '2027-01-09T00:00:00.000Z'.length

// Timestamps are compared as text, so each must have exactly three fractional digits.
const timestamp = z.iso
  .datetime({ abort: true })
  .overwrite((text) => (text.length === TIMESTAMP_LENGTH ? text : new Date(text).toISOString()))
const identifier = z.string().regex(/^[\w-]{1,64}$/)
// Imported values stay as the file had them, so reports, frequencies and codes have no format here.
const optionalText = z.string().nullish()
const optionalNumber = z.number().nullish()
const optionalDate = z.iso.date().nullish()
const optionalLatitude = z.number().min(-90).max(90).nullish()
const optionalLongitude = z.number().min(-180).max(180).nullish()

const qsoSchema = z.object({
  id: z.guid(),
  callsign: z.string().refine((callsign) => validateCallsign(callsign) === null, 'Invalid callsign'),
  datetimeUtc: timestamp,
  frequencyMhz: optionalText,
  band: optionalText,
  mode: z.enum(MODES),
  submode: optionalText,
  rstSent: optionalText,
  rstRcvd: optionalText,
  name: optionalText,
  theirQth: optionalText,
  theirAreaCode: optionalText,
  theirGrid: optionalText,
  theirLat: optionalLatitude,
  theirLon: optionalLongitude,
  country: optionalText,
  myCallsign: optionalText,
  myQth: optionalText,
  myAreaCode: optionalText,
  myGrid: optionalText,
  myLat: optionalLatitude,
  myLon: optionalLongitude,
  myAltitudeM: optionalNumber,
  weather: optionalText,
  distanceKm: optionalNumber,
  radioPresetId: optionalText,
  antennaPresetId: optionalText,
  powerW: optionalNumber,
  qslRoute: z.enum(QSL_ROUTES),
  qslSent: z.enum(QSL_SENT_STATES),
  qslSentDate: optionalDate,
  qslRcvd: z.boolean(),
  qslRcvdDate: optionalDate,
  remarks: optionalText,
  sourceFields: z.record(z.string(), z.record(z.string(), z.string())).nullish(),
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean()
})

const presetSchema = z.object({
  id: identifier,
  kind: z.enum(PRESET_KINDS),
  name: z.string(),
  detail: optionalText,
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean()
})

const blacklistEntrySchema = z.object({
  id: identifier,
  // The base callsign within a valid callsign need not be valid itself: `AB/1` gives `AB`.
  callsign: z
    .string()
    .max(MAX_CALLSIGN_LENGTH)
    .regex(/^[A-Z0-9/]+$/, 'Invalid callsign'),
  reason: z.string(),
  addedAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean()
})

function createSchemas(recordSchema) {
  const purgedSchema = z.object({ id: recordSchema.shape.id, updatedAt: timestamp, deleted: z.literal(true) })
  return { recordSchema, tombstoneSchema: z.union([recordSchema, purgedSchema], 'Invalid id or updatedAt') }
}

const SCHEMAS_BY_LIST_NAME = {
  qsos: createSchemas(qsoSchema),
  presets: createSchemas(presetSchema),
  blacklistEntries: createSchemas(blacklistEntrySchema)
}

/**
 * Validates `input` as a record of the list `listName`. Returns `{ record }` without unknown fields, or `{ reason }`.
 * A tombstone without valid content becomes the purged form `{ id, updatedAt, deleted }`, so a delete always syncs.
 */
export function parseRecord(listName, input) {
  const { recordSchema, tombstoneSchema } = SCHEMAS_BY_LIST_NAME[listName]
  const { data: record, error } = (input?.deleted === true ? tombstoneSchema : recordSchema).safeParse(input)
  if (!error) return { record }
  const [{ path, message }] = error.issues
  return { reason: `${path.join('.') || 'record'}: ${message}` }
}
