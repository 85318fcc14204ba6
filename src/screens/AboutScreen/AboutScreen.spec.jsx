import { readFileSync } from 'node:fs'

import { screen } from '@testing-library/react-native'

import packageManifest from '../../../package.json'
import { renderApp } from '../../../test/screens/renderApp.jsx'
import { LICENSES } from './licenses.generated.js'

const NOTICE_NAMES = readFileSync('NOTICE.md', 'utf8').match(/(?<=^## ).+/gm)

async function openAbout(config) {
  const { user } = await renderApp({ services: { config } })
  await user.press(screen.getByRole('tab', { name: 'Settings' }))
  await user.press(await screen.findByRole('button', { name: /^About/ }))
  await screen.findByRole('heading', { name: 'Online services' })
  return user
}

test('shows the version of the build', async () => {
  await openAbout({ appVersion: '2.3.4' })
  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen()
})

test('shows the notice that MIC requires', async () => {
  await openAbout()
  expect(screen.getByText(/サービスの内容は総務省によって保証されたものではない/)).toBeOnTheScreen()
})

test('links only the legal pages that are configured', async () => {
  await openAbout({ termsUrl: null })
  expect(screen.getByRole('link', { name: 'Privacy policy' })).toBeOnTheScreen()
  expect(screen.queryByRole('link', { name: 'Terms of use' })).toBeNull()
})

test('has a row for every section of NOTICE.md', async () => {
  await openAbout()
  expect(NOTICE_NAMES.filter((name) => !screen.queryByRole('button', { name }))).toEqual([])
})

test('opens the licence of a data source', async () => {
  const user = await openAbout()
  await user.press(screen.getByRole('button', { name: /^TrustedQSL/ }))
  expect(await screen.findByText(/^Copyright \(C\) 2001-2022 American Radio Relay League/)).toBeOnTheScreen()
})

test('opens the licence of an open-source package', async () => {
  const user = await openAbout()
  await user.press(screen.getByRole('button', { name: 'Open-source licences' }))
  await user.press(await screen.findByRole('button', { name: /^@babel\/runtime/ }))
  expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen()
})

test('scripts/generateLicenses.js has been run for every dependency and notice', () => {
  const packageNames = Object.keys(packageManifest.dependencies).filter((name) => name !== '@yamabiko/core')
  const generatedNames = LICENSES.map(({ name }) => name)
  expect([...packageNames, ...NOTICE_NAMES].filter((name) => !generatedNames.includes(name))).toEqual([])
})
