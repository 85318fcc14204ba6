// Builds the bundle before the workers start, so that they all read it from the cache.
export { buildPreviewBundle as default } from '../browser/buildPreviewBundle.js'
