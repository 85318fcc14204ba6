import { EXAMPLE_LOG, LONG_TEXT_QSO } from '../exampleLog.js'

export async function showContact({ openApp, captureState }) {
  const { page, t, pressButton } = await openApp(EXAMPLE_LOG)
  await pressButton(/JH3QRA/)
  await page.getByText(t('detail.qsl.markSent')).waitFor()
  await captureState('contact')

  await pressButton(t('common.moreActions'))
  await page.getByRole('menuitem', { name: t('common.delete') }).waitFor()
  await captureState('menu')
}

export async function showActions({ openApp, captureState }) {
  const { page, t, pressButton } = await openApp(EXAMPLE_LOG)
  await pressButton(/JH3QRA/)
  await pressButton(t('common.moreActions'))
  await page.getByRole('menuitem', { name: t('common.addToBlacklist') }).click()
  await page.getByRole('textbox', { name: t('settings.blacklist.reason') }).fill('QRM')
  await captureState('add-to-blacklist')

  await pressButton(t('common.save'))
  await pressButton(t('common.moreActions'))
  await page.getByRole('menuitem', { name: t('common.delete') }).click()
  await page.getByText(t('detail.deleteTitle')).waitFor()
  await captureState('delete')

  await pressButton(t('common.delete'))
  await page.getByRole('button', { name: t('common.undo') }).waitFor()
  await captureState('deleted')
}

export async function showLongText({ openApp, captureState }) {
  const { page, t, pressButton } = await openApp({ presets: EXAMPLE_LOG.presets, qsos: [LONG_TEXT_QSO] })
  await pressButton(/VP2E/)
  await page.getByText(t('detail.qsl.markNotSent')).waitFor()
  await captureState('long-text')

  await page.getByText(t('common.fields.weather')).scrollIntoViewIfNeeded()
  await captureState('stations')
}
