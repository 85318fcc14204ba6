import { DEV_PRODUCT_ID } from './entitlements.js'

/** The `config` service of the preview and of tests. */
export const STAND_IN_CONFIG = {
  appVersion: '1.0.0',
  apiUrl: null,
  mapboxAccessToken: null,
  subscriptionProductId: DEV_PRODUCT_ID,
  termsUrl: 'https://yamabiko.example/terms',
  privacyUrl: 'https://yamabiko.example/privacy'
}
