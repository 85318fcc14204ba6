import { joinSummary } from '../../i18n/createFormatters.js'

const REPEATER_CLASS = 'ATR'

/** Returns `Class 3 · Mobile`, without the parts that MIC does not publish for the licence. */
export function getLicenseTypeLabel({ licenseClass, isMobile }, t) {
  if (licenseClass === REPEATER_CLASS) return t('lookup.license.repeater')
  return joinSummary([
    licenseClass && t('lookup.license.operatorClass', { digit: licenseClass[0] }),
    isMobile !== null && t(isMobile ? 'lookup.license.mobile' : 'lookup.license.fixed')
  ])
}
