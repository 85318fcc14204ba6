import { createFormDriver, openFormInApp } from '../browser/createFormDriver.js'
import { openApp } from './openApp.js'

const KNOWN_STATION = { callsign: 'JA1ABC', name: '山田', theirQth: '東京都千代田区', theirAreaCode: '100101' }

const openForm = async (seed) => openFormInApp(await openApp(seed))

/** Opens the form in the middle of a run: one contact has been saved and the callsign has the focus. */
async function startRun(seed) {
  const form = await openForm(seed)
  await form.enterSignal('7.025', 'CW')
  await form.callsignField.fill('JH8XYZ')
  await form.pressButton('Save and next')
  await form.waitForSaved('JH8XYZ')
  return form
}

async function getNewestQso({ queryDatabase }) {
  const [qso] = await queryDatabase('SELECT * FROM qsos ORDER BY datetimeUtc DESC LIMIT 1')
  return qso
}

/** Returns how many keys and pointer presses the page receives during `performSteps`. */
async function countTaps(page, performSteps) {
  await page.evaluate(() => {
    globalThis.tapCount = 0
    for (const type of ['keydown', 'pointerdown']) addEventListener(type, () => globalThis.tapCount++, true)
  })
  await performSteps()
  return page.evaluate(() => globalThis.tapCount)
}

describe('acceptance checks', () => {
  test('2. Create a contact', async () => {
    const { page, callsignField, enterSignal, pressSave } = await openForm()

    await callsignField.pressSequentially('ja1abc')
    await enterSignal('7.025', 'CW')
    await pressSave()

    const row = page.getByRole('button', { name: /JA1ABC.*QSL queued/ })
    expect(await row.textContent()).toMatch(/JA1ABC.*40m.*599\/599/)
  })

  test('3. Blacklist warning', async () => {
    const app = await openApp()
    const { page, t, getField, openTab, pressButton } = app
    const { callsignField, openNewForm } = createFormDriver(app)
    await openTab('Settings')
    await pressButton('Blacklist')
    await pressButton(/^Add/)
    await callsignField.fill('JA1ABC')
    await getField('settings.blacklist.reason').fill('QRM')
    await pressButton('Save')
    await page.getByRole('button', { name: /JA1ABC/ }).waitFor()
    await pressButton('Back')
    await openTab('Log')

    await openNewForm()
    await callsignField.pressSequentially('JA1ABC')

    const banner = page.getByRole('alert').filter({ hasText: t('common.onBlacklist') })
    expect(await banner.textContent()).toContain('QRM')
    expect(await banner.evaluate((element) => getComputedStyle(element).backgroundColor)).toBe('rgb(179, 38, 30)')
  })
})

describe('a restart', () => {
  test('keeps a saved contact', async () => {
    const { page, restartApp } = await startRun()

    await restartApp()

    expect(await page.getByRole('button', { name: /JH8XYZ/ }).textContent()).toContain('7.025 599/599')
  })

  test('keeps an unfinished contact', async () => {
    const { callsignField, getField, restartApp, openNewForm } = await openForm()
    await callsignField.fill('JA1ABC')
    await getField('common.fields.name').fill('山田')

    await restartApp()
    await openNewForm()

    expect(await callsignField.inputValue()).toBe('JA1ABC')
    expect(await getField('common.fields.name').inputValue()).toBe('山田')
  })
})

describe('a run', () => {
  test('logs a known station in 5 taps', async () => {
    const form = await startRun({ qsos: [KNOWN_STATION] })
    const { keyboard } = form.page

    const tapCount = await countTaps(form.page, async () => {
      await keyboard.type('abc')
      await form.getSuggestion('JA1ABC').click()
      await keyboard.press('Enter')
      await form.waitForSaved('JA1ABC')
    })

    expect(tapCount).toBe(5)
    expect(await getNewestQso(form)).toMatchObject({ ...KNOWN_STATION, id: expect.not.stringMatching(form.qsos[0].id) })
  })

  test('logs a new six-character callsign in 7 taps', async () => {
    const form = await startRun()
    const { keyboard } = form.page

    const tapCount = await countTaps(form.page, async () => {
      await keyboard.type('je')
      await form.getDigitKey('3').click()
      await keyboard.type('qrm')
      await keyboard.press('Enter')
      await form.waitForSaved('JE3QRM')
    })

    expect(tapCount).toBe(7)
    expect(await getNewestQso(form)).toMatchObject({ callsign: 'JE3QRM', frequencyMhz: '7.025', rstSent: '599' })
  })

  test('takes a whole contact typed without a pause, with Space between the fields', async () => {
    const form = await startRun()

    await form.page.keyboard.type('kh6/ja1abcd/qrp 579 559 Taro Yamada\n')
    await form.waitForSaved('KH6/JA1ABCD/QRP')

    expect(await getNewestQso(form)).toMatchObject({ rstSent: '579', rstRcvd: '559', name: 'Taro Yamada' })
  })

  test('inserts a digit key at the caret', async () => {
    const { page, callsignField, getDigitKey } = await startRun()
    await page.keyboard.type('JABC')
    await page.keyboard.press('ArrowLeft')
    await page.keyboard.press('ArrowLeft')

    await getDigitKey('1').click()
    await page.keyboard.type('A')

    expect(await callsignField.inputValue()).toBe('JA1ABC')
  })
})

describe('a keyboard that takes much of a small screen', () => {
  const showKeyboard = (page) => page.setViewportSize({ width: 320, height: 420 })

  /** Waits until nothing covers or clips the bottom of `locator`, and then returns true. */
  async function waitUntilUncovered(locator) {
    const result = await locator.page().waitForFunction(
      (element) => {
        const { left, bottom } = element.getBoundingClientRect()
        return element.contains(document.elementFromPoint(left + 1, bottom - 1))
      },
      await locator.elementHandle()
    )
    return result.jsonValue()
  }

  test('does not cover the focused field', async () => {
    const { page, pressButton, getField } = await openForm({ width: 320 })
    await pressButton('Equipment')
    await getField('entry.fields.powerW').click()

    await showKeyboard(page)

    expect(await waitUntilUncovered(getField('entry.fields.powerW'))).toBe(true)
  })

  test('does not cover the blacklist banner', async () => {
    const { page } = await openForm({ width: 320, blacklistEntries: [{ callsign: 'JA1ABC', reason: 'QRM' }] })
    await showKeyboard(page)

    await page.keyboard.type('JA1ABC')

    expect(await waitUntilUncovered(page.getByText('QRM'))).toBe(true)
  })
})
