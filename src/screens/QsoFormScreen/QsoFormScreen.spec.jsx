import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createTestForm, typeValues } from '../../../test/fixtures/createTestForm.js'
import { renderApp } from '../../../test/screens/renderApp.jsx'
import { pressButton } from '../../../test/screens/controls.js'
import { enterText, getField, renderEditForm, renderNewForm } from '../../../test/screens/renderQsoForm.js'
import { updateDraft } from '../../store/entry/entrySlice.js'
import { qsoApi } from '../../store/qsos/qsoApi.js'
import { updateDisplaySettings } from '../../store/settings/settingsSlice.js'

const waitForFormToClose = () => waitFor(() => expect(screen.queryByLabelText('Callsign')).not.toBeOnTheScreen())

describe('a new contact', () => {
  test('takes its frequency from a band shortcut', async () => {
    await renderNewForm({ previousValues: null })

    fireEvent.press(screen.getByRole('radio', { name: '70cm' }))

    expect(getField('Frequency (MHz)')).toHaveDisplayValue('430')
  })

  test('shows the default reports of the chosen mode', async () => {
    await renderNewForm()
    await pressButton(/^Frequency and mode/)

    fireEvent.press(screen.getByRole('radio', { name: 'FM' }))

    expect(screen.getAllByPlaceholderText('59')).toHaveLength(2)
  })

  test('warns about a frequency outside every band', async () => {
    await renderNewForm({ previousValues: { frequencyMhz: '8.5' } })

    expect(screen.getByText(/^Outside the amateur bands/)).toBeOnTheScreen()
  })

  test('shows a field’s error when it loses the focus', async () => {
    await renderNewForm()
    enterText('Grid', 'PM9')

    fireEvent(getField('Grid'), 'blur')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a locator like PM95 or PM95VQ.')
  })

  test('unfolds the section of an invalid field on Save', async () => {
    await renderNewForm()
    await pressButton(/^Equipment/)
    enterText('Power (W)', 'QRP')
    await pressButton(/^Equipment/)

    await pressButton('Save')

    expect(screen.getByText(/^Enter watts/)).toBeOnTheScreen()
  })

  test('fills the area code and an empty QTH from the picker', async () => {
    await renderNewForm()
    await pressButton('Find their city, county or ward')
    enterText('Search cities, counties and wards', 'はちおうじ')

    await pressButton(/八王子市/)

    expect(getField('JCC/JCG')).toHaveDisplayValue('1002')
    expect(getField('QTH')).toHaveDisplayValue('東京都八王子市')
  })

  test('selects a preset that is added from the form', async () => {
    await renderNewForm()
    await pressButton(/^Equipment/)
    await pressButton('Add radio')
    const nameField = screen.getAllByLabelText('Name').at(-1)

    fireEvent.changeText(nameField, 'IC-705')
    fireEvent(nameField, 'submitEditing')

    expect(await screen.findByRole('radio', { name: 'IC-705', checked: true })).toBeOnTheScreen()
  })

  test.each(['Save', 'Save and next'])('is stored once after a double tap on %s', async (name) => {
    const { listQsos } = await renderNewForm()
    enterText('Callsign', 'JA1ABC')
    const button = screen.getByRole('button', { name })

    fireEvent.press(button)
    fireEvent.press(button)
    await screen.findByText(/^JA1ABC/)

    expect(await listQsos()).toHaveLength(1)
    expect(screen.queryByText('Save a duplicate?')).not.toBeOnTheScreen()
  })
})

describe('a duplicate', () => {
  async function saveDuplicate() {
    const app = await renderNewForm({ qsos: [{ datetimeUtc: '2026-01-05T01:00:00.000Z' }] })
    await pressButton(/^Date and time/)
    enterText('Date (UTC)', '20260105')
    enterText('Time', '0102')
    enterText('Callsign', 'JA1ABC')
    await pressButton('Save')
    return app
  }

  test('is stored after confirmation', async () => {
    const { listQsos } = await saveDuplicate()

    await pressButton('Save anyway')
    await waitForFormToClose()

    expect(await listQsos()).toHaveLength(2)
  })

  test('stays in the form after Cancel', async () => {
    const { listQsos } = await saveDuplicate()

    await pressButton('Cancel')

    expect(await listQsos()).toHaveLength(1)
    expect(getField('Callsign')).toHaveDisplayValue('JA1ABC')
  })
})

describe('a failed write', () => {
  async function saveOnFullStorage() {
    const app = await renderNewForm()
    enterText('Callsign', 'JA1ABC')
    app.services.database.setFault('diskFull')
    await pressButton('Save')
    await screen.findByText(/storage is full/)
    return app
  }

  test('keeps the contents of the form', async () => {
    await saveOnFullStorage()

    expect(getField('Callsign')).toHaveDisplayValue('JA1ABC')
  })

  test('can be repeated', async () => {
    const { services, listQsos } = await saveOnFullStorage()
    services.database.setFault(null)

    await pressButton('Save')
    await waitForFormToClose()

    expect(await listQsos()).toMatchObject([{ callsign: 'JA1ABC' }])
  })
})

describe('Close', () => {
  test('asks nothing about an untouched form', async () => {
    await renderNewForm()

    await pressButton('Close')

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
  })

  test('keeps the changes after Keep editing', async () => {
    await renderNewForm()
    enterText('Name', '山田')

    await pressButton('Close')
    await pressButton('Keep editing')

    expect(getField('Name')).toHaveDisplayValue('山田')
  })

  test('leaves no draft after Discard', async () => {
    await renderNewForm()
    enterText('Name', '山田')

    await pressButton('Close')
    await pressButton('Discard')
    await pressButton(/^Add/)

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('')
  })
})

describe('an unfinished contact, when Lookup starts one with another callsign', () => {
  test.each([
    ['Keep editing', 'JE3QRM'],
    ['Discard', 'VK2QRB']
  ])('%s leaves %s in the form', async (buttonName, expectedCallsign) => {
    const form = typeValues(createTestForm(), { callsign: 'JE3QRM' })
    await renderApp({ actions: [updateDraft({ form, nowMs: Date.now() })] })
    fireEvent.press(screen.getByRole('tab', { name: 'Lookup' }))
    fireEvent.changeText(await screen.findByRole('searchbox'), 'VK2QRB')
    fireEvent(screen.getByRole('searchbox'), 'submitEditing')
    await pressButton('New QSO with this callsign')

    await pressButton(buttonName)

    expect(getField('Callsign')).toHaveDisplayValue(expectedCallsign)
  })
})

describe('an edit', () => {
  test('keeps imported values that the form would refuse', async () => {
    const importedValues = { frequencyMhz: null, band: '40m', rstSent: '59+', datetimeUtc: '2026-01-05T23:30:45.000Z' }
    const { listQsos } = await renderEditForm({ qsos: [importedValues] })

    enterText('Name', '山田')
    await pressButton('Save')
    await waitForFormToClose()

    expect(await listQsos()).toMatchObject([{ ...importedValues, name: '山田' }])
  })

  test('takes the time in the displayed zone', async () => {
    const { listQsos } = await renderEditForm({
      qsos: [{ datetimeUtc: '2026-01-05T23:30:00.000Z' }],
      actions: [updateDisplaySettings({ timeZone: 'JST' })]
    })
    await pressButton(/6 Jan( 2026)? 08:30 JST/)

    enterText('Time', '0932')
    await pressButton('Save')
    await waitForFormToClose()

    expect(await listQsos()).toMatchObject([{ datetimeUtc: '2026-01-06T00:32:00.000Z' }])
  })

  test('names a preset that no longer exists', async () => {
    await renderEditForm({ qsos: [{ radioPresetId: '0198c0de-0000-7000-8000-000000000001' }] })

    expect(screen.getByRole('button', { name: /^Equipment/ })).toHaveTextContent(/\(deleted preset\)/)
  })

  test('restores a contact that was deleted while the form was open', async () => {
    const { store, qsos, listQsos } = await renderEditForm({ qsos: [{}] })
    enterText('Name', '山田')
    await act(() => store.dispatch(qsoApi.endpoints.setQsoDeleted.initiate({ id: qsos[0].id, deleted: true })))

    await pressButton('Save')
    await waitForFormToClose()

    expect(await listQsos()).toMatchObject([{ name: '山田' }])
  })
})
