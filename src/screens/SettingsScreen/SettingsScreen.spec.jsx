import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/screens/renderApp.jsx'

async function openSetting(title, seed) {
  const app = await renderApp(seed)
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }))
  await app.user.press(await screen.findByRole('button', { name: new RegExp(`^${title}`) }))
  return {
    ...app,
    pressButton: async (name) => app.user.press((await screen.findAllByRole('button', { name })).at(-1))
  }
}

describe('My station', () => {
  test('saves the callsign in upper case', async () => {
    const { user, pressButton } = await openSetting('My station')
    await user.type(screen.getByLabelText('My callsign'), 'ja1qrp')
    await pressButton('Save')
    expect(await screen.findByRole('button', { name: /JA1QRP/ })).toBeOnTheScreen()
  })

  test('refuses an invalid callsign', async () => {
    const { user, pressButton } = await openSetting('My station')
    await user.type(screen.getByLabelText('My callsign'), 'JAQRP')
    await pressButton('Save')
    expect(screen.getByText('A callsign has at least one letter and one digit.')).toBeOnTheScreen()
  })

  test('asks before discarding typed text', async () => {
    const { user, pressButton } = await openSetting('My station')
    await user.type(screen.getByLabelText('Default QTH'), 'PM95')
    await pressButton('Back')
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})

describe('Radios and antennas', () => {
  test('lists an added antenna', async () => {
    const { user, pressButton } = await openSetting('Radios and antennas')
    await pressButton('Add antenna')
    await user.type(screen.getByLabelText('Name'), 'Dipole')
    await pressButton('Save')
    expect(await screen.findByRole('button', { name: /Dipole/ })).toBeOnTheScreen()
  })

  test('renames a radio', async () => {
    const { user, pressButton } = await openSetting('Radios and antennas', {
      presets: [{ kind: 'radio', name: 'IC-70' }]
    })
    await pressButton(/IC-70/)
    await user.type(screen.getByLabelText('Name'), '5')
    await pressButton('Save')
    expect(await screen.findByRole('button', { name: /IC-705/ })).toBeOnTheScreen()
  })

  test('keeps the typed name when the write fails', async () => {
    const { user, services, pressButton } = await openSetting('Radios and antennas')
    await pressButton('Add radio')
    await user.type(screen.getByLabelText('Name'), 'FT5D')
    services.database.setFault('write')
    await pressButton('Save')
    await screen.findByText('Couldn’t save. Please try again.')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('FT5D')
  })
})

describe('Blacklist', () => {
  const seed = { blacklistEntries: [{ callsign: 'JA1ABC', reason: 'QRM' }] }

  test('adding a listed callsign starts from its stored reason', async () => {
    const { user, pressButton } = await openSetting('Blacklist', seed)
    await pressButton('Add station')
    await user.type(await screen.findByLabelText('Callsign'), 'ja1abc')
    expect(await screen.findByDisplayValue('QRM')).toBeOnTheScreen()
  })

  test('deletes an entry after confirmation', async () => {
    const { pressButton } = await openSetting('Blacklist', seed)
    await pressButton(/JA1ABC/)
    await pressButton('Delete')
    await pressButton('Remove')
    expect(await screen.findByRole('heading', { name: 'No stations listed' })).toBeOnTheScreen()
  })
})

test('choosing Japanese translates the open screen', async () => {
  const { user } = await openSetting('Display')
  await user.press(screen.getByRole('radio', { name: '日本語' }))
  expect(await screen.findByRole('heading', { name: '時刻の表示' })).toBeOnTheScreen()
})
