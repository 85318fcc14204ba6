import { PRESET_KINDS } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useListBlacklistEntriesQuery } from '../../store/blacklist/blacklistApi.js'
import { useListPresetsQuery } from '../../store/presets/presetApi.js'
import { selectDisplaySettings, selectLanguage, selectStationProfile } from '../../store/settings/settingsSlice.js'
import { ListRow, Screen, ScrollContent, SectionTitle } from '../../ui/index.js'
import { ExportSettingsRow } from '../ExportScreen/ExportSettingsRow.jsx'
import { useServices } from '../hooks/useServices.js'
import { ReminderSettingsRow } from '../ReminderScreen/ReminderSettingsRow.jsx'
import { SubscriptionSettingsRow } from '../SubscriptionScreen/SubscriptionSettingsRow.jsx'
import { SyncSettingsRow } from '../SyncScreen/SyncSettingsRow.jsx'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const { config } = useServices()
  const stationProfile = useSelector(selectStationProfile)
  const display = useSelector(selectDisplaySettings)
  const language = useSelector(selectLanguage)
  const { data: presets } = useListPresetsQuery()
  const { data: blacklistEntries } = useListBlacklistEntriesQuery()

  function describePresets() {
    if (presets.length === 0) return t('settings.presets.none')
    const countPresets = (kind) => presets.filter((preset) => preset.kind === kind).length
    return joinSummary(PRESET_KINDS.map((kind) => t(`settings.presets.${kind}.count`, { count: countPresets(kind) })))
  }

  function describeBlacklist() {
    if (blacklistEntries.length === 0) return t('settings.blacklist.emptyTitle')
    return t('settings.blacklist.count', { count: blacklistEntries.length })
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent isPadded={false}>
        <SectionTitle title={t('settings.sections.station')} />
        <ListRow
          icon="radio-tower"
          title={t('settings.myStation.title')}
          description={
            joinSummary([stationProfile.myCallsign, stationProfile.defaultQth]) || t('settings.myStation.notSet')
          }
          onPress={() => navigation.navigate('MyStation')}
        />
        <ListRow
          icon="radio-handheld"
          title={t('settings.presets.title')}
          description={presets && describePresets()}
          onPress={() => navigation.navigate('Presets')}
        />
        <ListRow
          icon="alert-octagon-outline"
          title={t('settings.blacklist.title')}
          description={blacklistEntries && describeBlacklist()}
          onPress={() => navigation.navigate('Blacklist')}
        />
        <ReminderSettingsRow />

        <SectionTitle title={t('settings.sections.log')} />
        <SyncSettingsRow />
        <ListRow
          icon="tray-arrow-down"
          title={t('settings.import.title')}
          description={t('settings.import.description')}
          onPress={() => navigation.navigate('Import')}
        />
        <ExportSettingsRow />

        <SectionTitle title={t('settings.sections.app')} />
        <SubscriptionSettingsRow />
        <ListRow
          icon="translate"
          title={t('settings.display.title')}
          description={joinSummary([
            t(`settings.display.language.${language}`),
            display.timeZone,
            t(`settings.display.theme.${display.theme}`)
          ])}
          onPress={() => navigation.navigate('Display')}
        />
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          description={t('settings.about.description', { version: config.appVersion })}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollContent>
    </Screen>
  )
}
