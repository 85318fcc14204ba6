import { once } from 'node:events'
import { buffer as readBuffer } from 'node:stream/consumers'

import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

const LISTED_MESSAGE_COUNT = 5

/**
 * Starts an SMTP server on loopback that delivers nothing. `messages` holds the decoded mail as
 * `{ id, to, subject, text, receivedAt }`, oldest first, and `GET /dev/mail` lists the newest.
 */
export async function startMailSink() {
  const messages = []
  const listeners = new Set()

  async function storeMessage(stream, { envelope }) {
    const { subject, text } = await PostalMime.parse(await readBuffer(stream))
    const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ')
    const message = { id: messages.length, to, subject, text, receivedAt: new Date().toISOString() }
    messages.push(message)
    for (const listener of listeners) listener(message)
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => storeMessage(stream, session).then(() => callback(), callback)
  })
  const socketServer = smtpServer.listen(0, '127.0.0.1')
  await once(socketServer, 'listening')

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${socketServer.address().port}`,
      MAIL_FROM: 'Yamabiko Log <sign-in@yamabiko.example>',
      SIGN_IN_SECRET: 'development-only-secret-for-sign-in-codes'
    },
    messages,
    /** Calls `listener(message)` for each message from now on. */
    subscribe: (listener) => listeners.add(listener),
    registerDevRoutes(app) {
      // The dev controls poll this route, which would fill the request log.
      app.get('/dev/mail', { logLevel: 'warn' }, () => ({ messages: messages.slice(-LISTED_MESSAGE_COUNT).reverse() }))
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve))
  }
}

export function printMessage({ to, subject, text }) {
  console.log(`\nMail to ${to}\nSubject: ${subject}\n\n${text}`)
}
