import { createInstance } from 'i18next'

import en from './en/index.js'
import ja from './ja/index.js'

/** Returns an i18next instance for `language`. A key starts with its file's name: `log.title` is in `log.json`. */
export function createI18n(language) {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt callsigns such as JA1ABC/7.
    interpolation: { escapeValue: false }
  })
  return i18n
}
