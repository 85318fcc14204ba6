import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/useStyles.js'
import { Text, Touchable } from '../../ui/index.js'

export function SelectAllButton({ onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Text variant="bodyStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
        {t('qsl.selection.all')}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full
  }
})
