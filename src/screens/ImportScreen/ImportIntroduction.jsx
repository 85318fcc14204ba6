import { IMPORT_FORMATS } from '@yamabiko/core/formats'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, IconHeading, ScrollContent, Text } from '../../ui/index.js'

export function ImportIntroduction() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <ScrollContent>
      <View style={styles.heading}>
        <IconHeading
          icon="tray-arrow-down"
          title={t('importing.introduction.title')}
          message={t('importing.introduction.message')}
        />
      </View>
      <Card>
        {IMPORT_FORMATS.map((format) => (
          <View key={format} accessible>
            <Text variant="bodyStrong">{t(`importing.formats.${format}.name`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`importing.formats.${format}.description`)}
            </Text>
          </View>
        ))}
      </Card>
    </ScrollContent>
  )
}

const createStyles = ({ spacing }) => ({ heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg } })
