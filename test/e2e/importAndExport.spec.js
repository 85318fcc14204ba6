import { readFile } from 'node:fs/promises'

import iconv from 'iconv-lite'

import { chooseImportFile, openSettingsScreen, suspendStatement } from '../browser/fileTransfers.js'
import { createDistinctRows, createHamlogText } from '../hamlogFiles.js'
import { openApp } from './openApp.js'

const listCallsigns = async (app) => (await app.queryDatabase('SELECT callsign FROM qsos')).map((qso) => qso.callsign)

/** Starts an import into a log of JA7XYZ and suspends it after several pages. */
async function startSuspendedImport() {
  const app = await openApp({ qsos: [{ callsign: 'JA7XYZ' }] })
  // A small cache makes SQLite write the uncommitted pages to its files.
  await app.queryDatabase('PRAGMA cache_size = 10')
  await openSettingsScreen(app, 'importing.title')
  await chooseImportFile(app, createHamlogText(createDistinctRows(1000)))
  const { waitUntilSuspended, resumeStatement } = await suspendStatement(app, 'INSERT INTO qsos', 2)
  await app.pressButton('Import 1,000 contacts')
  await waitUntilSuspended()
  return { ...app, resumeStatement }
}

describe('acceptance checks', () => {
  test('8. Duplicate import', async () => {
    const rows = createDistinctRows(10).map((row) => ({ ...row, name: '山田太郎' }))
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

describe('an interrupted import', () => {
  it('adds nothing after Cancel', async () => {
    const app = await startSuspendedImport()

    await app.pressButton('Cancel')
    await app.resumeStatement()

    await app.page.getByText('Cancelled. Your log is unchanged.').waitFor()
    expect(await listCallsigns(app)).toEqual(['JA7XYZ'])
  })

  it('adds nothing after the app is killed', async () => {
    const app = await startSuspendedImport()

    await app.restartApp()

    expect(await listCallsigns(app)).toEqual(['JA7XYZ'])
    expect(await app.queryDatabase('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
  })
})
