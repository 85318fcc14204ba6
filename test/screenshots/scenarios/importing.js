import iconv from 'iconv-lite'

import { chooseImportFile, openSettingsScreen } from '../../browser/settingsSteps.js'
import { suspendStatement } from '../../browser/suspendStatement.js'
import { createDistinctInputs } from '../../fixtures/createDistinctInputs.js'
import { createHamlogText } from '../../fixtures/logFiles.js'

const HAMLOG_ROWS = [
  { callsign: 'JA1ABC', name: '山田 太郎', qth: '東京都八王子市' },
  { callsign: 'JH3QRA/3', time: '10:07J', name: '佐藤', qth: '奈良県吉野郡天川村 八経ヶ岳' },
  {
    callsign: 'KH6/JA1QRZ/QRPP',
    time: '10:12J',
    frequency: '21.250',
    mode: 'SSB',
    name: 'Maximilian Featherstonehaugh'
  },
  { callsign: 'VK2QRB', time: '10:47J', frequency: '14.074', mode: 'FT8', name: 'Ian', qth: 'Sydney' },
  { callsign: '7K1QRC', time: '15:20J', frequency: '433.10', mode: 'FM', name: '鈴木', qth: '横浜市港北区' },
  { callsign: 'JA1ABC', mode: 'SSB', name: '山田 太郎', qth: '東京都八王子市' },
  { callsign: 'JA5QRD', date: '' },
  { callsign: 'JA6QRE', date: '2026/02/30' },
  { callsign: '不明' },
  ...createDistinctInputs(1200)
]

async function openImportScreen(openApp, options) {
  const app = await openApp(options)
  await openSettingsScreen(app, 'importing.title')
  return { ...app, waitForText: (key, values) => app.page.getByText(app.t(key, values)).last().waitFor() }
}

export async function showHamlogImport({ openApp, captureState }) {
  const app = await openImportScreen(openApp, { qsos: [{ callsign: 'JA1AAB' }] })
  const { t, pressButton, waitForText } = app
  await captureState('introduction')

  await chooseImportFile(app, iconv.encode(createHamlogText(HAMLOG_ROWS), 'cp932'))
  await waitForText('importing.firstRows', { count: 5 })
  await captureState('preview')

  await pressButton(t('importing.failures.title', { count: 3 }))
  await captureState('failed-rows')
  await pressButton(t('common.close'))

  const { waitUntilSuspended, resumeStatement } = await suspendStatement(app, 'INSERT INTO qsos', 3)
  await app.page.getByRole('button').filter({ visible: true }).last().click()
  await waitUntilSuspended()
  await captureState('progress')

  await resumeStatement()
  await waitForText('importing.report.title')
  await captureState('report')

  await pressButton(t('importing.report.skipped'))
  await captureState('skipped-rows')
  await pressButton(t('common.close'))

  await pressButton(t('common.undo'))
  await captureState('undo-question')
}

export async function showGenericImport({ openApp, captureState }) {
  const app = await openImportScreen(openApp)
  const { page, t, pressButton, waitForText } = app
  const text =
    'Call,Date,Time,MHz,Mode,Summit\nJA1ABC,03/04/2026,9:03,7.025,CW,高尾山\nJA2QRB,05/04/2026,9:10,7.025,CW,陣馬山\n'
  await chooseImportFile(app, text, { name: '2026年 移動運用の交信記録（高尾山・陣馬山・景信山）最終版.csv' })
  await waitForText('importing.dates.title')
  await captureState('date-question')

  await page.getByRole('radio').first().click()
  await waitForText('importing.firstRows', { count: 2 })
  await pressButton(t('importing.columns.showAll'))
  await pressButton('Date:')
  await captureState('column-choice')

  await page.getByRole('radio', { name: t('importing.fields.none') }).click()
  await page.getByText(t('importing.columns.missing.date')).scrollIntoViewIfNeeded()
  await captureState('missing-column')
}

export async function showRefusals({ openApp, captureState }) {
  const app = await openImportScreen(openApp)
  await chooseImportFile(app, 'Shopping list\nmilk\neggs\n', { name: 'memo.txt' })
  await app.waitForText('importing.refusals.notALog.title')
  await captureState('not-a-log')

  await chooseImportFile(app, createHamlogText(createDistinctInputs(20_001)), { buttonKey: 'importing.chooseAnother' })
  await app.waitForText('importing.refusals.tooManyRows.message')
  await captureState('too-many-rows')
}
