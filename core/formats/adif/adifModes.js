import { memoizeByText } from '../../memoize.js'
import { findDigitalVoiceSubmode } from '../values/modes.js'

// ADIF 3.1 files these names under a MODE. Any other name is written as the MODE itself.
const SUBMODE_PATTERNS = Object.entries({
  MFSK: /^(FSQCALL|FST4W?|FT4|JS8|JTMS|MFSK\d+L?|Q65)$/,
  PSK: /^([8Q]?PSK(AM|FEC)?\d{2,}\w*|FSK31|SIM31)$/,
  JT4: /^JT4[A-G]$/,
  JT9: /^JT9(-\d+|[A-H]( FAST)?)$/,
  JT65: /^JT65[A-C]2?$/,
  OLIVIA: /^OLIVIA \d+\/\d+$/,
  DYNAMIC: /^VARA /
})

const getOtherAdifMode = memoizeByText((submode) => {
  const name = submode.toUpperCase()
  const parentMode = SUBMODE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0]
  return parentMode ? { MODE: parentMode, SUBMODE: name } : { MODE: name, SUBMODE: '' }
})

/** Returns the `{ MODE, SUBMODE }` of a Qso; either may be empty. */
export function getAdifMode({ mode, submode }) {
  if (mode === 'FT4') return { MODE: 'MFSK', SUBMODE: 'FT4' }
  if (mode === 'DV') {
    return { MODE: 'DIGITALVOICE', SUBMODE: submode ? (findDigitalVoiceSubmode(submode) ?? submode) : '' }
  }
  return mode === 'other' ? getOtherAdifMode(submode ?? '') : { MODE: mode, SUBMODE: '' }
}
