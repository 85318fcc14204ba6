import { normalizeText } from './text.js'

export const MODES = ['CW', 'SSB', 'FM', 'AM', 'RTTY', 'FT8', 'FT4', 'DV', 'other']

const PHONE_MODES = ['SSB', 'FM', 'AM', 'DV']
const DECIBEL_REPORT_MODES = ['FT8', 'FT4', 'other']

export function getDefaultReport(mode) {
  return PHONE_MODES.includes(mode) ? '59' : '599'
}

export function acceptsDecibelReport(mode) {
  return DECIBEL_REPORT_MODES.includes(mode)
}

/** A Japanese keyboard types the minus sign as U+2212 or U+30FC, which NFKC leaves unchanged. */
export function normalizeReport(text) {
  return normalizeText(text).replace(/^[−ー]/, '-')
}

/** Returns the error code for a normalized RST `report` in `mode`, or null if it is valid. */
export function validateReport(report, mode) {
  if (/^\d{2,3}$/.test(report)) return null
  if (!acceptsDecibelReport(mode)) return 'reportDigits'
  return /^[+-]\d{1,2}$/.test(report) ? null : 'reportDigitsOrDecibels'
}
