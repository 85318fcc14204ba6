import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { z } from 'zod'

const APPLE_SETTINGS_SHAPE = {
  APPLE_APP_ID: z.coerce.number().int().positive().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_FILES: z.string().optional()
}

export const SETTINGS_SHAPE = {
  APP_IDENTIFIER: z.string().default('app.yamabiko.log'),
  SUBSCRIPTION_PRODUCT_ID: z.string().default('app.yamabiko.log.premium'),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  ...APPLE_SETTINGS_SHAPE
}

/** Returns `parseContent(buffer)` for the file at `path`. The error omits the cause, which can quote the secret. */
function readCredentialFile(settingName, path, parseContent) {
  try {
    return parseContent(readFileSync(path))
  } catch (error) {
    throw new Error(`${settingName}: ${path} is unreadable or has the wrong format (${error.code ?? error.name})`)
  }
}

function parsePrivateKey(pem) {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' })
}

/** Returns the App Store credentials, or null if none of the settings is set. Throws if only some are set. */
export function readAppleCredentials(settings) {
  const settingNames = Object.keys(APPLE_SETTINGS_SHAPE)
  const missingNames = settingNames.filter((name) => settings[name] === undefined)
  if (missingNames.length === settingNames.length) return null
  if (missingNames.length > 0) throw new Error(`App Store verification also requires ${missingNames.join(', ')}`)
  return {
    appAppleId: settings.APPLE_APP_ID,
    issuerId: settings.APPLE_ISSUER_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: readCredentialFile('APPLE_PRIVATE_KEY_FILE', settings.APPLE_PRIVATE_KEY_FILE, parsePrivateKey),
    rootCertificates: settings.APPLE_ROOT_CERTIFICATE_FILES.split(',').map((path) =>
      readCredentialFile('APPLE_ROOT_CERTIFICATE_FILES', path.trim(), (content) => new X509Certificate(content).raw)
    )
  }
}

/** Returns the Google service account, or null if its setting is not set. */
export function readServiceAccount({ GOOGLE_SERVICE_ACCOUNT_FILE: path }) {
  if (!path) return null
  const schema = z.object({ client_email: z.string(), private_key: z.string().transform(parsePrivateKey) })
  return readCredentialFile('GOOGLE_SERVICE_ACCOUNT_FILE', path, (content) => schema.parse(JSON.parse(content)))
}
