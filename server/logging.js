import { LogController } from 'fastify'

const MAX_MESSAGE_LENGTH = 500
const MAX_CAUSE_DEPTH = 3

// A library's error message can quote its input, so messages are filtered as well as fields.
const SENSITIVE_PATTERNS = [
  /\?\S+/g, // Query string
  /\S+@\S*/g, // E-mail address, or a URL with credentials
  /[\w+=-]{32,}/g, // Token or signature
  /\b\d{6}\b/g, // Sign-in code
  /(?<![\d.])-?\d{1,3}\.\d+(?!\.?\d)/g // Coordinate, but not an IPv4 address
]

function redactMessage(message) {
  const shortMessage = String(message).slice(0, MAX_MESSAGE_LENGTH)
  return SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[redacted]'), shortMessage)
}

/** Keeps a fixed set of fields, because others (pg's `detail`, nodemailer's `rejected`) contain user data. */
function serializeError(error, depth = 0) {
  return {
    type: error.name,
    code: error.code,
    message: redactMessage(error.message),
    stack: error.stack?.match(/(?<=^ +)at .*:\d+\)?$/gm),
    cause: error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined
  }
}

/** Writes one record per request instead of Fastify's two. */
class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = { req: request, res: reply, durationMs: Math.round(reply.elapsedTime) }
    if (error) request.log.error({ ...fields, err: error }, 'Response failed')
    else request.log.info(fields, 'Request completed')
  }
}

/** Returns Fastify's logging options. Records are JSON lines on `logStream`, by default standard output. */
export function createLoggingOptions(settings, logStream) {
  return {
    logController: new RequestLogController(),
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      serializers: {
        // The route pattern replaces the URL, which can contain coordinates or an address.
        req: (request) => ({ method: request.method, route: request.routeOptions.url }),
        err: (error) => serializeError(error),
        msg: redactMessage
      }
    }
  }
}
