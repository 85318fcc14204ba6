import Config from 'react-native-config'

import packageManifest from '../../package.json'

/** Returns the build's settings, which come from `.env` (see docs/phone-builds.md). An unset value is null. */
export function readConfig() {
  return {
    appVersion: packageManifest.version,
    apiUrl: Config.API_URL || null,
    mapboxAccessToken: Config.MAPBOX_PUBLIC_TOKEN || null,
    subscriptionProductId: Config.SUBSCRIPTION_PRODUCT_ID || null,
    termsUrl: Config.TERMS_URL || null,
    privacyUrl: Config.PRIVACY_URL || null
  }
}
