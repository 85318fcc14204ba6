import { memoizeByText } from '../../memoize.js'
import { normalizeText } from '../../text.js'

// Includes emission designators and the three-letter forms of old HAMLOG versions.
const ALIASES_BY_MODE = {
  CW: ['CW', 'CWR', 'A1', 'A1A', 'A2', 'A2A', 'F2', 'F2A'],
  SSB: ['SSB', 'USB', 'LSB', 'SSBUSB', 'SSBLSB', 'A3J', 'J3E'],
  FM: ['FM', 'NFM', 'FMN', 'F3', 'F3E'],
  AM: ['AM', 'A3', 'A3E'],
  RTTY: ['RTTY', 'RTY', 'RTT', 'TTY'],
  FT8: ['FT8'],
  FT4: ['FT4'],
  DV: ['DV', 'DIGITALVOICE', 'F7W'],
  other: ['OTHER', '']
}

/** Maps the names of digital voice systems to their ADIF submode. */
const DIGITAL_VOICE_SUBMODES = new Map(
  Object.entries({
    C4FM: 'C4FM',
    FUSION: 'C4FM',
    WIRESX: 'C4FM',
    DSTAR: 'DSTAR',
    DSTARDV: 'DSTAR',
    DSTARDR: 'DSTAR',
    DR: 'DSTAR',
    DMR: 'DMR',
    FREEDV: 'FREEDV',
    M17: 'M17'
  })
)

const RESULTS_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_MODE).flatMap(([mode, aliases]) => aliases.map((alias) => [alias, { mode, submode: null }]))
)

function getModeKey(text) {
  return normalizeText(text)
    .toUpperCase()
    .replace(/[-_ ().]/g, '')
}

/** Returns the ADIF submode of DIGITALVOICE that `text` names, or null. */
export function findDigitalVoiceSubmode(text) {
  return DIGITAL_VOICE_SUBMODES.get(getModeKey(text)) ?? null
}

const parseModeName = memoizeByText(
  (text) =>
    RESULTS_BY_ALIAS.get(getModeKey(text)) ?? { mode: findDigitalVoiceSubmode(text) ? 'DV' : 'other', submode: text }
)

/**
 * Returns the `{ mode, submode }` of a Qso. `submodeText` counts only behind DV or a mode outside our list, such as
 * MFSK, because some programs leave a stale FT4 beside SSB.
 */
export function parseMode(modeText = '', submodeText = '') {
  const result = parseModeName(modeText)
  if (submodeText === '') return result
  if (result.mode === 'DV') return { mode: 'DV', submode: submodeText }
  return result.mode === 'other' ? parseModeName(submodeText) : result
}
