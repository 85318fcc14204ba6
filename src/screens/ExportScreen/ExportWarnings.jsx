import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card, Notice, Pill, ScrollContent, Text } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

/** Lists what the HAMLOG writer had to shorten or replace, with examples. */
export function ExportWarnings({ warnings }) {
  const { t } = useTranslation()
  return (
    <ScrollContent>
      <Notice title={t('exporting.warnings.title')} message={t('exporting.warnings.message')} />
      {warnings.map(({ code, field, count, examples }) => (
        <Card
          key={`${code} ${field}`}
          title={t(`exporting.warnings.${code}.title`, { field: t(`importing.fields.${field}`) })}
          accessory={<Pill label={t('common.contactCount', { count })} />}
        >
          <Text variant="caption" color="secondaryText">
            {t(`exporting.warnings.${code}.message`)}
          </Text>
          {examples.map((example, index) => (
            <WarningExample key={index} {...example} />
          ))}
          {count > examples.length && (
            <Text variant="caption" color="secondaryText">
              {t('exporting.warnings.more', { otherCount: count - examples.length })}
            </Text>
          )}
        </Card>
      ))}
    </ScrollContent>
  )
}

function WarningExample({ callsign, datetimeUtc, value, writtenValue }) {
  const { t } = useTranslation()
  const { getDate } = useFormatters()
  return (
    <View accessible>
      <Text variant="monoSmall" color="secondaryText">{`${callsign} ${getDate(datetimeUtc)}`}</Text>
      <Text numberOfLines={2}>{value}</Text>
      {writtenValue !== value && (
        <Text color="warning" numberOfLines={2}>
          {t('exporting.warnings.writtenAs', { writtenValue })}
        </Text>
      )}
    </View>
  )
}
