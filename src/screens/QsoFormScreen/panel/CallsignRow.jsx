import { getDefaultReport } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { showFieldError } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Text } from '../../../ui/index.js'
import { CodeField } from '../fields/CodeField.jsx'
import { useFieldError } from '../fields/FormField.jsx'
import { useEditedQso, useFieldValue, useFormDispatch, useFormSelector } from '../hooks/formHooks.js'
import { useSuggestions } from '../hooks/useStationQueries.js'

const CHARACTER_WIDTH = 13.5
const FIELD_PADDING = 26
const MIN_CALLSIGN_COLUMNS = 8
const MIN_REPORT_COLUMNS = 3.4

/** Returns the width of a CodeField that shows `columnCount` characters. */
function useFieldWidth(columnCount) {
  return columnCount * CHARACTER_WIDTH * useWindowDimensions().fontScale + FIELD_PADDING
}

function CallsignField() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useFormDispatch()
  const text = useFieldValue('callsign')
  const hasSuggestions = useSuggestions().length > 0
  // A long callsign stays fully visible by moving the reports to the next line.
  const widthStyle = { flexBasis: useFieldWidth(Math.max(text.length, MIN_CALLSIGN_COLUMNS)) }

  function handleBlur() {
    // A fragment that still lists stations is a search, not a wrong callsign.
    if (text !== '' && !hasSuggestions) dispatch(showFieldError('callsign'))
  }

  return (
    <CodeField
      autoFocus={!useEditedQso()}
      fieldName="callsign"
      nextFieldName="rstSent"
      label={t('common.fields.callsign')}
      style={[styles.callsign, widthStyle]}
      onBlur={handleBlur}
    />
  )
}

/** In a new contact, the mode's default is the placeholder, so typing needs no deleting first. */
function ReportField({ fieldName, nextFieldName }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isNew = !useEditedQso()
  const isActive = useFormSelector((state) => state.activeFieldName === fieldName)
  const defaultReport = getDefaultReport(useFieldValue('mode'))
  const text = useFieldValue(fieldName)
  // An imported report may be longer, such as 59+20.
  const widthStyle = { width: useFieldWidth(Math.max(text.length, MIN_REPORT_COLUMNS)) }
  return (
    <CodeField
      fieldName={fieldName}
      nextFieldName={nextFieldName}
      label={t(`entry.fields.${fieldName}`)}
      placeholder={isNew ? defaultReport : undefined}
      placeholderTextColor={isActive ? colors.outline : colors.text}
      style={widthStyle}
    />
  )
}

/** The fields of this row are too narrow for a sentence, so their errors take its full width. */
function RowError({ fieldName, label }) {
  const styles = useStyles(createStyles)
  const error = useFieldError(fieldName)
  if (!error) return null
  return (
    <Text role="alert" variant="caption" color="error" style={styles.error}>
      {label ? `${label}: ${error}` : error}
    </Text>
  )
}

export function CallsignRow() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View>
      <View style={styles.row}>
        <CallsignField />
        <View style={styles.reports}>
          <ReportField fieldName="rstSent" nextFieldName="rstRcvd" />
          <ReportField fieldName="rstRcvd" nextFieldName="name" />
        </View>
      </View>
      <RowError fieldName="callsign" />
      <RowError fieldName="rstSent" label={t('entry.fields.rstSent')} />
      <RowError fieldName="rstRcvd" label={t('entry.fields.rstRcvd')} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // With `flexShrink` too, Yoga would ignore the `flexBasis` of the row's only flexible child and never wrap.
  callsign: { flexGrow: 1, maxWidth: '100%' },
  reports: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: spacing.sm },
  error: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs }
})
