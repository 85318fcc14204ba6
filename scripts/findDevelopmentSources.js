import { relative, resolve, sep } from 'node:path'

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench|scripts)\/|^(core|src)\/.*\.spec\.jsx?$/

/** Returns the project-relative paths of the development and test files among the sources of a Metro `sourceMap`. */
export function findDevelopmentSources(sourceMap, projectRoot) {
  const paths = sourceMap.sources.map((source) =>
    relative(projectRoot, resolve(projectRoot, source)).replaceAll(sep, '/')
  )
  // A source map with another path format would otherwise pass whatever it contains.
  if (!paths.includes('index.js')) throw new Error(`sourceMap.sources lacks the entry point index.js of ${projectRoot}`)
  return paths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
}
