import { EXPORT_FORMATS, MAX_IMPORT_ROWS } from '@yamabiko/core/formats'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, Notice, Pill, RadioList, ScrollContent, SectionTitle } from '../../ui/index.js'
import { DateRangeFields } from '../components/DateRangeFields.jsx'

const SCOPES = ['all', 'unexported', 'range']

export function ExportForm({ format, scope, dateTexts, countsByScope, isLocked, setFormat, setScope, setDateTexts }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const scrollViewRef = useRef(null)
  const detailsOffsetRef = useRef(0)
  const qsoCount = countsByScope[scope]

  const formatOptions = EXPORT_FORMATS.map((value) => ({
    value,
    label: t(`exporting.formats.${value}.name`),
    description: t(`exporting.formats.${value}.description`),
    accessory: isLocked(value) ? (
      <View style={styles.lock}>
        <Icon name="lock-outline" color="tertiary" />
        <Pill tone="accent" label={t('exporting.premium')} />
      </View>
    ) : null
  }))
  const scopeOptions = SCOPES.map((value) => ({
    value,
    label: t(`exporting.scopes.${value}`),
    description: countsByScope[value] !== undefined && t('common.contactCount', { count: countsByScope[value] })
  }))

  // The date fields come last, where a small screen or the keyboard would hide them.
  function revealDateFields() {
    if (scope === 'range') scrollViewRef.current?.scrollTo({ y: detailsOffsetRef.current, animated: false })
  }

  function handleDetailsLayout(event) {
    detailsOffsetRef.current = event.nativeEvent.layout.y
    revealDateFields()
  }

  return (
    <ScrollContent ref={scrollViewRef} isPadded={false} onLayout={revealDateFields}>
      <SectionTitle title={t('exporting.format')} />
      <RadioList label={t('exporting.format')} options={formatOptions} value={format} onChange={setFormat} />
      <SectionTitle title={t('exporting.scope')} />
      <RadioList label={t('exporting.scope')} options={scopeOptions} value={scope} onChange={setScope} />
      <View style={styles.details} onLayout={handleDetailsLayout}>
        {scope === 'range' && <DateRangeFields texts={dateTexts} onChange={setDateTexts} />}
        {qsoCount === 0 && (
          <Notice
            tone="neutral"
            message={t(scope === 'range' ? 'exporting.emptyRange' : 'exporting.allExported')}
            action={{ label: t('exporting.selectAll'), onPress: () => setScope('all') }}
          />
        )}
        {format === 'csv' && qsoCount > MAX_IMPORT_ROWS && (
          <Notice tone="neutral" message={t('exporting.splitNote', { maxRowCount: MAX_IMPORT_ROWS })} />
        )}
        {format === 'hamlog' && qsoCount > 0 && <Notice tone="neutral" message={t('exporting.hamlogNote')} />}
      </View>
    </ScrollContent>
  )
}

const createStyles = ({ spacing }) => ({
  lock: { alignItems: 'flex-end', gap: spacing.xs },
  details: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md }
})
