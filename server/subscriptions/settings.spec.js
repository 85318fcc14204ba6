import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createFakeAppStore } from '../../dev/server/premium/fakeAppStore.js'
import { createFakePlayStore } from '../../dev/server/premium/fakePlayStore.js'
import { createProviders } from './index.js'
import { readAppleCredentials, readServiceAccount } from './settings.js'

const directory = mkdtempSync(join(tmpdir(), 'yamabiko-credentials-'))
afterAll(() => rmSync(directory, { recursive: true }))

function writeFile(fileName, content) {
  const path = join(directory, fileName)
  writeFileSync(path, content)
  return path
}

test('creates no verifier without store settings', () => {
  expect(createProviders({}).receiptVerifiers).toEqual({ apple: null, google: null })
})

test('reads the App Store key and root certificates from their files', () => {
  const { credentials } = createFakeAppStore()
  const settings = {
    APPLE_APP_ID: credentials.appAppleId,
    APPLE_ISSUER_ID: credentials.issuerId,
    APPLE_KEY_ID: credentials.keyId,
    APPLE_PRIVATE_KEY_FILE: writeFile('key.p8', credentials.privateKey),
    APPLE_ROOT_CERTIFICATE_FILES: writeFile('root.cer', credentials.rootCertificates[0])
  }
  expect(readAppleCredentials(settings)).toEqual(credentials)
})

test('names the missing settings of an incomplete App Store configuration', () => {
  expect(() => readAppleCredentials({ APPLE_APP_ID: 1, APPLE_ISSUER_ID: 'issuer', APPLE_KEY_ID: 'key' })).toThrow(
    'App Store verification also requires APPLE_PRIVATE_KEY_FILE, APPLE_ROOT_CERTIFICATE_FILES'
  )
})

test('reads the Google service account from its file', () => {
  const { serviceAccount } = createFakePlayStore()
  const path = writeFile('account.json', JSON.stringify({ type: 'service_account', ...serviceAccount }))
  expect(readServiceAccount({ GOOGLE_SERVICE_ACCOUNT_FILE: path })).toEqual(serviceAccount)
})

test('reports a malformed key file without its content', () => {
  const path = writeFile('malformed.json', 'secret')
  expect(() => readServiceAccount({ GOOGLE_SERVICE_ACCOUNT_FILE: path })).toThrow(
    new Error(`GOOGLE_SERVICE_ACCOUNT_FILE: ${path} is unreadable or has the wrong format (SyntaxError)`)
  )
})
