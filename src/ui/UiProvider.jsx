import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { createI18n } from '../i18n/createI18n.js'
import { createTheme } from '../styles/theme.js'
import { IconGlyph } from './Icon.jsx'
import { SnackbarHost } from './SnackbarHost.jsx'
import { SnackbarProvider } from './SnackbarProvider.jsx'

const PAPER_SETTINGS = { icon: (iconProps) => <IconGlyph {...iconProps} /> }

/** Provides translations in `language`, the snackbar, and the theme for `themeSetting` (`system`, `light`, `dark`). */
export function UiProvider({ language, themeSetting, children }) {
  const systemColorScheme = useColorScheme()
  const isDark = (themeSetting === 'system' ? systemColorScheme : themeSetting) === 'dark'
  const theme = useMemo(() => createTheme({ isDark, language }), [isDark, language])
  const i18n = useMemo(() => createI18n(language), [language])
  return (
    <I18nextProvider i18n={i18n}>
      <SnackbarProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar barStyle="light-content" />
          {children}
          <SnackbarHost />
        </PaperProvider>
      </SnackbarProvider>
    </I18nextProvider>
  )
}
