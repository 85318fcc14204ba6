async function openReminderScreen(openApp) {
  const app = await openApp()
  await app.openTab('Settings')
  await app.pressButton(app.t('reminder.title'))
  return app
}

export async function showReminder({ openApp, captureState }) {
  const { page, t, seedLog } = await openReminderScreen(openApp)
  await captureState('off')

  await page.getByRole('switch').click()
  await page.getByText(t('reminder.idle.message')).waitFor()
  await captureState('no-cards')

  await seedLog({ qsos: [{}, { callsign: 'JA3QRG' }] })
  await page.getByText(t('reminder.notification.title', { count: 2 })).waitFor()
  await captureState('scheduled')

  await page.getByRole('textbox').fill('2500')
  await page.getByRole('textbox').blur()
  await captureState('invalid-time')
}

export async function showDeniedPermission({ openApp, captureState }) {
  const { page, t, callService } = await openReminderScreen(openApp)
  await callService('notifications', 'setState', { promptAnswer: 'denied' })
  await page.getByRole('switch').click()
  await page.getByText(t('reminder.permission.denied')).waitFor()
  await captureState('permission-denied')
}
