import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { pressButton } from '../../../test/screens/controls.js'
import { enterText, getField, renderNewForm } from '../../../test/screens/renderQsoForm.js'
import { simulateDate } from '../../../test/timing/simulateDate.js'

const KNOWN_STATION = { callsign: 'JA1ABC', name: '山田', theirQth: '東京都八王子市', theirAreaCode: '1002' }

async function saveWithReturn(callsign) {
  enterText('Callsign', callsign)
  fireEvent(getField('Callsign'), 'submitEditing')
  await screen.findByText(new RegExp(`^${callsign} saved · `))
}

describe('Save and next', () => {
  simulateDate(new Date('2027-01-09T12:00Z'))

  test('reports the callsign and today’s count', async () => {
    await renderNewForm({ qsos: [KNOWN_STATION] })

    await saveWithReturn('JE3QRM')

    expect(screen.getByText('JE3QRM saved · 1 today')).toBeOnTheScreen()
  })

  test('empties the other station’s fields', async () => {
    await renderNewForm()
    enterText('Name', '田中')

    await saveWithReturn('JE3QRM')

    expect(getField('Callsign')).toHaveDisplayValue('')
    expect(getField('Name')).toHaveDisplayValue('')
  })

  test('keeps the characters typed during the write for the next callsign', async () => {
    await renderNewForm()
    enterText('Callsign', 'JE3QRM')

    fireEvent(getField('Callsign'), 'submitEditing')
    enterText('Callsign', 'JE3QRMJH')
    await screen.findByText(/^JE3QRM saved · /)

    expect(getField('Callsign')).toHaveDisplayValue('JH')
  })

  test('keeps a typed date for the next contact', async () => {
    const { listQsos } = await renderNewForm()
    await pressButton(/^Date and time/)
    enterText('Date (UTC)', '20251103')
    await saveWithReturn('JE3QRM')

    enterText('Time', '0932')
    await saveWithReturn('JH8QRN')

    expect((await listQsos()).at(-1).datetimeUtc).toBe('2025-11-03T09:32:00.000Z')
  })
})

describe('Undo', () => {
  async function undoSave() {
    await pressButton('Undo')
    await screen.findByText('JE3QRM removed from your log')
  }

  test('moves the contact from the log back into the form', async () => {
    const { listQsos } = await renderNewForm()
    await saveWithReturn('JE3QRM')

    await undoSave()

    expect(await listQsos()).toEqual([])
    expect(getField('Callsign')).toHaveDisplayValue('JE3QRM')
  })

  test('does not overwrite the next contact', async () => {
    await renderNewForm()
    await saveWithReturn('JE3QRM')
    enterText('Callsign', 'JH8')

    await undoSave()

    expect(getField('Callsign')).toHaveDisplayValue('JH8')
  })
})

describe('a suggestion', () => {
  test('is not applied without a tap', async () => {
    await renderNewForm({ qsos: [KNOWN_STATION] })

    enterText('Callsign', 'JA1ABC')
    await screen.findByLabelText('Matching stations in your log')

    expect(getField('Name')).toHaveDisplayValue('')
  })

  test('fills the callsign, name, QTH and area code on a tap', async () => {
    await renderNewForm({ qsos: [KNOWN_STATION] })
    enterText('Callsign', 'bc')

    await pressButton(/JA1ABC/)

    const values = ['Callsign', 'Name', 'QTH', 'JCC/JCG'].map((label) => getField(label).props.value)
    expect(values).toEqual(Object.values(KNOWN_STATION))
  })
})

describe('the station line', () => {
  test('shows the country and call area of a partial callsign', async () => {
    await renderNewForm()

    enterText('Callsign', 'jr6')

    expect(await screen.findByText('Japan · Area 6')).toBeOnTheScreen()
  })

  test.each(['1 QSO · last 5 Jan 2025', 'QSL sent', 'New on 40m'])(
    'shows “%s” for the base callsign',
    async (label) => {
      await renderNewForm({
        qsos: [{ datetimeUtc: '2025-01-05T01:00:00.000Z', frequencyMhz: '14.06', qslSent: 'sent' }]
      })

      enterText('Callsign', 'JA1ABC/7')

      expect(await screen.findByRole('button', { name: '1 QSO · last 5 Jan 2025' })).toHaveTextContent(label, {
        exact: false
      })
    }
  )

  test.each([
    ['New city', 'JR6QRZ', '4701'],
    ['New county', 'JA1QRA', '10002'],
    ['New ward', 'JA3QRG', '250101'],
    ['New country', 'VK2QRB', '']
  ])('shows “%s” for %s %s', async (label, callsign, areaCode) => {
    await renderNewForm({ qsos: [KNOWN_STATION] })

    enterText('JCC/JCG', areaCode)
    enterText('Callsign', callsign)

    expect(await screen.findByText(label)).toBeOnTheScreen()
  })

  test('lists the earlier contacts on a tap', async () => {
    await renderNewForm({ qsos: [KNOWN_STATION] })
    enterText('Callsign', 'JA1ABC/7')

    await pressButton(/Japan · Area 7/)

    expect(await screen.findByText('7.025 599/599')).toBeOnTheScreen()
  })
})

describe('the digit row', () => {
  test('has a minus sign for a decibel report', async () => {
    await renderNewForm({ previousValues: { frequencyMhz: '7.041', mode: 'FT8' } })
    fireEvent(getField('Sent'), 'focus')

    for (const key of '-12') await pressButton(key)

    expect(getField('Sent')).toHaveDisplayValue('-12')
  })

  test('disappears with the keyboard', async () => {
    await renderNewForm()
    fireEvent(getField('Callsign'), 'focus')
    const digitRow = screen.getByLabelText('Digit keys')

    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}))

    expect(digitRow).not.toBeOnTheScreen()
  })
})

describe('typing a callsign', () => {
  test('does not rewrite the text while the field has the focus', async () => {
    await renderNewForm()

    enterText('Callsign', 'ja1a')
    await screen.findByText('First QSO')

    expect(getField('Callsign')).toHaveDisplayValue('ja1a')
  })

  test('passes the characters after Space to the report', async () => {
    await renderNewForm()

    enterText('Callsign', 'JA1ABC 57')
    await screen.findByText('First QSO')

    expect(getField('Sent')).toHaveDisplayValue('57')
  })

  test('does not render the rest of the form again', async () => {
    await renderNewForm({ qsos: [KNOWN_STATION] })
    // Each render of a component gives its host elements new props objects.
    const listHostProps = () => [
      ...['Sent', 'Rcvd', 'Name', 'QTH', 'JCC/JCG', 'Grid'].map((label) => getField(label).props),
      ...['7.025 CW', 'Their station', 'My station', 'Equipment', 'Remarks'].map((text) => screen.getByText(text).props)
    ]
    const initialHostProps = listHostProps()

    for (const text of ['J', 'JA', 'JA1', 'JA1A', 'JA1AB', 'JA1ABC']) enterText('Callsign', text)
    await screen.findByText(/^1 QSO · last/)

    const renderedHostProps = listHostProps().filter((props) => !initialHostProps.includes(props))
    expect(renderedHostProps.map((props) => props['aria-label'] ?? props.children)).toEqual([])
  })
})
