import { createLogWriter, createRecordBuilder, readLog } from '@yamabiko/core/formats'
import iconv from 'iconv-lite'

/** Reads `content`, which is bytes, or text to be saved in `fileEncoding`. The other options go to `readLog`. */
export function readLogContent(content, { fileEncoding = 'utf-8', ...options } = {}) {
  return readLog(typeof content === 'string' ? iconv.encode(content, fileEncoding) : content, options)
}

/** Returns the records that an import of `content` into an empty log would store, without removing duplicates. */
export async function readQsos(content, options) {
  const { rows } = await readLogContent(content, options)
  return createRecordBuilder(options).buildRecords(rows).qsos
}

export function exportLog(format, qsos, presets) {
  const writer = createLogWriter(format, { presets })
  const bytes = Buffer.concat([writer.writeHeader(), writer.writePage(qsos)])
  return { bytes, text: iconv.decode(bytes, format === 'hamlog' ? 'cp932' : 'utf-8'), warnings: writer.getWarnings() }
}

/** Returns an ADIF record of JA1QRA on 2026-01-05 with `tags`, whose lengths count characters. */
export function formatAdifRecord(tags = {}) {
  const entries = Object.entries({ CALL: 'JA1QRA', QSO_DATE: '20260105', TIME_ON: '0100', ...tags })
  return `${entries.map(([name, value]) => `<${name}:${value.length}>${value} `).join('')}<EOR>\n`
}

/** Returns an unquoted HAMLOG row of JA1QRA on 2026-01-05 with `cells` replaced. */
export function formatHamlogRow(cells = {}) {
  const contactCells = { call: 'JA1QRA', date: '26/01/05', time: '10:00J', his: '599', my: '579', frequency: '7.012' }
  const stationCells = { mode: 'CW', code: '', grid: '', qsl: 'J', name: '', qth: '' }
  return `${Object.values({ ...contactCells, ...stationCells, remarks1: '', remarks2: '', flags: '0', ...cells })}\r\n`
}

/** Returns a Turbo HAMLOG CSV file. An empty object in `rows` duplicates the default contact of `createQsoInput`. */
export function createHamlogText(rows) {
  return rows.map(({ callsign = 'JA1ABC', ...cells }) => formatHamlogRow({ call: callsign, ...cells })).join('')
}

export const ZLOG_HEADER =
  '"Date","Time","TimeZone","CallSign","RSTSent","NrSent","RSTRcvd","NrRcvd","Serial","Mode","Band","Power",' +
  '"Multi1","Multi2","NewMulti1","NewMulti2","Points","Operator","Memo","CQ","Dupe","Reserve","TX","Power2",' +
  '"Reserve2","Reserve3","Freq","QsyViolation","PCName","Forced","QslState","Invalid","Area","RBN Verified"\r\n'

export function formatZlogRow({ timeZone = 'JST', band = '7', memo = '', frequencyKhz = '7120.0', qslState = 0 } = {}) {
  return (
    `2025/10/11,21:05:00,${timeZone},"JA1QRA","59","10","57","11M",1,"SSB","${band}","M",,,False,False,1,,` +
    `"${memo}",False,False,0,0,0,0,0,"${frequencyKhz}",False,,False,${qslState},False,,False\r\n`
  )
}
