import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { DARK_COLORS, LIGHT_COLORS } from './colors.js'

// Each font file has its PostScript name, so one `fontFamily` selects it on both Android and iOS.
const SLAB_FONT = { fontFamily: 'RobotoSlab-SemiBold' }
const MONO_FONT = { fontFamily: 'RobotoMono-Regular' }
const MONO_BOLD_FONT = { fontFamily: 'RobotoMono-Bold' }

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
const RADII = { sm: 6, md: 10, lg: 16, full: 999 }
const SIZES = { touchTarget: 48, maxContentWidth: 720, maxDialogWidth: 480, headerHeight: 56, bottomBarHeight: 72 }

function createTypography(paperTheme, language) {
  const systemFont = { fontFamily: paperTheme.fonts.default.fontFamily }
  // Roboto Slab has no Japanese glyphs, and the fallback font would not be bold.
  const titleFont = language === 'ja' ? { ...systemFont, fontWeight: '700' } : SLAB_FONT
  return {
    title: { ...titleFont, fontSize: 22 },
    heading: { ...titleFont, fontSize: 16 },
    body: { ...systemFont, fontSize: 16, lineHeight: 23 },
    bodyStrong: { ...systemFont, fontSize: 16, lineHeight: 22, fontWeight: '500' },
    caption: { ...systemFont, fontSize: 14, lineHeight: 20 },
    captionStrong: { ...systemFont, fontSize: 14, lineHeight: 20, fontWeight: '500' },
    label: { ...systemFont, fontSize: 12, lineHeight: 16 },
    labelStrong: { ...systemFont, fontSize: 12, lineHeight: 16, fontWeight: '500' },
    monoDisplay: { ...MONO_BOLD_FONT, fontSize: 30 },
    monoLarge: { ...MONO_BOLD_FONT, fontSize: 22 },
    monoStrong: { ...MONO_BOLD_FONT, fontSize: 18 },
    mono: { ...MONO_FONT, fontSize: 16 },
    monoSmall: { ...MONO_FONT, fontSize: 13 }
  }
}

/** Enlarges the variants that the calendar uses for its days and its month. */
function createCalendarFonts({ fonts }) {
  return { ...fonts, bodySmall: fonts.bodyLarge, titleSmall: fonts.titleMedium }
}

/** Returns the Paper theme extended with the app's tokens: `typography`, `spacing`, `radii` and `sizes`. */
export function createTheme({ isDark, language }) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...paperTheme,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    fonts: createCalendarFonts(paperTheme),
    typography: createTypography(paperTheme, language),
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES
  }
}
