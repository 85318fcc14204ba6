import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, Text, Touchable, useSnackbar } from '../../ui/index.js'
import { ACTIONS_BY_SEGMENT, APPEARANCE_BY_ACTION } from './cardActions.js'
import { useCardAction } from './useCardAction.js'

/** The toolbar that applies an action to the `selection` of `useCardSelection`. */
export function BatchActions({ segment, selection }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { colors } = useTheme()
  const showSnackbar = useSnackbar()
  const applyAction = useCardAction()
  const [runningAction, setRunningAction] = useState(null)

  // An earlier snackbar would cover the toolbar.
  useEffect(() => {
    showSnackbar(null)
  }, [showSnackbar])

  async function runAction(action) {
    setRunningAction(action)
    const changedCount = await applyAction(action, selection.getIds())
    setRunningAction(null)
    if (changedCount === 0) showSnackbar({ message: t('qsl.selection.unchanged') })
    if (changedCount !== null) selection.endSelection()
  }

  const isDisabled = selection.cardCount === 0 || runningAction !== null
  return (
    <View style={styles.toolbar}>
      {ACTIONS_BY_SEGMENT[segment].batch.map((action) => {
        const { icon, background } = APPEARANCE_BY_ACTION[action]
        const color = isDisabled ? 'onSurfaceDisabled' : background
        return (
          <Touchable key={action} disabled={isDisabled} style={styles.button} onPress={() => runAction(action)}>
            {action === runningAction ? (
              <ActivityIndicator aria-hidden color={colors[background]} style={styles.spinner} />
            ) : (
              <Icon name={icon} color={color} />
            )}
            <Text isCentered variant="labelStrong" color={color}>
              {t(`qsl.actions.${action}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant
  },
  spinner: { height: spacing.xl }
})
