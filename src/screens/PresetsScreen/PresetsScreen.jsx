import { PRESET_KINDS } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useListPresetsQuery } from '../../store/presets/presetApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Button, Icon, ListRow, QueryView, Screen, ScrollContent, SectionTitle, Text } from '../../ui/index.js'
import { PresetDialog } from '../components/PresetDialog.jsx'

const ICON_BY_KIND = { radio: 'radio-handheld', antenna: 'antenna' }

export function PresetsScreen() {
  const { t } = useTranslation()
  const query = useListPresetsQuery()
  const [editedPreset, setEditedPreset] = useState(null)
  return (
    <Screen title={t('settings.presets.title')} leadingAction="back">
      <QueryView query={query}>
        {(presets) => (
          <ScrollContent isPadded={false}>
            {PRESET_KINDS.map((kind) => (
              <PresetSection
                key={kind}
                kind={kind}
                presets={presets.filter((preset) => preset.kind === kind)}
                onEdit={setEditedPreset}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
      {editedPreset && <PresetDialog preset={editedPreset} onDismiss={() => setEditedPreset(null)} />}
    </Screen>
  )
}

function PresetSection({ kind, presets, onEdit }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <>
      <SectionTitle title={t(`settings.presets.${kind}.section`)} />
      {presets.map((preset) => (
        <ListRow
          key={preset.id}
          icon={ICON_BY_KIND[kind]}
          title={preset.name}
          description={preset.detail}
          accessory={<Icon name="pencil-outline" />}
          onPress={() => onEdit(preset)}
        />
      ))}
      <View style={styles.sectionFooter}>
        {presets.length === 0 && <Text color="secondaryText">{t(`settings.presets.${kind}.empty`)}</Text>}
        <Button
          variant="outlined"
          icon="plus"
          label={t(`settings.presets.${kind}.add`)}
          onPress={() => onEdit({ kind })}
        />
      </View>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  sectionFooter: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
})
