/** An error whose `code` a screen can translate. */
export class StoreError extends Error {
  constructor(code, message, { status = null } = {}) {
    super(message)
    this.name = 'StoreError'
    this.code = code
    /** The HTTP status, if the backend answered. */
    this.status = status
  }
}

// SQLite's text for SQLITE_FULL, and the operating system's for ENOSPC.
const STORAGE_FULL_PATTERN = /database or disk is full|no space left on device|ENOSPC/i

/** Converts a thrown `error` to the plain `{ code, message, status }` that Redux state holds. */
export function serializeError(error) {
  if (error instanceof StoreError) return { code: error.code, message: error.message, status: error.status }
  const message = String(error?.message ?? error)
  return { code: STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : 'unexpected', message, status: null }
}
