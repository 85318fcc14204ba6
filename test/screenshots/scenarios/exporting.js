import { openSettingsScreen } from '../../browser/settingsSteps.js'
import { suspendStatement } from '../../browser/suspendStatement.js'

async function openExportScreen(openApp, options) {
  const app = await openApp(options)
  await openSettingsScreen(app, 'exporting.title')
  return { ...app, selectOption: (key) => app.page.getByRole('radio', { name: app.t(key) }).click() }
}

export async function showOptions({ openApp, captureState }) {
  const app = await openExportScreen(openApp)
  const { page, t, seedLog, selectOption, pressButton } = app
  await page.getByText(t('exporting.empty.title')).waitFor()
  await captureState('empty')

  await seedLog({ sampleQsoCount: 1200 })
  await selectOption('exporting.formats.csv.name')
  await captureState('options')

  await selectOption('exporting.scopes.range')
  await page.getByRole('textbox').first().fill('2030-01-01')
  await page.getByText(t('exporting.emptyRange')).waitFor()
  await captureState('empty-range')

  await pressButton(t('exporting.selectAll'))
  const { waitUntilSuspended } = await suspendStatement(app, 'SELECT qsoRowid FROM', 3)
  await pressButton(t('exporting.confirm', { count: 1200 }))
  await waitUntilSuspended()
  await captureState('progress')
}

export async function showHamlogExport({ openApp, captureState }) {
  const { page, t, selectOption, pressButton } = await openExportScreen(openApp, {
    qsos: [
      { callsign: 'KH6/JA1QRZ/QRPP', name: 'Maximilian Featherstonehaugh', theirGrid: 'BL11BH16' },
      { callsign: 'DL1QRB', name: 'Jürgen' }
    ]
  })
  await page.evaluate(() => (window.preview.services.files.shareExportFiles = async () => false))
  await selectOption('exporting.formats.hamlog.name')
  await pressButton(t('exporting.confirm', { count: 2 }))
  await page.getByText(t('exporting.warnings.title')).waitFor()
  await captureState('warnings')

  await pressButton(t('exporting.share'))
  await page.getByText(t('exporting.unconfirmed.title')).waitFor()
  await captureState('unconfirmed')

  await pressButton(t('exporting.markExported'))
  await page.getByText(t('exporting.done.message')).waitFor()
  await captureState('done')
}
