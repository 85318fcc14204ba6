import { z } from 'zod'

import { FEATURES } from './features.js'

const SERVER_SETTINGS_SHAPE = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1)
}

/** Validates the variables in `environment`, where an empty value counts as unset. The error lists every fault. */
export function parseSettings(environment) {
  const shape = Object.assign({}, SERVER_SETTINGS_SHAPE, ...FEATURES.map((feature) => feature.SETTINGS_SHAPE))
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''))
  const { data: settings, error } = z.object(shape).safeParse(variables)
  if (!error) return settings

  const lines = error.issues.map(
    ({ path: [name], message }) => `  ${name}: ${variables[name] === undefined ? 'Required but not set' : message}`
  )
  throw new Error(['Invalid settings:', ...lines].join('\n'))
}
