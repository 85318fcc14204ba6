import { acceptsDecibelReport } from '@yamabiko/core'
import { memo, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'
import { Text, Touchable } from '../../../ui/index.js'
import { useFormSelector } from '../hooks/formHooks.js'

const DIGITS = '1234567890'

function selectKeys({ activeFieldName, form }) {
  if (activeFieldName === 'callsign') return `${DIGITS}/`
  if (activeFieldName !== 'rstSent' && activeFieldName !== 'rstRcvd') return ''
  return acceptsDecibelReport(form.values.mode) ? `${DIGITS}-+` : `${DIGITS}/`
}

function useIsKeyboardDismissed() {
  const [isDismissed, setIsDismissed] = useState(false)
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsDismissed(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsDismissed(true))
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isDismissed
}

/** The characters of a callsign or report that a letter keyboard hides behind a mode key. */
export const DigitRow = memo(function DigitRow({ onInsert }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const keys = useFormSelector(selectKeys)
  const isKeyboardDismissed = useIsKeyboardDismissed()
  if (keys === '' || isKeyboardDismissed) return null
  return (
    <View role="toolbar" aria-label={t('entry.digitRow')} style={styles.row}>
      {[...keys].map((key) => (
        <Touchable key={key} tabIndex={-1} style={styles.key} onPress={() => onInsert(key)}>
          <Text variant="monoStrong" maxFontSizeMultiplier={1.5}>
            {key}
          </Text>
        </Touchable>
      ))}
    </View>
  )
})

const createStyles = ({ colors, sizes }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surfaceVariant },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget }
})
