import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { GroupHeader, Touchable } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { CheckboxIcon } from './CheckboxIcon.jsx'

/** Heads the cards of one route or one date. In selection mode it is a checkbox for all of them. */
export function CardGroupHeader({ segment, group, selection }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatWeekdayDate } = useFormatters()

  function getTitle() {
    if (segment === 'queued') return t(`qsl.groups.${group.groupKey}`)
    if (group.groupKey === '') return t('qsl.groups.undated')
    return t(`qsl.groups.${segment}`, { date: formatWeekdayDate(group.groupKey) })
  }

  const header = <GroupHeader title={getTitle()} detail={t('qsl.cardCount', { count: group.cardCount })} />
  if (!selection.isActive) return header

  const isSelected = selection.isGroupSelected(group)
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={styles.row}
      onPress={() => selection.toggleGroup(group)}
    >
      <CheckboxIcon isChecked={isSelected} />
      <View style={styles.header}>{header}</View>
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surfaceVariant
  },
  header: { flex: 1 }
})
