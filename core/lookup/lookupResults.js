import { BANDS } from '../bands.js'
import { splitTimestamp } from '../dates.js'

const UNKNOWN_MEMBERSHIP = { memberStatus: 'unknown', bureauForwarding: null, forwardingCallsign: null }
const NO_MEMBERSHIP = { memberStatus: 'nonMember', bureauForwarding: false, forwardingCallsign: null }

/** A licence is valid until the end of its `expiry` date in Japan. */
export function isLicenseExpired({ expiry }, now = new Date()) {
  return expiry !== null && expiry < splitTimestamp(now.toISOString(), 'JST').date
}

/** Returns the distinct Japanese band names (`7MHz`) among `bandNames`, in ascending order of frequency. */
export function sortBandNames(bandNames) {
  const uniqueNames = new Set(bandNames)
  return BANDS.map((band) => band.japaneseName).filter((bandName) => uniqueNames.has(bandName))
}

function getMembership({ status, record }) {
  if (status === 'found') return { memberStatus: 'member', ...record }
  return status === 'notFound' ? NO_MEMBERSHIP : UNKNOWN_MEMBERSHIP
}

function summarizeLicenses(licenses) {
  const validLicenses = licenses.filter((license) => !isLicenseExpired(license))
  const currentLicenses = validLicenses.length > 0 ? validLicenses : licenses
  const mainLicense = currentLicenses.find((license) => license.isMobile === false) ?? currentLicenses[0] ?? {}
  const { licensee = null, address = null, areaCode = null, lat = null, lon = null } = mainLicense
  const expiryDates = currentLicenses.map((license) => license.expiry).filter(Boolean)
  const bands = sortBandNames(currentLicenses.flatMap((license) => license.bands))
  return { licensee, address, areaCode, lat, lon, expiry: expiryDates.sort().pop() ?? null, bands }
}

/**
 * Builds the body of `GET /lookup/{callsign}` from each source's `{ status, record, fetchedAt }`. MIC's record is a
 * list of licences, and JARL's is `{ bureauForwarding, forwardingCallsign }`.
 */
export function buildLookupResult(callsign, { mic, jarl }) {
  const licenses = mic.record ?? []
  const describeSource = ({ status, fetchedAt = null }) => ({ status, fetchedAt })
  const sources = { mic: describeSource(mic), jarl: describeSource(jarl) }
  // JARL gives a non-member and a callsign that was never issued the same answer.
  const membership = isUnknownStation({ sources }) ? UNKNOWN_MEMBERSHIP : getMembership(jarl)
  return { callsign, ...membership, ...summarizeLicenses(licenses), licenses, sources }
}

/** Tests whether every enabled source answered and none knows the callsign. */
export function isUnknownStation({ sources }) {
  return Object.values(sources).every(({ status }) => status === 'notFound' || status === 'disabled')
}

export function isPartialResult({ sources }) {
  return Object.values(sources).some(({ status }) => status === 'unavailable')
}

/** True for a non-member and for a member without forwarding. False if JARL's answer is unknown. */
export function isBureauDeliveryUnlikely({ bureauForwarding }) {
  return bureauForwarding === false
}
