export async function showSampleLog({ openApp, captureState }) {
  const { page } = await openApp({ sampleQsoCount: 200 })
  await page
    .getByRole('button', { name: /J[A-S]\d/ })
    .first()
    .waitFor()
  await captureState('sample-log')
}

export async function showOpenFailure({ openApp, captureState }) {
  const { page, t } = await openApp({ databaseFault: 'open' })
  await page.getByText(t('common.startup.title')).waitFor()
  await captureState('open-failure')
}
