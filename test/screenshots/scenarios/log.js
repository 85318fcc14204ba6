import { EXAMPLE_LOG, LONG_TEXT_QSO } from '../exampleLog.js'

export async function showEmptyLog({ openApp, captureState }) {
  const { page, t } = await openApp()
  await page.getByText(t('log.empty.title')).waitFor()
  await captureState('empty')
}

export async function showContacts({ openApp, captureState }) {
  const { page, t, seedLog, callService } = await openApp(EXAMPLE_LOG)
  await page.getByText('JA1ABC').waitFor()
  await captureState('contacts')

  await seedLog({ qsos: [LONG_TEXT_QSO] })
  await page.getByText(LONG_TEXT_QSO.callsign).waitFor()
  await captureState('long-text')

  await page.getByRole('searchbox').fill('ZZ9')
  await page.getByText(t('log.noResult.title')).waitFor()
  await captureState('no-result')

  await callService('database', 'setFault', 'read')
  await page.getByRole('searchbox').fill('JA1')
  await page.getByText(t('common.readErrorTitle')).waitFor()
  await captureState('read-error')
}

export async function showFilters({ openApp, captureState }) {
  const { page, t, pressButton } = await openApp(EXAMPLE_LOG)
  const fromDateLabel = t('common.fields.fromDate', { timeZone: 'UTC' })
  await pressButton(t('log.filters.title'))
  await page.getByRole('textbox', { name: fromDateLabel }).fill('2026-13')
  await page.getByRole('radio', { name: t('log.filters.qslStates.queued') }).click()
  await captureState('filters')

  await page.getByRole('textbox', { name: fromDateLabel }).fill('2026-12-05')
  await pressButton(t('common.openCalendar', { label: fromDateLabel }))
  await page.getByRole('dialog', { name: fromDateLabel }).waitFor()
  await captureState('calendar')

  await pressButton(t('common.close'))
  await pressButton(t('log.filters.apply'))
  await page.getByText('VK2QRB').waitFor({ state: 'hidden' })
  await captureState('filtered')
}
