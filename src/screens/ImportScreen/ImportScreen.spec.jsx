import { screen } from '@testing-library/react-native'
import iconv from 'iconv-lite'

import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { createHamlogText } from '../../../test/fixtures/logFiles.js'
import { pressControl } from '../../../test/screens/controls.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'

/** Opens the Import screen and picks a file with `content`. */
async function chooseFile(content, seed) {
  const app = await renderApp(seed)
  app.services.files.setPickedFile('LOGLIST.CSV', content)
  await pressControl('tab', 'Settings')
  await pressControl('button', /^Import/)
  await pressControl('button', 'Choose a file')
  await screen.findByText('LOGLIST.CSV')
  const listQsos = () => app.database.query('SELECT * FROM qsos WHERE deleted = 0')
  return { ...app, listQsos }
}

describe('the preview', () => {
  test('shows the first five rows only', async () => {
    await chooseFile(createHamlogText(createDistinctInputs(6)))
    expect(screen.getAllByText(/^JA1AA/)).toHaveLength(5)
  })

  test('shows the detected format and encoding with the decoded name', async () => {
    await chooseFile(iconv.encode(createHamlogText([{ name: '山田太郎', qth: '東京都八王子市' }]), 'cp932'))
    expect(screen.getByRole('button', { name: 'Format: Turbo HAMLOG CSV' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Encoding: Shift_JIS' })).toBeOnTheScreen()
    expect(screen.getByText('山田太郎 · 東京都八王子市')).toBeOnTheScreen()
  })

  test('reads the file again in a chosen encoding', async () => {
    await chooseFile(createHamlogText([{ name: 'René' }]))
    await pressControl('button', 'Encoding: UTF-8')
    await pressControl('radio', 'Windows-1252')
    expect(await screen.findByText('RenÃ©')).toBeOnTheScreen()
  })

  test('lets a wrong choice of format be corrected', async () => {
    await chooseFile(createHamlogText([{}]))
    await pressControl('button', /^Format/)
    await pressControl('radio', 'ADIF')
    await screen.findByRole('button', { name: 'Choose another file' })
    await pressControl('button', /^Format/)
    await pressControl('radio', 'Turbo HAMLOG CSV')
    expect(await screen.findByRole('button', { name: 'Import 1 contact' })).toBeEnabled()
  })

  test('lists each failed line with its reason', async () => {
    await chooseFile(createHamlogText([{}, { date: '' }, { date: '2026/02/30' }]))
    await pressControl('button', /^2 rows can’t be imported/)
    expect(screen.getByText('Line 3')).toBeOnTheScreen()
    expect(screen.getByText('“2026/02/30” isn’t a valid date')).toBeOnTheScreen()
  })

  test('counts only the unsent cards of new contacts', async () => {
    await chooseFile(createHamlogText([{}, { callsign: 'JA2QRB' }, { callsign: 'JA3QRC', qsl: 'N  ' }]), { qsos: [{}] })
    expect(screen.getByText('1 contact has a card not marked sent')).toBeOnTheScreen()
  })

  test('names the cause and the remedy for a file that is no log', async () => {
    await chooseFile('Shopping list\nmilk\neggs\n')
    expect(screen.getByText('This doesn’t look like a log')).toBeOnTheScreen()
    expect(screen.getByText(/Export CSV or ADIF/)).toBeOnTheScreen()
  })
})

describe('a generic CSV', () => {
  test('cannot be imported until an ambiguous date is answered', async () => {
    await chooseFile('Call,Date,Time\nJA1ABC,03/04/2026,01:00\n')
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()
    await pressControl('radio', '3 Apr 2026')
    expect(await screen.findByText('2026-04-03 01:00')).toBeOnTheScreen()
  })

  test('converts its times when JST is chosen', async () => {
    await chooseFile('Call,Date,Time\nJA1ABC,2026-01-05,10:00\n')
    await pressControl('radio', 'JST')
    expect(await screen.findByText('2026-01-05 01:00')).toBeOnTheScreen()
  })

  test('reads an unrecognized column once it is assigned', async () => {
    await chooseFile('Call,Date,Buddy\nJA1ABC,2026-01-05,Taro\n')
    await pressControl('button', 'Buddy: Not assigned')
    await pressControl('radio', 'Name')
    await screen.findByRole('button', { name: 'Buddy: Name' })
    expect(screen.getAllByText('Taro')).toHaveLength(2)
  })
})

describe('confirming', () => {
  test('queues no card while the switch is off', async () => {
    const { listQsos } = await chooseFile(createHamlogText([{}]))
    await pressControl('switch', /^Add unsent cards/)
    await pressControl('button', 'Import 1 contact')
    await screen.findByText('Import complete')
    expect(await listQsos()).toMatchObject([{ qslSent: 'no' }])
  })

  test('retains the preview when the storage is full', async () => {
    const { services } = await chooseFile(createHamlogText([{}]))
    services.database.setFault('diskFull')
    await pressControl('button', 'Import 1 contact')
    expect(await screen.findByText(/storage is full. Your log is unchanged/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import 1 contact' })).toBeEnabled()
  })
})

describe('the report', () => {
  test('lists the skipped rows', async () => {
    await chooseFile(createHamlogText([{ callsign: 'JA2QRB' }, {}]), { qsos: [{}] })
    await pressControl('button', 'Import 1 contact')
    await pressControl('button', 'Skipped as duplicates: 1')
    expect(screen.getByText('Line 2')).toBeOnTheScreen()
    expect(screen.getByText('Already in your log')).toBeOnTheScreen()
  })

  test('offers to add a skipped row whose mode differs', async () => {
    await chooseFile(createHamlogText([{}, { mode: 'SSB' }]))
    await pressControl('button', 'Import 1 contact')
    await pressControl('button', 'Add 1 contact')
    expect(await screen.findByLabelText('Added: 2')).toBeOnTheScreen()
  })

  test('removes the imported contacts on Undo', async () => {
    const { listQsos } = await chooseFile(createHamlogText([{}]))
    await pressControl('button', 'Import 1 contact')
    await pressControl('button', 'Undo')
    await pressControl('button', 'Undo import')
    await screen.findByRole('button', { name: 'Import 1 contact' })
    expect(await listQsos()).toEqual([])
  })
})
