import { resolveProjectPath } from '../../dev/projectFiles.js'
import { getViewport } from '../browser/openPreviewApp.js'
import { findViolations } from './findViolations.js'
import { writeContactSheet } from './writeContactSheet.js'

// Longer than a dialog's fade, and than the layout passes that follow a change of width.
const SETTLE_DELAY_MS = 320

function waitForLayout(page) {
  return page.evaluate(async (delayMs) => {
    const waitForFrame = () => new Promise(requestAnimationFrame)
    await waitForFrame()
    await new Promise((resolve) => setTimeout(resolve, delayMs))
    // The preview's map redraws asynchronously.
    while (document.querySelector('[data-is-drawing=true]')?.checkVisibility()) await waitForFrame()
    await document.fonts.ready
    await waitForFrame()
    await waitForFrame()
  }, SETTLE_DELAY_MS)
}

/** Switches theme and width in place, which costs far less than repeating the scenario for each. */
async function captureVariants(page, { directory, language, widths }) {
  const initialViewport = page.viewportSize()
  const images = []
  const violations = []
  await page.mouse.move(0, 0)
  for (const width of widths) {
    await page.setViewportSize(getViewport(width))
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme })
      await waitForLayout(page)
      const name = `${language}-${colorScheme}-${width}`
      images.push({ width, png: await page.screenshot({ path: `${directory}/${name}.png` }) })
      if (width === widths[0]) violations.push(...(await findViolations(page)).map((text) => `${name}: ${text}`))
    }
  }
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize(initialViewport)
  await waitForLayout(page)
  return { images, violations }
}

/**
 * Runs `driveApp({ openApp, captureState, language, server })` once for each language. `captureState(stateName)`
 * captures the app that was opened last. Returns the contact sheets' paths, and the errors and violations as text.
 */
export async function runScenario(host, { id, featureName, driveApp }, { languages, widths }) {
  const imagesByDirectory = new Map()
  const problems = []

  for (const language of languages) {
    let currentApp
    const openApp = async (options) => (currentApp = await host.openApp({ ...options, language }))

    async function captureState(stateName, app = currentApp) {
      const directory = resolveProjectPath('screenshots', featureName, stateName)
      const { images, violations } = await captureVariants(app.page, { directory, language, widths })
      imagesByDirectory.set(directory, [...(imagesByDirectory.get(directory) ?? []), ...images])
      problems.push(...violations.map((violation) => `${stateName} ${violation}`))
    }

    const hasCompleted = await driveApp({ openApp, captureState, language, server: host.server }).then(
      () => true,
      async (error) => {
        problems.push(`${language} (see build/failures): ${error.stack}`)
        await host.saveFailureScreenshots(id)
        return false
      }
    )
    await host.closeApps().catch((error) => problems.push(`${language}: ${error.message}`))
    if (!hasCompleted) break
  }

  const sheetPage = await host.browser.newPage()
  for (const [directory, images] of imagesByDirectory) await writeContactSheet(sheetPage, images, `${directory}.png`)
  await sheetPage.close()
  return { sheetPaths: [...imagesByDirectory.keys()].map((directory) => `${directory}.png`), problems }
}
