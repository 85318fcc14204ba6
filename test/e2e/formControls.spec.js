import { openFormInApp } from '../browser/createFormDriver.js'
import { openApp } from './openApp.js'

async function openTimePicker(time) {
  const form = await openFormInApp(await openApp({ width: 320 }))
  await form.pressButton('Date and time')
  await form.getField('entry.fields.time').fill(time)
  await form.pressButton('Choose on a clock')
  return form
}

// The dial receives the press, not its number.
const pressDialNumber = (page, text) =>
  page.getByRole('dialog', { name: 'Time' }).getByText(text, { exact: true }).click({ force: true })

describe('the time picker', () => {
  test('writes the chosen hour and minute to the field', async () => {
    const { page, pressButton, getField } = await openTimePicker('0932')

    await pressDialNumber(page, '21')
    await pressDialNumber(page, '45')
    await pressButton('Done')

    expect(await getField('entry.fields.time').inputValue()).toBe('21:45')
  })

  test('leaves the field unchanged when it is closed', async () => {
    const { page, pressButton, getField } = await openTimePicker('09:32')

    await pressDialNumber(page, '21')
    await pressButton('Close')

    expect(await getField('entry.fields.time').inputValue()).toBe('09:32')
  })
})

test('a report field shows all of an imported report', async () => {
  const { pressButton, getField } = await openApp({ width: 320, qsos: [{ callsign: 'JA1ABC', rstSent: '59+20' }] })
  await pressButton(/JA1ABC/)

  await pressButton('Edit')

  expect(await getField('entry.fields.rstSent').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0)
})
