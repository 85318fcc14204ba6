import { act, fireEvent, screen } from '@testing-library/react-native'

import { expirePremium, grantPremium } from '../../../../dev/standIns/entitlements.js'
import { renderApp } from '../../../../test/screens/renderApp.jsx'

const QSO = { myCallsign: 'JA1QRP', myQth: '35.68,139.76', theirQth: '34.69,135.50' }
const MAP_LABEL = 'Map of the path from JA1QRP to JA1ABC'

async function openDetailScreen({ qso = QSO, actions = [grantPremium()], MapView = jest.fn(() => null) } = {}) {
  const app = await renderApp({ qsos: [qso], actions, services: { MapView } })
  await app.user.press(await screen.findByRole('button', { name: /JA1ABC/ }))
  await screen.findByRole('heading', { name: 'My station' })
  return { ...app, MapView }
}

/** Gives the map its width, and returns the props that `MapView` then receives. */
function layOutMap(MapView) {
  fireEvent(screen.getByLabelText(MAP_LABEL), 'layout', { nativeEvent: { layout: { width: 364 } } })
  return MapView.mock.lastCall[0]
}

test('passes both stations to the map view', async () => {
  const { MapView } = await openDetailScreen()
  const { features } = layOutMap(MapView).scene.stations
  expect(features.map(({ properties, geometry }) => [properties.label, geometry.coordinates])).toEqual([
    ['JA1QRP', [139.76, 35.68]],
    ['JA1ABC', [135.5, 34.69]]
  ])
})

test('opens Subscription from the locked map', async () => {
  const { user } = await openDetailScreen({ actions: [] })
  await user.press(screen.getByRole('button', { name: 'Unlock with Premium' }))
  expect(await screen.findByRole('heading', { name: 'Yamabiko Premium' })).toBeVisible()
})

test('shows the distance without the map after a lapse', async () => {
  await openDetailScreen({ actions: [expirePremium()] })
  expect(screen.getByText('402.5 km')).toBeVisible()
  expect(screen.queryByLabelText(MAP_LABEL)).toBeNull()
})

test('replaces the map while offline', async () => {
  const { services } = await openDetailScreen()
  await act(async () => services.network.setIsOnline(false))
  expect(screen.getByText('The map will appear when you’re back online.')).toBeVisible()
})

test('explains a build without a map token', async () => {
  await openDetailScreen({ MapView: null })
  expect(screen.getByText('Maps aren’t available in this version of the app.')).toBeVisible()
})

test('loads the map again after an error', async () => {
  const { user, MapView } = await openDetailScreen()
  act(layOutMap(MapView).onError)
  await user.press(screen.getByRole('button', { name: 'Try again' }))
  expect(screen.getByLabelText(MAP_LABEL)).toBeVisible()
})

test('names the station that has no QTH', async () => {
  await openDetailScreen({ qso: { ...QSO, myQth: null } })
  expect(screen.getByText('The distance needs your own QTH, JCC/JCG or grid.')).toBeVisible()
})

test('reports a failed search for coordinates', async () => {
  const { user } = await openDetailScreen({ qso: { ...QSO, theirQth: 'Sydney' } })
  await user.press(screen.getByRole('button', { name: 'Find coordinates' }))
  expect(await screen.findByText(/Couldn’t search for the place/)).toBeVisible()
})
