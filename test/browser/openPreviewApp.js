import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { createInstance } from 'i18next'

import { resolveProjectPath } from '../../dev/projectFiles.js'
import { createQsoInput } from '../fixtures/createQsoInput.js'

const ACTION_TIMEOUT_MS = 30_000
const STARTUP_TIMEOUT_MS = 90_000
const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 820: 1180 }
const LOCALE_BY_LANGUAGE = { en: 'en-GB', ja: 'ja-JP' }

export const getViewport = (width) => ({ width, height: HEIGHT_BY_WIDTH[width] })

/** Returns the app's `t` for `language`. src/i18n imports JSON without attributes, which Node.js rejects. */
function createTranslator(language) {
  const directory = resolveProjectPath('src/i18n', language)
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [path.parse(fileName).name, JSON.parse(readFileSync(path.join(directory, fileName)))])
  const i18n = createInstance()
  i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(namespaces) } },
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`No ${language} translation has the key ${key}`)
    }
  })
  return i18n.t
}

function collectErrors(page, pageErrors) {
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? String(error)))
  page.on('console', (message) => {
    // Chromium logs each HTTP error status, including those that the app handles.
    const isHttpStatus = message.text().startsWith('Failed to load resource')
    if (message.type() === 'error' && !isHttpStatus) pageErrors.push(message.text())
  })
}

function createAppDriver(page, language) {
  const t = createTranslator(language)
  const getControl = (role, name) => page.getByRole(role, { name }).filter({ visible: true })
  const waitForStartup = () => page.locator('#root [role]').first().waitFor({ timeout: STARTUP_TIMEOUT_MS })
  return {
    page,
    t,
    language,
    waitForStartup,

    /** Returns the visible text field whose label is the translation of `labelKey`. */
    getField: (labelKey, values) =>
      page.getByRole('textbox', { name: t(labelKey, values), exact: true }).filter({ visible: true }),

    openTab: (routeName) =>
      getControl('tab', t(`common.tabs.${routeName}`))
        .last()
        .click(),
    /** A string `name` matches the start of the accessible name. */
    pressButton(name) {
      const namePattern = typeof name === 'string' ? new RegExp(`^${name.replace(/[$(-+./?[-^{|}]/g, '\\$&')}`) : name
      return getControl('button', namePattern).last().click()
    },
    /** Takes the seed of `seedDatabase`, with each of `qsos` completed by `createQsoInput`. Returns the records. */
    seedLog: ({ qsos = [], ...seed }) =>
      page.evaluate((fullSeed) => globalThis.preview.seedStore(fullSeed), { ...seed, qsos: qsos.map(createQsoInput) }),
    dispatchAction: (action) => page.evaluate((plainAction) => globalThis.preview.store.dispatch(plainAction), action),
    /** Calls a stand-in's method with serializable arguments, as in `callService('network', 'setIsOnline', false)`. */
    callService: (...call) =>
      page.evaluate(([service, method, ...values]) => globalThis.preview.services[service][method](...values), call),
    queryDatabase: (...query) => page.evaluate((values) => globalThis.preview.queryDatabase(...values), query),
    /** Ends the app at once, as a killed process ends, and starts it again on the same storage. */
    async restartApp() {
      await page.reload()
      await waitForStartup()
    }
  }
}

/**
 * Opens the app on a new simulated device and returns its driver. `config` overrides the config service, `actions`
 * are dispatched after start-up, and the options not named here are passed to `seedLog`.
 */
export async function openPreviewApp({ createContext, url, pageErrors }, options = {}) {
  const { language = 'en', colorScheme = 'light', width = 390, ...deviceOptions } = options
  const { config, isOnline, databaseFault, actions = [], ...seed } = deviceOptions
  const context = await createContext({
    viewport: getViewport(width),
    colorScheme,
    locale: LOCALE_BY_LANGUAGE[language],
    timezoneId: 'Asia/Tokyo'
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  context.setDefaultNavigationTimeout(STARTUP_TIMEOUT_MS)
  const previewOptions = { config, deviceState: { isOnline, databaseFault }, hasControls: false }
  await context.addInitScript(`globalThis.previewOptions = ${JSON.stringify(previewOptions)}`)

  const page = await context.newPage()
  collectErrors(page, pageErrors)
  await page.goto(`${url}/?frame=off`)
  const app = createAppDriver(page, language)
  await app.waitForStartup()
  for (const action of actions) await app.dispatchAction(action)
  return Object.keys(seed).length > 0 ? { ...app, ...(await app.seedLog(seed)) } : app
}
