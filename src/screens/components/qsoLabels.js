import { isApproximateDistance } from '@yamabiko/core'

/** Returns the mode as operators name it: the submode (C4FM, JT65) where one stands behind DV or other. */
export function getModeLabel({ mode, submode }, t) {
  if (submode && (mode === 'DV' || mode === 'other')) return submode
  return mode === 'other' ? t('common.otherMode') : mode
}

/** Returns `402.5 km`, or `about 403 km` if an end is the centre of an area, or null without a distance. */
export function getDistanceLabel(qso, t, { formatNumber }) {
  if (qso.distanceKm === null) return null
  if (!isApproximateDistance(qso)) return t('common.distance', { distance: formatNumber(qso.distanceKm) })
  return t('common.approximateDistance', { distance: formatNumber(Math.round(qso.distanceKm)) })
}
