import { createDistinctInputs } from '../fixtures/createDistinctInputs.js'
import { createHamlogText } from '../fixtures/logFiles.js'
import { suspendStatement } from './suspendStatement.js'

export async function openSettingsScreen({ t, openTab, pressButton }, titleKey) {
  await openTab('Settings')
  await pressButton(t(titleKey))
}

/** Presses the button with the text of `buttonKey` and answers the file dialog with `content`. */
export async function chooseImportFile(
  { page, t, pressButton },
  content,
  { name = 'LOGLIST.CSV', buttonKey = 'importing.choose' } = {}
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(t(buttonKey))])
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
}

/** Starts an import of 1,000 contacts and suspends it after several pages, until `resumeStatement()`. */
export async function startSuspendedImport(app) {
  // A small cache makes SQLite write the uncommitted pages to its files.
  await app.queryDatabase('PRAGMA cache_size = 10')
  await openSettingsScreen(app, 'importing.title')
  await chooseImportFile(app, createHamlogText(createDistinctInputs(1000)))
  const { waitUntilSuspended, resumeStatement } = await suspendStatement(app, 'INSERT INTO qsos', 2)
  await app.pressButton('Import 1,000 contacts')
  await waitUntilSuspended()
  return { resumeStatement }
}
