import { HttpError } from './errors.js'

const PROVIDER_TIMEOUT_MS = 5_000

// One statement checks and counts, so concurrent processes cannot exceed a limit. It changes no row at the limit.
const COUNT_REQUEST_SQL = `
  INSERT INTO provider_usage AS usage (provider, day_start, day_request_count, minute_start, minute_request_count)
  VALUES ($1, date_trunc('day', now(), 'UTC'), 1, date_trunc('minute', now()), 1)
  ON CONFLICT (provider) DO UPDATE SET
    day_start = greatest(usage.day_start, excluded.day_start),
    day_request_count = CASE WHEN usage.day_start < excluded.day_start THEN 1 ELSE usage.day_request_count + 1 END,
    minute_start = greatest(usage.minute_start, excluded.minute_start),
    minute_request_count =
      CASE WHEN usage.minute_start < excluded.minute_start THEN 1 ELSE usage.minute_request_count + 1 END
  WHERE (usage.day_start < excluded.day_start OR usage.day_request_count < $2)
    AND (usage.minute_start < excluded.minute_start OR usage.minute_request_count < $3)`

/**
 * Returns `callProvider(sendRequest)` for a `provider` that charges per request. It resolves to the result of
 * `sendRequest(provider)`, and rejects with status 503 if the provider is null, at a limit or failing.
 */
export function createMeteredCaller({ pool, name, provider, dailyLimit, minuteLimit }) {
  return async function callProvider(sendRequest) {
    if (!provider) throw new HttpError(503, 'unavailable', `The ${name} provider is not configured`)
    const { rowCount } = await pool.query(COUNT_REQUEST_SQL, [name, dailyLimit, minuteLimit])
    if (rowCount === 0) {
      const limits = `${minuteLimit} requests per minute or ${dailyLimit} per day`
      throw new HttpError(503, 'quotaExceeded', `The ${name} provider has reached its limit of ${limits}`)
    }
    try {
      return await sendRequest(provider)
    } catch (error) {
      throw new HttpError(503, 'unavailable', `The ${name} provider failed`, { cause: error })
    }
  }
}

/** Sends a GET request to `url` with the defined `parameters`, and parses the JSON body with the zod `schema`. */
export async function fetchProviderJson(url, parameters, schema) {
  const requestUrl = new URL(url)
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) requestUrl.searchParams.set(name, value)
  }
  const response = await fetch(requestUrl, { signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) })
  const bodyText = await response.text()
  if (!response.ok) throw new Error(`GET ${requestUrl.pathname} returned status ${response.status}`)
  return schema.parse(JSON.parse(bodyText))
}
