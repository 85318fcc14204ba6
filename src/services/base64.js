// Hermes implements atob and btoa natively. The buffer package's own base64 is interpreted and several times slower.

// Far below the limit on the number of arguments of one call.
const ENCODING_CHUNK_LENGTH = 8192

export function decodeBase64(text) {
  const binaryText = atob(text)
  const bytes = new Uint8Array(binaryText.length)
  for (let index = 0; index < binaryText.length; index += 1) bytes[index] = binaryText.charCodeAt(index)
  return bytes
}

export function encodeBase64(bytes) {
  let binaryText = ''
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_LENGTH) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + ENCODING_CHUNK_LENGTH))
  }
  return btoa(binaryText)
}
