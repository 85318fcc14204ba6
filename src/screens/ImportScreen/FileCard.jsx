import { ENCODINGS, IMPORT_FORMATS } from '@yamabiko/core/formats'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Button, Card, Icon, SelectChip, Text, WrappingRow } from '../../ui/index.js'

const ENCODING_NAMES = { 'utf-8': 'UTF-8', cp932: 'Shift_JIS', 'utf-16': 'UTF-16', 'windows-1252': 'Windows-1252' }

/** `choices` is the `{ format, encoding }` in effect. Without it, the file cannot be read in any other way. */
export function FileCard({ file, description, choices, onChooseFile, onChangeOptions }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <Card style={styles.card}>
      <View style={styles.fileRow}>
        <Icon name="file-delimited-outline" color="primary" />
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.name ?? t('importing.unnamedFile')}
          </Text>
          {description && (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          )}
        </View>
        <Button variant="text" label={t('importing.change')} onPress={onChooseFile} />
      </View>
      {choices && (
        <WrappingRow style={styles.choices}>
          <SelectChip
            label={t('importing.format')}
            options={IMPORT_FORMATS.map((value) => ({ value, label: t(`importing.formats.${value}.name`) }))}
            value={choices.format}
            onChange={(format) => onChangeOptions({ format })}
          />
          <SelectChip
            label={t('importing.encoding')}
            options={ENCODINGS.map((value) => ({ value, label: ENCODING_NAMES[value] }))}
            value={choices.encoding}
            onChange={(encoding) => onChangeOptions({ encoding })}
          />
        </WrappingRow>
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  fileRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  texts: { flex: 1, marginLeft: spacing.md },
  choices: { marginBottom: spacing.xs }
})
