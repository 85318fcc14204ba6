import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles.js'
import { capitalizeTypedText } from './capitalizeTypedText.js'
import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'

const MAX_QUERY_LENGTH = 100

/** The rounded search box of a Screen's `headerContent`. `ref` and any other prop go to the TextInput. */
export function SearchField({ label, value, onChangeText, accessory, textVariant = 'body', style, ...inputProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { colors, typography, dark } = useTheme()
  const { lineHeight, ...fontStyle } = typography[value ? textVariant : 'body']
  return (
    <View style={[styles.box, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={(text) => onChangeText(capitalizeTypedText(text, inputProps))}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        {...inputProps}
        style={[styles.input, fontStyle]}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />}
      {accessory}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii, sizes }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.headerField
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: 0,
    paddingVertical: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
})
