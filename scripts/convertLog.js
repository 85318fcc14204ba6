import { readFile, stat } from 'node:fs/promises'
import { parseArgs } from 'node:util'

import { checkFileSize, createLogWriter, createRecordBuilder, EXPORT_FORMATS, readLog } from '@yamabiko/core/formats'

const OUTPUT_FORMATS = ['json', ...EXPORT_FORMATS]
const USAGE = `Usage: node scripts/convertLog.js FILE [--to ${OUTPUT_FORMATS.join('|')}]`

function printJson({ format, encoding, rows, failures }) {
  const qsos = rows.map(({ qso: { radioPresetId, antennaPresetId, ...content }, radioName, antennaName }) => ({
    ...content,
    radioName,
    antennaName
  }))
  const result = { format, encoding, qsos, failures: failures.map(({ line, reason }) => ({ line, reason })) }
  console.log(JSON.stringify(result, null, 2))
}

/** Standard output is the exported file, so failures and warnings go to standard error. */
function printExport({ rows, failures }, outputFormat) {
  const { qsos, presets } = createRecordBuilder().buildRecords(rows)
  const writer = createLogWriter(outputFormat, { presets })
  process.stdout.write(writer.writeHeader())
  process.stdout.write(writer.writePage(qsos))
  for (const { line, reason, value } of failures) console.error(`Line ${line}: ${reason} ${value}`)
  for (const { code, field, count } of writer.getWarnings()) console.error(`${field}: ${code} in ${count} rows`)
}

async function convertLog() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { to: { type: 'string', default: 'json' } }
  })
  if (positionals.length !== 1 || !OUTPUT_FORMATS.includes(values.to)) {
    console.error(USAGE)
    return 2
  }
  const [filePath] = positionals
  checkFileSize((await stat(filePath)).size)
  const log = await readLog(await readFile(filePath))
  if (values.to === 'json') printJson(log)
  else printExport(log, values.to)
  return 0
}

try {
  process.exitCode = await convertLog()
} catch (error) {
  // Refusals, file system errors and argument errors have a code. Anything else is a defect and keeps its stack.
  if (!error.code) throw error
  console.error(error.message)
  process.exitCode = 1
}
