import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@yamabiko/core/sync'
import { createTransport } from 'nodemailer'

import { HttpError } from '../errors.js'

// Below the app's 10 s request timeout, so that the app can report a mail failure as such.
const SMTP_TIMEOUT_MS = 7000

const TEMPLATES_BY_LANGUAGE = {
  en: (code) => ({
    subject: `Your Yamabiko Log sign-in code: ${code}`,
    paragraphs: [
      `Your Yamabiko Log sign-in code is ${code}`,
      `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for a code, you can ignore this message.'
    ]
  }),
  ja: (code) => ({
    subject: `【やまびこログ】確認コード: ${code}`,
    paragraphs: [
      `やまびこログの確認コード: ${code}`,
      `${SIGN_IN_CODE_LIFETIME_MINUTES}分以内にアプリに入力してください。このコードは誰にも教えないでください。`,
      'お心当たりがない場合は、このメールを破棄してください。'
    ]
  })
}

export function createMailer(settings) {
  return createTransport(
    {
      url: settings.SMTP_URL,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS
    },
    { from: settings.MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } }
  )
}

/** Sends `code` to `email`: in Japanese if the language tag `language` is Japanese, and otherwise in English. */
export async function sendSignInMail(mailer, { email, language, code }) {
  const { subject, paragraphs } = TEMPLATES_BY_LANGUAGE[/^ja\b/i.test(language ?? '') ? 'ja' : 'en'](code)
  try {
    await mailer.sendMail({ to: { name: '', address: email }, subject, text: `${paragraphs.join('\n\n')}\n` })
  } catch (error) {
    throw new HttpError(502, 'mailFailed', 'The mail server did not accept the sign-in message', { cause: error })
  }
}
