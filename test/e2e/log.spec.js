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

test('a day header stops saying Today after midnight', async () => {
  const { page } = await openApp({ qsos: [{ datetimeUtc: '2026-01-05T23:30:00.000Z' }] })
  await page.clock.setSystemTime('2026-01-05T23:40:00Z')
  await page.getByText('Today · Mon 5 Jan UTC').first().waitFor()

  await page.clock.setSystemTime('2026-01-06T00:00:00Z')
  await page.getByText('Today').first().waitFor({ state: 'detached' })

  expect(await page.getByText('5 Jan').first().textContent()).toBe('Mon 5 Jan UTC')
})

describe('the detail screen’s menu', () => {
  async function openDeleteDialog() {
    const app = await openApp({ qsos: [{ callsign: 'JA1ABC' }] })
    await app.pressButton(/JA1ABC/)
    await app.pressButton('More actions')
    await app.page.getByRole('menuitem', { name: 'Delete' }).click()
    return app
  }

  test('opens again directly after it has closed', async () => {
    const { page, pressButton } = await openDeleteDialog()
    await pressButton('Cancel')

    await pressButton('More actions')
    await page.getByRole('menuitem', { name: 'Add to blacklist' }).click()

    expect(await page.getByRole('textbox', { name: 'Callsign' }).inputValue()).toBe('JA1ABC')
  })

  test('a double tap on its confirmation leaves the contact deleted', async () => {
    const { page, queryDatabase } = await openDeleteDialog()

    await page.getByRole('button', { name: 'Delete' }).dblclick()
    await page.getByText('Contact with JA1ABC deleted').waitFor()

    expect(await queryDatabase('SELECT deleted FROM qsos')).toEqual([{ deleted: 1 }])
  })
})
