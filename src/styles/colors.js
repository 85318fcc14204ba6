const LIGHT_TOKENS = {
  header: '#1F4788',
  headerField: '#FFFFFF',
  primary: '#1F4788',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DAE4FA',
  primaryMuted: '#A9BEEA',
  tertiary: '#A04100',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FFE9DC',
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EBF4',
  surfaceRaised: '#FFFFFF',
  text: '#1A1C22',
  secondaryText: '#50566A',
  divider: '#DDE1EC',
  outline: '#7C8399',
  success: '#1B6B3F',
  onSuccess: '#FFFFFF',
  successContainer: '#D7F2E0',
  warning: '#7A5400',
  warningContainer: '#FFEFC2',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE0DD',
  inverseSurface: '#2E3038',
  inverseOnSurface: '#F1F2F7',
  inversePrimary: '#ADC6FF',
  pressed: 'rgba(26, 28, 34, 0.12)'
}

const DARK_TOKENS = {
  header: '#16294D',
  headerField: '#191D26',
  primary: '#ADC6FF',
  onPrimary: '#0A2550',
  primaryContainer: '#263F6E',
  primaryMuted: '#3C5A96',
  tertiary: '#FFB690',
  onTertiary: '#4F1D00',
  tertiaryContainer: '#3A2416',
  background: '#101319',
  surface: '#191D26',
  surfaceVariant: '#242A37',
  surfaceRaised: '#242A37',
  text: '#E4E6EE',
  secondaryText: '#AAB1C4',
  divider: '#2C3342',
  outline: '#79819A',
  success: '#8FD9AA',
  onSuccess: '#0B2E1A',
  successContainer: '#173B27',
  warning: '#F2C968',
  warningContainer: '#3F3005',
  error: '#FFB4AB',
  onError: '#55100B',
  errorContainer: '#55201C',
  inverseSurface: '#E4E6EE',
  inverseOnSurface: '#1A1C22',
  inversePrimary: '#1F4788',
  pressed: 'rgba(228, 230, 238, 0.16)'
}

/** Adds the tokens that both themes share, and sets every remaining Paper colour so that no default purple shows. */
function completeColors(tokens) {
  const { surfaceRaised } = tokens
  return {
    ...tokens,
    onHeader: '#FFFFFF',
    onHeaderMuted: '#DAE4FA',
    headerIndicator: '#FFB690',
    transparent: 'transparent',
    onPrimaryContainer: tokens.primary,
    secondary: tokens.primary,
    onSecondary: tokens.onPrimary,
    secondaryContainer: tokens.primaryContainer,
    onSecondaryContainer: tokens.primary,
    onTertiaryContainer: tokens.tertiary,
    onErrorContainer: tokens.error,
    onBackground: tokens.text,
    onSurface: tokens.text,
    onSurfaceVariant: tokens.secondaryText,
    surfaceDisabled: tokens.surfaceVariant,
    onSurfaceDisabled: tokens.outline,
    outlineVariant: tokens.divider,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(6, 10, 20, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: surfaceRaised,
      level2: surfaceRaised,
      level3: surfaceRaised,
      level4: surfaceRaised,
      level5: surfaceRaised
    }
  }
}

export const LIGHT_COLORS = completeColors(LIGHT_TOKENS)
export const DARK_COLORS = completeColors(DARK_TOKENS)

/** The foreground and background colour tokens of each tone that pills and notices take. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'tertiary', background: 'tertiaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' }
}
