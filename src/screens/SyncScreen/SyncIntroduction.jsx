import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, IconHeading, ListRow, ScrollContent } from '../../ui/index.js'

const ICON_BY_BENEFIT = { devices: 'devices', offline: 'signal-off', password: 'email-lock-outline' }

export function SyncIntroduction() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <ScrollContent>
      <View style={styles.heading}>
        <IconHeading icon="cloud-off-outline" title={t('sync.status.off.title')} message={t('sync.intro.message')} />
      </View>
      <Card style={styles.benefits}>
        {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={t(`sync.intro.${benefit}.title`)}
            description={t(`sync.intro.${benefit}.description`)}
            style={styles.benefit}
          />
        ))}
      </Card>
    </ScrollContent>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  benefits: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
  benefit: { borderBottomWidth: 0 }
})
