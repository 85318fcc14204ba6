import { randomUUID } from 'node:crypto'

export const FIXTURE_TIMESTAMP = '2026-01-05T01:00:00.000Z'

export function createEmail() {
  return `operator-${randomUUID()}@example.com`
}

/** Returns the code in the newest message that the test `server` has sent to `email`. */
export function getMailedCode(server, email) {
  const message = server.standIns.mail.messages.findLast(({ to }) => to === email)
  return /\d{6}/.exec(message.text)[0]
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000'
}

/** Returns a Qso as another program sends it: with the required fields and `overrides` only. */
export function createWireQso(overrides = {}) {
  return {
    id: randomUUID(),
    callsign: 'JA1ABC',
    datetimeUtc: FIXTURE_TIMESTAMP,
    frequencyMhz: '7.025',
    band: '40m',
    mode: 'CW',
    rstSent: '599',
    rstRcvd: '599',
    qslRoute: 'bureau',
    qslSent: 'queued',
    qslRcvd: false,
    createdAt: FIXTURE_TIMESTAMP,
    updatedAt: FIXTURE_TIMESTAMP,
    deleted: false,
    ...overrides
  }
}

export function createWireQsos(count, overrides) {
  return Array.from({ length: count }, (_, index) => createWireQso({ callsign: `JA1A${index}`, ...overrides }))
}
