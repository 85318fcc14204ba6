import { openApp } from './openApp.js'

describe('acceptance checks', () => {
  test('1. First launch', async () => {
    const { page } = await openApp()

    await page.getByRole('button', { name: 'Add contact' }).waitFor()

    expect(await page.getByRole('heading').allTextContents()).toContain('No contacts yet')
  })

  test('11. Preset deletion', async () => {
    const { page, presets, seedLog, openTab, pressButton } = await openApp({
      presets: [{ kind: 'radio', name: 'IC-705' }]
    })
    await seedLog({ qsos: [{ radioPresetId: presets[0].id }] })
    await openTab('Settings')
    await pressButton('Radios and antennas')
    await pressButton('IC-705')
    await pressButton('Delete')
    await page.getByRole('dialog', { name: 'Delete IC-705?' }).getByRole('button', { name: 'Delete' }).click()
    await pressButton('Back')

    await openTab('Log')
    await pressButton(/JA1ABC/)

    expect(await page.getByText(/deleted preset/).textContent()).toBe('(deleted preset)')
  })
})

test('scrolling reaches the oldest contact of a log of several pages', async () => {
  const oldestQso = { callsign: 'JA1OLD', datetimeUtc: '1975-01-01T00:00:00.000Z' }
  const { page } = await openApp({ sampleQsoCount: 160, qsos: [oldestQso] })
  const oldestRow = page.getByRole('button', { name: /JA1OLD/ })
  await page.mouse.move(200, 400)

  for (let scrollCount = 0; scrollCount < 500 && !(await oldestRow.isVisible()); scrollCount += 1) {
    await page.mouse.wheel(0, 1500)
  }

  expect(await oldestRow.isVisible()).toBe(true)
})
