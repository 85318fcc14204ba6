import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { useCountDayQsosQuery } from '../../../store/entry/entryApi.js'
import { qsoApi } from '../../../store/qsos/qsoApi.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Button, Icon, Text } from '../../../ui/index.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useWrite } from '../../hooks/useWrite.js'

export function FormStatus({ icon, iconColor, message, children }) {
  const styles = useStyles(createStyles)
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return (
    <View role="status" style={styles.line}>
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant="caption" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  )
}

/** Reports the contact that was just stored, with the count for its day. Undo deletes it, then calls `onUndo`. */
export function SavedStatus({ qso, isUndone, onUndo }) {
  const { t } = useTranslation()
  const { timeZone, getDate, getToday, formatShortDate } = useFormatters()
  const [setQsoDeleted] = useWrite(qsoApi.endpoints.setQsoDeleted)
  const date = getDate(qso.datetimeUtc)
  const { data: count } = useCountDayQsosQuery({ date, timeZone })
  const { callsign } = qso

  async function undoSave() {
    const { isSaved } = await setQsoDeleted({ id: qso.id, deleted: true })
    if (isSaved) onUndo()
  }

  if (isUndone) return <FormStatus icon="undo" message={t('entry.saved.undone', { callsign })} />
  const countKey = date === getToday() ? 'entry.saved.todayCount' : 'entry.saved.dayCount'
  const message = joinSummary([
    t('entry.saved.callsign', { callsign }),
    count && t(countKey, { count, date: formatShortDate(date) })
  ])
  return (
    <FormStatus icon="check-circle" iconColor="success" message={message}>
      <Button variant="text" label={t('common.undo')} onPress={undoSave} />
    </FormStatus>
  )
}

const createStyles = ({ spacing, sizes }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    paddingLeft: spacing.lg,
    zIndex: 1
  },
  message: { flex: 1 }
})
