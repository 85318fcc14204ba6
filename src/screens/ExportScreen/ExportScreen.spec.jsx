import { act, screen } from '@testing-library/react-native'

import { seedStore } from '../../../dev/sampleLog/seedStore.js'
import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { pressControl } from '../../../test/screens/controls.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'

async function openExportScreen(qsos = [{}]) {
  const app = await renderApp({ qsos })
  await pressControl('tab', 'Settings')
  await pressControl('button', /^Export/)
  return { ...app, files: app.services.files }
}

test('offers to add a contact when the log is empty', async () => {
  await openExportScreen([])
  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen()
})

test('shares only the contacts in the typed date range', async () => {
  const { user, files } = await openExportScreen([{}, { callsign: 'JA2OLD', datetimeUtc: '2020-01-01T00:00:00.000Z' }])
  await pressControl('radio', /^Date range/)
  await user.paste(screen.getByLabelText('From (UTC)'), '2026-01-01')
  await pressControl('button', 'Export 1 contact')
  await screen.findByText('1 contact exported')
  expect(
    files
      .getSharedFiles()[0]
      .bytes.toString()
      .match(/JA\d[A-Z]{3}/g)
  ).toEqual(['JA1ABC'])
})

test('shows what a HAMLOG export replaced before it is shared', async () => {
  const { files } = await openExportScreen([{ name: 'Taro 📻' }])
  await pressControl('radio', /^Turbo HAMLOG/)
  await pressControl('button', 'Export 1 contact')
  await screen.findByText('Name: characters replaced')
  expect(files.getSharedFiles()).toHaveLength(0)
  await pressControl('button', 'Share')
  await screen.findByText('1 contact exported')
  expect(files.getSharedFiles()).toHaveLength(1)
})

test('marks an unconfirmed share only when the user says so', async () => {
  const { database, files } = await openExportScreen()
  files.setIsShareCompleted(false)
  await pressControl('button', 'Export 1 contact')
  await screen.findByText('Did you send the file?')
  expect(await database.query('SELECT * FROM exportMarks')).toHaveLength(0)
  await pressControl('button', 'Mark as exported')
  await screen.findByText('1 contact exported')
  expect(await database.query('SELECT * FROM exportMarks')).toHaveLength(1)
})

test('says when the storage is too full for the file', async () => {
  const { files } = await openExportScreen()
  files.appendExportFile = () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)'))
  await pressControl('button', 'Export 1 contact')
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
})

test('counts in Settings the contacts since the last export', async () => {
  const { store } = await openExportScreen()
  await pressControl('button', 'Export 1 contact')
  await pressControl('button', 'Done')
  await act(() => seedStore(store, { qsos: [createQsoInput({ callsign: 'JA2QRB' })] }))
  expect(await screen.findByText('1 contact since your last export')).toBeOnTheScreen()
})
