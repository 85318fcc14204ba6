import iconv from 'iconv-lite'

import { createAdifWriter } from './adif/createAdifWriter.js'
import { createBackupWriter } from './backup/createBackupWriter.js'
import { createHamlogWriter } from './hamlog/createHamlogWriter.js'

const WRITER_FACTORIES = { csv: createBackupWriter, hamlog: createHamlogWriter, adif: createAdifWriter }

export const EXPORT_FORMATS = Object.keys(WRITER_FACTORIES)

/**
 * Returns a writer for one export in `format`. A file is the bytes of `writeHeader()` followed by those of
 * `writePage(qsos)` for each page, up to `maxRowsPerFile` contacts. `getWarnings()` returns
 * `{ code, field, count, examples }` for what the format could not hold in the pages so far.
 */
export function createLogWriter(format, { presets = [] } = {}) {
  const presetNames = new Map(presets.filter((preset) => !preset.deleted).map(({ id, name }) => [id, name]))
  const writer = WRITER_FACTORIES[format](presetNames)

  function writePage(qsos) {
    const liveQsos = qsos.filter((qso) => !qso.deleted)
    return iconv.encode(liveQsos.length > 0 ? writer.formatRows(liveQsos) : '', writer.encoding)
  }

  return {
    fileExtension: writer.fileExtension,
    mimeType: writer.mimeType,
    maxRowsPerFile: writer.maxRowsPerFile ?? Infinity,
    writeHeader: () => iconv.encode(writer.formatHeader(), writer.encoding),
    writePage,
    getWarnings: () => writer.getWarnings?.() ?? []
  }
}
