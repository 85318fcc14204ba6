import { openApp } from './openApp.js'

describe('browser preview', () => {
  test('retains contacts across a restart', async () => {
    const { page, restartApp } = await openApp({ qsos: [{ callsign: 'JA7XYZ' }] })

    await restartApp()

    expect(await page.getByRole('button', { name: /JA7/ }).textContent()).toContain('JA7XYZ')
  })

  test('gives the database to a second tab only after the first has closed', async () => {
    const { page } = await openApp({ qsos: [{ callsign: 'JA7XYZ' }] })
    const secondPage = await page.context().newPage()
    await secondPage.goto(page.url())
    await secondPage.getByText('The preview is open in another tab').waitFor()

    await page.close()

    expect(await secondPage.getByRole('button', { name: /JA7/ }).textContent()).toContain('JA7XYZ')
  })
})
