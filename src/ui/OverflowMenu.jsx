import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Menu, useTheme } from 'react-native-paper'

import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'
import { useBackButton } from './useBackButton.js'

/** The header's menu of further actions. Each of `items` is `{ icon, label, isDestructive, onPress }`. */
export function OverflowMenu({ items }) {
  const { t } = useTranslation()
  const { colors, radii } = useTheme()
  const { width: windowWidth } = useWindowDimensions()
  const [isOpen, setIsOpen] = useState(false)
  // Paper's own handler does not consume the press, which would also leave the screen.
  useBackButton(isOpen, () => setIsOpen(false))

  function selectItem(item) {
    setIsOpen(false)
    item.onPress()
  }

  const button = (
    <IconButton icon="dots-vertical" label={t('common.moreActions')} color="onHeader" onPress={() => setIsOpen(true)} />
  )
  // A hidden Menu runs its closing animation, also on mount, and never shows again if it is opened during it.
  if (!isOpen) return button

  return (
    <Menu
      // Menu measures its anchor only when it opens, and a rotation moves the anchor.
      key={windowWidth}
      visible
      contentStyle={{ borderRadius: radii.md }}
      anchorPosition="bottom"
      // An edge-to-edge window already measures the anchor from the top of the screen.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => setIsOpen(false)}
      anchor={button}
    >
      {items.map((item) => (
        <Menu.Item
          key={item.label}
          title={item.label}
          titleStyle={item.isDestructive && { color: colors.error }}
          leadingIcon={() => <Icon name={item.icon} color={item.isDestructive ? 'error' : 'secondaryText'} />}
          onPress={() => selectItem(item)}
        />
      ))}
    </Menu>
  )
}
