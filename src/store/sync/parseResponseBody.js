import { StoreError } from '../errors.js'

/** Validates a 200 response, so that JSON from a proxy or captive portal is never taken for an acknowledgement. */
export function parseResponseBody(schema, body) {
  const { data, error } = schema.safeParse(body)
  if (error) throw new StoreError('invalidResponse', `Invalid response field: ${error.issues[0].path.join('.')}`)
  return data
}
