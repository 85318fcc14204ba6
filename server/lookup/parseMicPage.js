import { findMunicipality, normalizeText } from '@yamabiko/core'
import { z } from 'zod'

import { parseRadioSpec } from './micBands.js'
import { UpstreamError } from './upstreamRequests.js'

// MIC separates lines with the two characters backslash and `n`, not with a line feed.
const LINE_SEPARATOR = '\\n'
const MASK_PATTERN = /^[＊*]+$/
const DATE_PATTERN = /\d{4}-\d{2}-\d{2}/
const LIST_NAME_PATTERN = /^(?<name>.*)（(?<callsign>[A-Z\d]+)\s*）/
const FIXED_MOVEMENT_AREA = '移動しない'

const textSchema = z.string().trim().catch('')

const pageSchema = z.object({
  musenInformation: z.object({ totalCount: z.string().regex(/^\d+$/).transform(Number) }),
  musen: z
    .array(
      z.object({
        listInfo: z.object({ name: textSchema, tdfkCd: textSchema, licenseDate: textSchema }),
        detailInfo: z
          .object({
            identificationSignals: textSchema,
            name: textSchema,
            // The misspelling is MIC's.
            radioEuipmentLocation: textSchema,
            validTerms: textSchema,
            movementArea: textSchema,
            radioSpec1: textSchema
          })
          .prefault({})
      })
    )
    .default([])
})

function splitLines(text) {
  return text
    .split(LINE_SEPARATOR)
    .map((line) => line.trim())
    .filter(Boolean)
}

function isPublished(text) {
  return Boolean(text) && !MASK_PATTERN.test(text)
}

function findDate(text) {
  return z.iso.date().safeParse(text.match(DATE_PATTERN)?.[0]).data ?? null
}

/** Returns the callsigns of a record. `listInfo.name` repeats the callsign in parentheses after the licensee. */
export function getRecordCallsigns({ listInfo, detailInfo }) {
  const text = detailInfo.identificationSignals || listInfo.name.match(LIST_NAME_PATTERN)?.groups.callsign
  if (!text) throw new UpstreamError('A MIC record has no callsign in identificationSignals or listInfo.name')
  return splitLines(text).map(normalizeText)
}

export function convertRecordToLicense({ listInfo, detailInfo }) {
  const name = detailInfo.name || listInfo.name.match(LIST_NAME_PATTERN)?.groups.name
  const [address = null] = splitLines(detailInfo.radioEuipmentLocation || listInfo.tdfkCd).filter(isPublished)
  const { areaCode = null, lat = null, lon = null } = (address && findMunicipality(address)) ?? {}
  return {
    licensee: isPublished(name) ? splitLines(name).join(' ') : null,
    address,
    areaCode,
    lat,
    lon,
    isMobile: detailInfo.movementArea ? detailInfo.movementArea !== FIXED_MOVEMENT_AREA : null,
    issueDate: findDate(listInfo.licenseDate),
    expiry: findDate(detailInfo.validTerms),
    ...parseRadioSpec(detailInfo.radioSpec1)
  }
}

/** Parses a reply of MIC's `/musen/list` into `{ totalCount, records }`, or throws an UpstreamError. */
export function parseMicPage(text) {
  try {
    const { musenInformation, musen } = pageSchema.parse(JSON.parse(text))
    return { totalCount: musenInformation.totalCount, records: musen }
  } catch (error) {
    throw new UpstreamError('The MIC reply is not a JSON station list', { cause: error })
  }
}
