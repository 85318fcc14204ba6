import { screen, userEvent } from '@testing-library/react-native'

import { createScreenServices, mountApp, renderApp } from '../test/screens/renderApp.jsx'

describe('start-up', () => {
  test('lists the contacts that an earlier launch stored', async () => {
    await renderApp({ qsos: [{ callsign: 'JA7XYZ' }] })

    expect(await screen.findByText('JA7XYZ')).toBeOnTheScreen()
  })

  test('opens the log on retry after the database failed to open', async () => {
    const services = createScreenServices()
    services.database.setFault('open')
    mountApp(services)
    const retryButton = await screen.findByRole('button', { name: 'Try again' })

    services.database.setFault(null)
    await userEvent.press(retryButton)

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
  })
})
