/** Returns valid input for `buildQso`, with `overrides` applied. */
export function createQsoInput(overrides = {}) {
  return {
    callsign: 'JA1ABC',
    datetimeUtc: '2026-01-05T01:00:00.000Z',
    frequencyMhz: '7.025',
    mode: 'CW',
    rstSent: '599',
    rstRcvd: '599',
    qslRoute: 'bureau',
    ...overrides
  }
}
