import { z } from 'zod'

import { normalizeText } from '../text.js'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10
export const MAX_EMAIL_LENGTH = 254

const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`)

/** Yields the lower-case address. The HTML pattern admits `a..b@docomo.ne.jp`, which Japanese carriers issued. */
export const emailSchema = z
  .string()
  .overwrite((text) => normalizeText(text).toLowerCase())
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(z.regexes.html5Email, 'Invalid e-mail address')
  .regex(/@.+\./, 'Invalid e-mail address')

export const tokenResponseSchema = z.object({ token: z.string().min(1), accountId: z.string().min(1) })

/**
 * Returns the digits of a code that is partly typed, or pasted with spaces, after other digits or
 * within a sentence.
 */
export function extractSignInCode(text) {
  const normalizedText = normalizeText(text)
  return (
    COMPLETE_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  )
}
