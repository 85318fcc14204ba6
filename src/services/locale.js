import { findBestLanguageTag } from 'react-native-localize'

export function createLocaleService() {
  return {
    /** Returns `en` or `ja`, whichever ranks higher among the device's languages. */
    getLanguage: () => findBestLanguageTag(['en', 'ja'])?.languageTag ?? 'en'
  }
}
