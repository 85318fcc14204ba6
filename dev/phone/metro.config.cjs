const { mergeConfig } = require('@react-native/metro-config')

const phoneConfig = require('../../metro.config.cjs')

// A debug build always requests /index.bundle. This server answers with the entry point in this directory.
module.exports = mergeConfig(phoneConfig, {
  server: { rewriteRequestUrl: (url) => url.replace(/(?<!\/dev\/phone)\/index\.bundle/, '/dev/phone/index.bundle') }
})
