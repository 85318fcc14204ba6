import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/screens/renderApp.jsx'
import { simulateDate } from '../../../test/timing/simulateDate.js'

async function openDetail(qso = {}) {
  const app = await renderApp({ qsos: [qso] })
  await app.user.press(await screen.findByRole('button', { name: /JA1ABC/ }))
  await screen.findByRole('button', { name: 'Edit' })
  return app
}

async function chooseMenuItem(user, name) {
  await user.press(screen.getByRole('button', { name: 'More actions' }))
  await user.press(await screen.findByRole('menuitem', { name }))
}

async function deleteContact(user) {
  await chooseMenuItem(user, 'Delete')
  await user.press(screen.getByRole('button', { name: 'Delete' }))
}

test.each([
  ['coordinates', '34.69,135.50', '402.5 km'],
  ['a grid square', 'PM74', 'about 453 km']
])('shows the distance to %s', async (_name, theirQth, expected) => {
  await openDetail({ myQth: '35.68,139.76', theirQth })
  expect(screen.getByText(expected)).toBeOnTheScreen()
})

describe('on 9 January 2027', () => {
  simulateDate(new Date('2027-01-09T12:00'))

  test('Mark sent stores today’s date', async () => {
    const { user, database } = await openDetail()
    await user.press(screen.getByRole('button', { name: 'Mark sent' }))
    await screen.findByRole('button', { name: 'Mark not sent' })
    expect(await database.query('SELECT qslSentDate FROM qsos')).toEqual([{ qslSentDate: '2027-01-09' }])
  })
})

test('a card that was removed from the queue can be queued again', async () => {
  const { user } = await openDetail({ qslRoute: 'bureau', qslSent: 'no' })
  await user.press(screen.getByRole('button', { name: 'Add to cards to send' }))
  expect(await screen.findByText('To send')).toBeOnTheScreen()
})

test('Undo brings back the date of a cleared mark', async () => {
  const { user } = await openDetail({ qslRcvd: true, qslRcvdDate: '2025-03-01' })
  await user.press(screen.getByRole('button', { name: 'Mark not received' }))
  await screen.findByRole('button', { name: 'Mark received' })
  await user.press(screen.getByRole('button', { name: 'Undo' }))
  expect(await screen.findByText('Received · 1 Mar 2025')).toBeOnTheScreen()
})

test('a confirmed deletion removes the contact from the log', async () => {
  const { user } = await openDetail()
  await deleteContact(user)
  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
})

test('Undo restores a deleted contact', async () => {
  const { user } = await openDetail()
  await deleteContact(user)
  await screen.findByText('No contacts yet')
  await user.press(screen.getByRole('button', { name: 'Undo' }))
  expect(await screen.findByRole('button', { name: /JA1ABC/ })).toBeOnTheScreen()
})

test('Add to blacklist shows the reason in a banner', async () => {
  const { user } = await openDetail({ callsign: 'JA1ABC/7' })
  await chooseMenuItem(user, 'Add to blacklist')
  await user.type(await screen.findByLabelText('Reason'), 'QRM')
  await user.press(screen.getByRole('button', { name: 'Save' }))
  expect(await screen.findByRole('alert', { name: /QRM/ })).toBeOnTheScreen()
})

test('a write to a full disk says so', async () => {
  const { user, services } = await openDetail()
  services.database.setFault('diskFull')
  await user.press(screen.getByRole('button', { name: 'Mark sent' }))
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
})
