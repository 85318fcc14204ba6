import { EXAMPLE_LOG } from '../exampleLog.js'

export async function showSettings({ openApp, captureState }) {
  const { page, t, openTab, pressButton } = await openApp(EXAMPLE_LOG)
  await openTab('Settings')
  await pressButton(t('settings.myStation.title'))
  await page.getByRole('textbox', { name: t('common.fields.myCallsign') }).fill('JAQRP')
  await page.getByRole('textbox', { name: t('settings.myStation.defaultQth') }).fill('東京都八王子市')
  await captureState('my-station')

  await pressButton(t('common.back'))
  await page.getByText(t('common.discard.title')).waitFor()
  await captureState('discard')

  await pressButton(t('common.discard.cancel'))
  await page.getByRole('textbox', { name: t('common.fields.myCallsign') }).fill('JA1QRP')
  await pressButton(t('common.save'))
  await page.getByText('JA1QRP · 東京都八王子市').waitFor()
  await captureState('settings')

  await pressButton(t('settings.display.title'))
  await page.getByText(t('settings.display.timeZone.title')).waitFor()
  await captureState('display')
}

export async function showPresets({ openApp, captureState }) {
  const { page, t, openTab, pressButton, seedLog } = await openApp()
  await openTab('Settings')
  await pressButton(t('settings.presets.title'))
  await page.getByText(t('settings.presets.radio.empty')).waitFor()
  await captureState('presets-empty')

  await seedLog({ presets: EXAMPLE_LOG.presets })
  await page.getByText('FT5D').waitFor()
  await captureState('presets')

  await pressButton('IC-705')
  await page.getByText(t('settings.presets.radio.edit')).waitFor()
  await captureState('preset-edit')

  await pressButton(t('common.delete'))
  await page.getByText(t('settings.presets.deleteMessage')).waitFor()
  await captureState('preset-delete')
}

export async function showBlacklist({ openApp, captureState }) {
  const { page, t, openTab, pressButton, seedLog, callService } = await openApp()
  await openTab('Settings')
  await pressButton(t('settings.blacklist.title'))
  await page.getByText(t('settings.blacklist.emptyMessage')).waitFor()
  await captureState('blacklist-empty')

  await seedLog({ blacklistEntries: EXAMPLE_LOG.blacklistEntries })
  await page.getByText('JR6QRZ').waitFor()
  await captureState('blacklist')

  await pressButton('JR6QRZ')
  await callService('database', 'setFault', 'diskFull')
  await pressButton(t('common.save'))
  await page.getByText(t('common.storageFullError')).waitFor()
  await captureState('blacklist-write-error')
}
