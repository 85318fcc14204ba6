import { TIME_ZONES } from '@yamabiko/core'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectDisplaySettings, updateDisplaySettings } from '../../store/settings/settingsSlice.js'
import { RadioList, Screen, ScrollContent, SectionTitle } from '../../ui/index.js'

const VALUES_BY_SETTING = {
  language: ['system', 'en', 'ja'],
  theme: ['system', 'light', 'dark'],
  timeZone: TIME_ZONES
}

export function DisplayScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const display = useSelector(selectDisplaySettings)
  return (
    <Screen title={t('settings.display.title')} leadingAction="back">
      <ScrollContent isPadded={false}>
        {Object.entries(VALUES_BY_SETTING).map(([settingName, values]) => (
          <Fragment key={settingName}>
            <SectionTitle title={t(`settings.display.${settingName}.title`)} />
            <RadioList
              label={t(`settings.display.${settingName}.title`)}
              options={values.map((value) => ({ value, label: t(`settings.display.${settingName}.${value}`) }))}
              value={display[settingName]}
              onChange={(value) => dispatch(updateDisplaySettings({ [settingName]: value }))}
            />
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  )
}
