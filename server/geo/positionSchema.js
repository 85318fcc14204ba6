import { z } from 'zod'

function createDegreesSchema(maxDegrees) {
  // `z.coerce.number` alone would read an empty parameter as 0.
  return z.string().trim().min(1).pipe(z.coerce.number().min(-maxDegrees).max(maxDegrees))
}

/** The query string of the routes that describe a position in the user's language. */
export const POSITION_QUERY_SCHEMA = z.object({
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
  language: z.enum(['en', 'ja']).default('en')
})
