import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { toggleSection } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Card, Icon, Text, Touchable } from '../../../ui/index.js'
import { useFormDispatch, useFormSelector } from '../hooks/formHooks.js'

/** A card that shows `summary` while it is folded and its fields, the `children`, while it is unfolded. */
export function FoldingSection({ sectionName, summary, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useFormDispatch()
  const isUnfolded = useFormSelector((state) => Boolean(state.unfoldedSections[sectionName]))
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isUnfolded} style={styles.header} onPress={() => dispatch(toggleSection(sectionName))}>
        <View style={styles.texts}>
          <Text variant="heading" color="primary">
            {t(`common.fields.${sectionName}`)}
          </Text>
          {!isUnfolded && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {summary || t('entry.emptySection')}
            </Text>
          )}
        </View>
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isUnfolded && <View style={styles.fields}>{children}</View>}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  texts: { flex: 1 },
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }
})
