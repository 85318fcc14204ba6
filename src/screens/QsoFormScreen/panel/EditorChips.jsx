import { getFormTimestamp, normalizeFrequency, splitTimestamp } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { selectIsEditorOpen, toggleEditor } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Chip, MISSING_VALUE, WrappingRow } from '../../../ui/index.js'
import { getModeLabel } from '../../components/qsoLabels.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { useBand, useEditedQso, useFieldValue, useFormDispatch, useFormSelector } from '../hooks/formHooks.js'
import { useClock } from '../../hooks/useClock.js'
import { ChipScroller } from './ChipScroller.jsx'

function EditorChip({ editorName, label, ...chipProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useFormDispatch()
  const isOpen = useFormSelector((state) => selectIsEditorOpen(state, editorName))
  return (
    <Chip
      label={label}
      aria-label={`${t(`entry.editors.${editorName}`)}: ${label}`}
      aria-expanded={isOpen}
      iconColor={useEditedQso() ? 'primary' : 'tertiary'}
      textVariant="monoSmall"
      isSelected={isOpen}
      style={styles.chip}
      onPress={() => dispatch(toggleEditor(editorName))}
      {...chipProps}
    />
  )
}

function TimestampChip() {
  const { formatShortDate } = useFormatters()
  const nowMs = useClock()
  const timeZone = useFormSelector((state) => state.form.timeZone)
  const timestamp = useFormSelector((state) => getFormTimestamp(state.form, nowMs))
  const followsClock = useFormSelector(({ form }) => form.values.date === '' && form.values.time === '')
  const { date, time = MISSING_VALUE } = timestamp ? splitTimestamp(timestamp, timeZone) : {}
  const label = [!followsClock && date && formatShortDate(date), time, timeZone].filter(Boolean).join(' ')
  return <EditorChip editorName="time" icon={followsClock ? 'clock-outline' : 'calendar-edit'} label={label} />
}

function SignalChip() {
  const { t } = useTranslation()
  const { formatBand } = useFormatters()
  const frequencyMhz = normalizeFrequency(useFieldValue('frequencyMhz'))
  const band = useBand()
  const modeLabel = getModeLabel({ mode: useFieldValue('mode'), submode: useFieldValue('submode') }, t)
  const label = `${frequencyMhz || (band ? formatBand(band) : MISSING_VALUE)} ${modeLabel}`
  return <EditorChip editorName="signal" icon={frequencyMhz && !band ? 'alert-outline' : 'sine-wave'} label={label} />
}

function QslChip() {
  const { t } = useTranslation()
  const qslRoute = useFieldValue('qslRoute')
  const icon = qslRoute === 'none' ? 'email-off-outline' : 'email-outline'
  return <EditorChip editorName="qsl" icon={icon} label={t(`common.qslRoutes.${qslRoute}`)} textVariant="caption" />
}

/** The values that seldom change during a run. Each chip opens its editor. An edit has the space to show them all. */
export function EditorChips() {
  const Row = useEditedQso() ? WrappingRow : ChipScroller
  return (
    <Row>
      <TimestampChip />
      <SignalChip />
      <QslChip />
    </Row>
  )
}

const createStyles = ({ spacing }) => ({ chip: { paddingHorizontal: spacing.sm } })
