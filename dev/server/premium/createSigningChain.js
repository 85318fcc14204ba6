import { generateKeyPairSync, sign } from 'node:crypto'

import jsrsasign from 'jsrsasign'

const { x509 } = jsrsasign.KJUR.asn1

// Apple marks its receipt-signing certificates with these extensions, and its library requires them.
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1'
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'

function createCertificate({ commonName, isAuthority, markerOid, issuer }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const parameters = {
    version: 3,
    serial: { int: 1 },
    sigalg: 'SHA256withECDSA',
    issuer: { str: `/CN=${issuer?.commonName ?? commonName}` },
    subject: { str: `/CN=${commonName}` },
    notbefore: '200101000000Z',
    notafter: '491231235959Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : [])
    ]
  }
  // jsrsasign only encodes; its own ECDSA is a hundred times slower than OpenSSL's.
  const signedBytes = Buffer.from(new x509.TBSCertificate(parameters).tohex(), 'hex')
  const sighex = sign('sha256', signedBytes, issuer?.privateKey ?? privateKey).toString('hex')
  return { commonName, privateKey, der: Buffer.from(new x509.Certificate({ ...parameters, sighex }).tohex(), 'hex') }
}

/** Generates a certificate chain of the App Store's shape. `signPayload` returns a JWS that carries the chain. */
export function createSigningChain() {
  const root = createCertificate({ commonName: 'Fake Root CA', isAuthority: true })
  const intermediate = createCertificate({
    commonName: 'Fake Intermediate CA',
    isAuthority: true,
    markerOid: APPLE_INTERMEDIATE_OID,
    issuer: root
  })
  const leaf = createCertificate({
    commonName: 'Fake Receipt Signing',
    isAuthority: false,
    markerOid: APPLE_LEAF_OID,
    issuer: intermediate
  })
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) }

  function signPayload(payload) {
    const signedText = [header, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.')
    const signature = sign('sha256', Buffer.from(signedText), { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' })
    return `${signedText}.${signature.toString('base64url')}`
  }

  return { rootCertificate: root.der, signPayload }
}
