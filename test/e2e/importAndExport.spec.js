import { readFile } from 'node:fs/promises'

import iconv from 'iconv-lite'

import { chooseImportFile, openSettingsScreen, startSuspendedImport } from '../browser/settingsSteps.js'
import { createDistinctInputs } from '../fixtures/createDistinctInputs.js'
import { createHamlogText } from '../fixtures/logFiles.js'
import { openApp } from './openApp.js'

const listCallsigns = async (app) => (await app.queryDatabase('SELECT callsign FROM qsos')).map((qso) => qso.callsign)

describe('acceptance checks', () => {
  test('8. Duplicate import', async () => {
    const rows = createDistinctInputs(10).map((row) => ({ ...row, name: '山田太郎' }))
    const app = await openApp({ qsos: rows.slice(0, 2) })
    await openSettingsScreen(app, 'importing.title')

    await chooseImportFile(app, iconv.encode(createHamlogText(rows), 'cp932'))
    await app.pressButton('Import 8 contacts')

    await app.page.getByLabel('Added: 8').waitFor()
    await app.page.getByLabel('Skipped as duplicates: 2').waitFor()
    expect(await listCallsigns(app)).toHaveLength(10)
  })

  test('9. ADIF export', async () => {
    const app = await openApp({ qsos: [{ callsign: 'JA1ABC' }, { callsign: 'JA2QRB' }, { callsign: 'W1AW' }] })
    await openSettingsScreen(app, 'exporting.title')
    await app.page.getByRole('radio', { name: /^ADIF/ }).click()
    await app.pressButton('Subscribe')
    await app.page.getByRole('radio', { name: /^ADIF/, checked: true }).waitFor()

    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Export 3 contacts')])

    const text = await readFile(await download.path(), 'utf8')
    expect(text.match(/<EOR>/g)).toHaveLength(3)
    expect(text).toContain('<CALL:6>JA1ABC')
  })

  test('10. Premium gate', async () => {
    const app = await openApp({ qsos: [{}] })
    await openSettingsScreen(app, 'exporting.title')

    await app.page.getByRole('radio', { name: /^ADIF/ }).click()

    await app.page.getByRole('button', { name: /^Subscribe/ }).waitFor()
    expect(await app.page.getByRole('heading', { name: 'Subscription' }).isVisible()).toBe(true)
  })
})

test('an import adds nothing after Cancel', async () => {
  const app = await openApp({ qsos: [{ callsign: 'JA7XYZ' }] })
  const { resumeStatement } = await startSuspendedImport(app)

  await app.pressButton('Cancel')
  await resumeStatement()

  await app.page.getByText('Cancelled. Your log is unchanged.').waitFor()
  expect(await listCallsigns(app)).toEqual(['JA7XYZ'])
})
