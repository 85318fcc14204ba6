import { availableParallelism } from 'node:os'
import path from 'node:path'

import { getDefaultConfig, mergeConfig } from '@react-native/metro-config'

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../projectFiles.js'

const MAX_WORKER_COUNT = 3

// Neither crawled nor watched: these hold no module of the preview.
const NATIVE_SOURCE_PATTERN = /\/(android|ios|apple|cpp|ReactAndroid|ReactCommon)(\/|$)/

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName
  return context.resolveRequest({ ...context, preferNativePlatform: false }, webModuleName, platform)
}

/** Returns the preview's Metro configuration. Its only mapping is the renderer: react-native to react-native-web. */
export function createMetroConfig() {
  const escapedProjectDirectory = PROJECT_DIRECTORY.replace(/\W/g, '\\$&')
  return mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    cacheStores: ({ FileStore }) => [new FileStore({ root: path.join(CACHE_DIRECTORY, 'metro') })],
    reporter: { update: (event) => event.type === 'bundling_error' && console.error(event.error.message) },
    watchFolders: [PROJECT_DIRECTORY],
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: [new RegExp(`^${escapedProjectDirectory}(/build/|/screenshots/|.*${NATIVE_SOURCE_PATTERN.source})`)],
      resolveRequest
    },
    // A browser needs neither React Native's start-up module nor its console polyfill.
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry',
      // The default is an absolute path, which would give each checkout its own cache keys.
      asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire'
    }
  })
}
