import { canApplyQslAction } from '@yamabiko/core'
import { memo, useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, Text, Touchable } from '../../ui/index.js'
import { ACTIONS_BY_SEGMENT, APPEARANCE_BY_ACTION } from './cardActions.js'
import { createCardRowStyles } from './cardRowStyles.js'
import { CardSummary } from './CardSummary.jsx'
import { CheckboxIcon } from './CheckboxIcon.jsx'

/** A card in a segment. A swipe, or the matching accessibility action, calls `onAction(action, ids)`. */
export const SwipeableCardRow = memo(function SwipeableCardRow({
  card,
  segment,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  onAction
}) {
  const styles = useStyles(createCardRowStyles)
  const { t } = useTranslation()
  const swipeableRef = useRef(null)
  const hasDraggedRef = useRef(false)
  const actionByDirection = ACTIONS_BY_SEGMENT[segment].swipe
  const actions = Object.values(actionByDirection).filter((action) => !isSelecting && canApplyQslAction(card, action))

  // FlashList recycles the row, and the next card must not inherit its offset.
  useLayoutEffect(() => {
    swipeableRef.current.reset()
  }, [card.id])

  async function handleSwipe(direction) {
    await onAction(actionByDirection[direction], [card.id])
    swipeableRef.current?.close()
  }

  function handleTouchStart() {
    hasDraggedRef.current = false
  }

  function handleDragStart() {
    hasDraggedRef.current = true
  }

  // The row moves with the finger, so the touch that drags it never leaves it and could count as a press.
  function handlePress(callback) {
    if (!hasDraggedRef.current) callback(card)
  }

  const renderAction = (action) => actions.includes(action) && <SwipeAction action={action} />

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      renderLeftActions={() => renderAction(actionByDirection.right)}
      renderRightActions={() => renderAction(actionByDirection.left)}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableWillOpen={handleSwipe}
    >
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={actions.map((action) => ({ name: action, label: t(`qsl.actions.${action}`) }))}
        style={[styles.row, isSelected && styles.selectedRow]}
        onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName, [card.id])}
        onStartShouldSetResponderCapture={handleTouchStart}
        onPress={() => handlePress(isSelecting ? onToggle : onOpen)}
        onLongPress={() => handlePress(onToggle)}
      >
        {isSelecting && <CheckboxIcon isChecked={isSelected} />}
        <CardSummary card={card} segment={segment} />
      </Touchable>
    </Swipeable>
  )
})

function SwipeAction({ action }) {
  const styles = useStyles(createCardRowStyles)
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { icon, background, foreground } = APPEARANCE_BY_ACTION[action]
  return (
    <View aria-hidden style={[styles.swipeAction, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.swipeLabel}>
        {t(`qsl.actions.${action}`)}
      </Text>
    </View>
  )
}
