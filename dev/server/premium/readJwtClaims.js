import { verify } from 'node:crypto'

/** Returns the claims of the ES256 or RS256 `token`, or null unless the owner of `publicKey` signed it. */
export function readJwtClaims(token, publicKey) {
  const [header, payload, signature = ''] = token.split('.')
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' }
  const isSigned = verify('sha256', Buffer.from(`${header}.${payload}`), key, Buffer.from(signature, 'base64url'))
  return isSigned ? JSON.parse(Buffer.from(payload, 'base64url')) : null
}
