import { HttpError } from './errors.js'

/** Fastify validator compiler for zod schemas. The handler receives the parsed value. */
export function compileValidator({ schema, httpPart }) {
  return (input) => {
    const { data, error } = schema.safeParse(input)
    if (!error) return { value: data }
    const [{ path, message }] = error.issues
    return { error: new HttpError(400, 'invalidRequest', `${[httpPart, ...path].join('.')}: ${message}`) }
  }
}
