import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Icon, ListRow, Pill } from '../../ui/index.js'

const TONES_BY_STATUS = { confirmed: 'success', worked: 'warning', needed: 'neutral' }

/** A city, county, ward, prefecture, call area or country. It is pressable unless it is still needed. */
export function EntityRow({ entity: { code, title, status }, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const hasContacts = status !== 'needed'
  return (
    <ListRow
      title={title}
      titleVariant="body"
      description={code}
      accessible
      accessory={
        <View style={styles.accessory}>
          <Pill label={t(`awards.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />
          <View style={styles.chevron}>{hasContacts && <Icon name="chevron-right" />}</View>
        </View>
      }
      onPress={hasContacts ? onPress : undefined}
    />
  )
}

const createStyles = ({ spacing }) => ({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chevron: { width: spacing.xl }
})
