import { isDatabaseUnavailable } from './database.js'

const ERROR_CODES_BY_STATUS = { 413: 'payloadTooLarge', 415: 'unsupportedMediaType' }

/** An error whose `code` and `message` are sent to the client. `options.cause` is only logged. */
export class HttpError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options)
    this.name = 'HttpError'
    this.statusCode = statusCode
    this.code = code
  }
}

function convertToHttpError(error, request) {
  if (error instanceof HttpError) return error
  // This error has the code ECONNRESET, like a lost database connection.
  if (error === request.raw.errored) return new HttpError(400, 'invalidRequest', 'The client aborted the request')
  // An upstream client's error can have a `statusCode` too, which says nothing about this request.
  if (error.name === 'FastifyError' && error.statusCode < 500) {
    return new HttpError(error.statusCode, ERROR_CODES_BY_STATUS[error.statusCode] ?? 'invalidRequest', error.message)
  }
  if (isDatabaseUnavailable(error)) return new HttpError(503, 'databaseUnavailable', 'The database is unavailable')
  return new HttpError(500, 'internalError', 'Internal server error')
}

export function sendError(error, request, reply) {
  const { statusCode, code, message } = convertToHttpError(error, request)
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed')
  return reply.code(statusCode).send({ error: { code, message } })
}
