const createCacheKeyFunction = require('@jest/create-cache-key-function').default
const { createTransformer } = require('babel-jest').default

const { presets, plugins } = require('../../babel.config.cjs')

// Lazy imports correspond to Metro's inline requires: a spec file loads only the screens that it opens.
const PRESET_OPTIONS = { unstable_transformProfile: 'hermes-stable', lazyImportExportTransform: () => true }

const { process: transformSource } = createTransformer({
  configFile: false,
  babelrc: false,
  presets: presets.map((preset) => [preset, PRESET_OPTIONS]),
  plugins
})

module.exports = {
  process: transformSource,
  // babel-jest's own key loads the Babel configuration again for each of the thousand modules of a spec file.
  getCacheKey: createCacheKeyFunction([
    __filename,
    require.resolve('../../babel.config.cjs'),
    require.resolve('@react-native/babel-preset/package.json'),
    require.resolve('react-native-worklets/package.json')
  ])
}
