import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { tmpdir, userInfo } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = path.dirname(path.dirname(fileURLToPath(import.meta.url)))

/** Holds entries that are keyed by content, so every checkout of one user can share it. */
export const CACHE_DIRECTORY = path.join(tmpdir(), `yamabiko-cache-${userInfo().uid}`)

export function resolveProjectPath(...segments) {
  return path.join(PROJECT_DIRECTORY, ...segments)
}

function listFiles(absolutePath) {
  if (statSync(absolutePath).isFile()) return [absolutePath]
  const entryNames = readdirSync(absolutePath).filter((name) => name !== 'node_modules' && !name.includes('.spec.'))
  return entryNames.sort().flatMap((name) => listFiles(path.join(absolutePath, name)))
}

/** Returns a cache key for the files and directories at `projectPaths`. Spec files do not affect it. */
export function hashSources(projectPaths) {
  const hash = createHash('sha1')
  for (const filePath of projectPaths.flatMap((projectPath) => listFiles(resolveProjectPath(projectPath)))) {
    hash.update(path.relative(PROJECT_DIRECTORY, filePath)).update(readFileSync(filePath))
  }
  return hash.digest('hex').slice(0, 12)
}
