import { parseTypedDateRange } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { DateField } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

/**
 * The two optional dates of a range in the displayed time zone. `texts` is `{ fromDate, toDate }` as typed, which
 * `parseTypedDateRange` reads. A field shows its error once it loses focus, or at once with `isValidated`.
 */
export function DateRangeFields({ texts, isValidated = false, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { timeZone } = useFormatters()
  const [focusedFieldName, setFocusedFieldName] = useState(null)
  const { errorCodes } = parseTypedDateRange(texts)

  return (
    <View style={styles.fields}>
      {['fromDate', 'toDate'].map((fieldName) => (
        <DateField
          key={fieldName}
          label={t(`common.fields.${fieldName}`, { timeZone })}
          value={texts[fieldName]}
          error={
            errorCodes[fieldName] &&
            (isValidated || focusedFieldName !== fieldName) &&
            t(`common.validation.${errorCodes[fieldName]}`)
          }
          style={styles.field}
          onChangeText={(text) => onChange({ ...texts, [fieldName]: text })}
          onFocus={() => setFocusedFieldName(fieldName)}
          onBlur={() => setFocusedFieldName(null)}
        />
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flex: 1, minWidth: 172 }
})
